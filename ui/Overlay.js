import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { COLORS } from "../constants/colors";
import { DURATIONS_MS } from "../constants/durations";
import { RADII } from "../constants/radii";
import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { useContentInsets } from "../hooks/shared/useContentInsets";
import { useNewFocusScope } from "../hooks/shared/useNewFocusScope";
import { usePressFilter } from "../hooks/shared/usePressFilter";
import { createStyles } from "./createStyles";
import { ALL_DIRECTIONS, FocusGroup } from "./FocusGroup";
import { FocusLayer } from "./FocusLayer";

const SHEET_ENTRY = {
  animationName: { from: { opacity: 0, transform: [{ translateY: SPACING.xxl }] } },
  animationDuration: DURATIONS_MS.sheetEntry,
  animationTimingFunction: "ease-out",
};

/**
 * The frame of a dialog or, with `isSheet`, of a phone's bottom sheet, for Screen's `dialog`. It is
 * not a Modal, which on tvOS ignores focus requests and closes on Menu before JavaScript is told.
 */
export function Overlay({
  label,
  defaultFocusId,
  isSheet = false,
  hasTextField = false,
  onDismiss,
  onKey,
  children,
}) {
  const styles = useStyles();
  const { isTV } = useLayout();
  const isMotionReduced = useReducedMotion();
  const insets = useContentInsets();
  const scope = useNewFocusScope(defaultFocusId);
  const scrimFilter = usePressFilter({ scope, focusId: "scrim" });
  const Scrim = hasTextField ? KeyboardAvoidingView : View;
  const { paddingTop, ...sheetInsets } = insets;

  return (
    <FocusLayer scope={scope} isActive onBack={onDismiss} onKey={onKey}>
      <Scrim
        accessibilityViewIsModal
        behavior={hasTextField ? "padding" : undefined}
        style={[
          styles.scrim,
          isSheet ? [styles.sheetScrim, { paddingTop }] : insets,
          hasTextField && styles.topScrim,
        ]}
      >
        {!isTV && (
          <Pressable
            aria-hidden
            focusable={false}
            onPress={(event) => scrimFilter.acceptPress(event) && onDismiss()}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Animated.View
          style={
            isSheet ? [styles.sheet, sheetInsets, !isMotionReduced && SHEET_ENTRY] : styles.dialog
          }
        >
          <FocusGroup
            autoFocus
            traps={ALL_DIRECTIONS}
            role="dialog"
            aria-label={label}
            style={styles.panel}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={isSheet ? styles.sheetContent : styles.dialogContent}
            >
              {children}
            </ScrollView>
          </FocusGroup>
        </Animated.View>
      </Scrim>
    </FocusLayer>
  );
}

const useStyles = createStyles((layout) => ({
  scrim: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.scrim,
  },
  topScrim: { justifyContent: "flex-start" },
  sheetScrim: { justifyContent: "flex-end", backgroundColor: COLORS.sheetScrim },
  dialog: {
    width: "100%",
    maxWidth: SIZES.dialogWidth,
    maxHeight: "100%",
    borderRadius: RADII.xl,
    backgroundColor: COLORS.dialog,
  },
  sheet: {
    width: "100%",
    maxWidth: SIZES.sheetWidth,
    maxHeight: "100%",
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: COLORS.dialog,
  },
  panel: { flexShrink: 1 },
  dialogContent: { gap: SPACING.sm, padding: layout.hasLargeText ? SPACING.lg : SPACING.xl },
  sheetContent: { gap: layout.isPortrait ? SPACING.md : SPACING.sm, paddingTop: SPACING.md },
}));
