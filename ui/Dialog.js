import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radii";
import { SIZES, TILE_SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { useContentInsets } from "../hooks/shared/useContentInsets";
import { useNewFocusScope } from "../hooks/shared/useNewFocusScope";
import { usePressFilter } from "../hooks/shared/usePressFilter";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { createStyles } from "./createStyles";
import { ALL_DIRECTIONS, FocusGroup } from "./FocusGroup";
import { FocusLayer } from "./FocusLayer";
import { IconTile } from "./IconTile";
import { ToastSlot } from "./ToastSlot";

/**
 * A question or menu, passed to Screen's `dialog`. `actions` holds Button props; the first is the
 * safe one and takes focus. It is an overlay because on tvOS a Modal ignores focus requests and
 * closes on Menu before JavaScript is told.
 */
export function Dialog({ icon, tone, title, message, actions, isMenu = false, onDismiss, onKey }) {
  const styles = useStyles();
  const layout = useLayout();
  const contentInsets = useContentInsets();
  const scope = useNewFocusScope(actions[0].label);
  const scrimFilter = usePressFilter({ scope, focusId: "scrim" });
  const isStacked = isMenu ? !layout.isPhoneLandscape : layout.isPortrait;

  return (
    <FocusLayer scope={scope} isActive onBack={onDismiss} onKey={onKey}>
      <View accessibilityViewIsModal style={[styles.scrim, contentInsets]}>
        {!layout.isTV && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            focusable={false}
            onPress={(event) => scrimFilter.acceptPress(event) && onDismiss()}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FocusGroup
          autoFocus
          traps={ALL_DIRECTIONS}
          role="dialog"

          aria-label={title}
          style={styles.panel}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <ToastSlot style={styles.slot}>
              <View style={styles.heading}>
                <IconTile
                  name={icon}
                  tone={tone}
                  size={layout.isPhoneLandscape ? TILE_SIZES.md : TILE_SIZES.lg}
                />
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
            <View style={[styles.actions, !isStacked && styles.actionRow]}>
              {actions.map((action) => (
                <Button key={action.label} style={!isStacked && styles.rowAction} {...action} />
              ))}
            </View>
          </ScrollView>
        </FocusGroup>
      </View>
    </FocusLayer>
  );
}

const useStyles = createStyles(() => ({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.scrim,
  },
  panel: {
    width: "100%",
    maxWidth: SIZES.dialogWidth,
    maxHeight: "100%",
    borderRadius: RADII.xl,
    backgroundColor: COLORS.dialog,
  },
  content: { alignItems: "center", gap: SPACING.sm, padding: SPACING.xl },
  slot: { alignSelf: "stretch" },
  heading: { alignItems: "center", gap: SPACING.sm },
  actions: { alignSelf: "stretch", gap: SPACING.md, marginTop: SPACING.md },
  actionRow: { flexDirection: "row", flexWrap: "wrap" },
  rowAction: { flexGrow: 1, minWidth: "40%" },
}));
