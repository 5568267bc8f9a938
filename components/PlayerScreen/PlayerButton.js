import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { useLayout } from "../../context/LayoutContext";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";

const ICON_RATIO = 0.44;

/** A touch button with an `icon` or a `text` in the phase's colour, `size` design units across. */
export function PlayerButton({ focusId, icon, text, label, size, color, onPress }) {
  const styles = useStyles();
  const side = size * useLayout().scale;

  return (
    <Focusable
      focusId={focusId}
      label={label}
      radius={RADII.pill}
      style={[styles.button, icon && styles.filled, { width: side, height: side }]}
      onPress={onPress}
    >
      {() =>
        icon ? (
          <Icon name={icon} size={size * ICON_RATIO} color={color} />
        ) : (
          <AppText variant="playerLabel" color={color}>
            {text}
          </AppText>
        )
      }
    </Focusable>
  );
}

const useStyles = createStyles(() => ({
  button: { alignItems: "center", justifyContent: "center" },
  filled: { backgroundColor: COLORS.playerControl },
}));
