import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { MenuButton } from "../../ui/MenuButton";
import { isPlayKey } from "../../utils/isPlayKey";

const HINTS = { ok: "open", playPause: "startNow", holdOk: "more" };

/** The frame of a preset or routine card. `details` follow the name in the accessible label. */
export function WorkoutCard({
  plan,
  details,
  isCompact,
  style,
  onOpen,
  onStart,
  onOpenMenu,
  children,
}) {
  const styles = useStyles();
  const { isTV } = useLayout();

  return (
    <View style={style}>
      <Focusable
        focusId={plan.sourceId}
        label={[plan.name, ...details].join(", ")}
        hints={HINTS}
        style={[styles.card, isCompact && styles.compactCard]}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        onKey={({ key }) => isPlayKey(key) && onStart(plan)}
      >
        {children}
      </Focusable>
      {!isTV && (
        <MenuButton
          focusId={`${plan.sourceId}:menu`}
          name={plan.name}
          style={[styles.menuButton, isCompact && styles.compactMenuButton]}
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  card: {
    flexGrow: 1,
    justifyContent: "space-between",
    padding: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  compactCard: { padding: SPACING.sm + 1 },
  compactMenuButton: {
    top: 0,
    alignItems: "flex-end",
    justifyContent: "flex-start",
    padding: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  menuButton: {
    position: "absolute",
    top: SPACING.xs,
    right: 0,
  },
}));
