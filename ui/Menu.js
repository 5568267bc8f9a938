import { View } from "react-native";
import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { Button } from "./Button";
import { createStyles } from "./createStyles";
import { Dialog } from "./Dialog";
import { Sheet } from "./Sheet";

const SHEET_VARIANTS = { primary: "plainAccent", danger: "plainDanger" };

/**
 * A list of actions: a dialog on a TV, and a bottom sheet on a phone. `actions` holds Button props,
 * or false for one that does not apply. Choosing one closes the menu, unless it has `keepsMenuOpen`.
 */
export function Menu({ actions, onClose, ...headingProps }) {
  const styles = useStyles();
  const { isTV } = useLayout();

  const menuActions = actions.filter(Boolean).map(({ keepsMenuOpen, onPress, ...buttonProps }) => ({
    ...buttonProps,
    onPress() {
      if (!keepsMenuOpen) onClose();
      onPress();
    },
  }));
  if (isTV) return <Dialog isMenu actions={menuActions} onDismiss={onClose} {...headingProps} />;

  return (
    <Sheet onClose={onClose} {...headingProps}>
      <View style={styles.list}>
        {menuActions.map(({ variant, ...action }) => (
          <Button
            key={action.focusId}
            isMenuRow
            variant={SHEET_VARIANTS[variant] ?? "plain"}
            style={styles.row}
            {...action}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((layout) => ({
  list: { flexDirection: "row", flexWrap: "wrap" },
  row: {
    width: layout.isPortrait ? "100%" : "50%",
    minHeight: SIZES.touchTarget + SPACING.xs,
  },
}));
