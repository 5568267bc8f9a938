import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { useLayout } from "../../context/LayoutContext";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";

const ICON_RATIO = 0.44;

/** A round translucent touch button in the phase's text colour, `size` design units across. */
export function PlayerButton({ focusId, icon, label, size, color, onPress }) {
  const styles = useStyles();
  const side = size * useLayout().scale;

  return (
    <Focusable
      focusId={focusId}
      label={label}
      radius={RADII.pill}
      style={[styles.button, { width: side, height: side }]}
      onPress={onPress}
    >
      {() => <Icon name={icon} size={size * ICON_RATIO} color={color} />}
    </Focusable>
  );
}

const useStyles = createStyles(() => ({
  button: { alignItems: "center", justifyContent: "center", backgroundColor: COLORS.playerControl },
}));
