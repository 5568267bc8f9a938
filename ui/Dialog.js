import { View } from "react-native";
import { COLORS } from "../constants/colors";
import { TILE_SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { createStyles } from "./createStyles";
import { FocusGroup } from "./FocusGroup";
import { IconTile } from "./IconTile";
import { Overlay } from "./Overlay";
import { ToastSlot } from "./ToastSlot";

// A longer stack of buttons leaves no room for the icon on a TV.
const MAX_ACTION_COUNT_WITH_ICON = 4;

/**
 * A question or a TV's menu. `actions` holds Button props; the first is the safe one and takes
 * focus. `children` follow the buttons.
 */
export function Dialog({ icon, tone, title, message, actions, isMenu, children, ...overlayProps }) {
  const styles = useStyles();
  const { isPortrait, isPhoneLandscape } = useLayout();
  const isStacked = isMenu || isPortrait;
  const hasIcon = actions.length <= MAX_ACTION_COUNT_WITH_ICON && !children;

  return (
    <Overlay label={title} defaultFocusId={actions[0].focusId} {...overlayProps}>
      <ToastSlot>
        <View style={styles.heading}>
          {hasIcon && (
            <IconTile
              name={icon}
              tone={tone}
              size={isPhoneLandscape ? TILE_SIZES.md : TILE_SIZES.lg}
            />
          )}
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
        </View>
      </ToastSlot>
      {message && (
        <AppText color={COLORS.textSecondary} align="center">
          {message}
        </AppText>
      )}
      <FocusGroup autoFocus style={[styles.actions, !isStacked && styles.actionRow]}>
        {actions.map((action) => (
          <Button key={action.focusId} style={!isStacked && styles.rowAction} {...action} />
        ))}
      </FocusGroup>
      {children}
    </Overlay>
  );
}

const useStyles = createStyles(() => ({
  heading: { alignItems: "center", gap: SPACING.sm },
  actions: { gap: SPACING.md, marginTop: SPACING.md },
  actionRow: { flexDirection: "row", flexWrap: "wrap" },
  rowAction: { flexGrow: 1, minWidth: "40%" },
}));
