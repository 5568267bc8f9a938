import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { COLORS } from "../constants/colors";
import { DURATIONS_MS } from "../constants/durations";
import { RADII } from "../constants/radii";
import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { TONES } from "../constants/tones";
import { useCurrentToast } from "../context/ToastContext";
import { useObservable } from "../context/useObservable";
import { useContentInsets } from "../hooks/shared/useContentInsets";
import { AppText } from "./AppText";
import { createStyles } from "./createStyles";
import { Icon } from "./Icon";
import { Row } from "./Row";

/** Shows the current toast above every screen, and announces it to screen readers. */
export function Toast() {
  const styles = useStyles();
  const contentInsets = useContentInsets();
  const currentToast = useCurrentToast();
  const toast = useObservable(currentToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join(". "),
    );
    const durationMs = toast.message ? DURATIONS_MS.longToast : DURATIONS_MS.toast;
    const timeoutId = setTimeout(() => currentToast.setValue(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, currentToast]);

  if (!toast) return null;
  return (
    <View style={[styles.overlay, contentInsets]}>
      <Row role="alert" style={styles.toast}>
        <Icon name={toast.icon} color={TONES[toast.tone ?? "success"].color} />
        <View style={styles.text}>
          <AppText variant="label">{toast.title}</AppText>
          {toast.message && (
            <AppText variant="caption" color={COLORS.textSecondary}>
              {toast.message}
            </AppText>
          )}
        </View>
      </Row>
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  overlay: {
    position: "absolute",
    right: 0,
    bottom: 0,
    // On a TV the toast takes the corner opposite the hints; a larger overlay could block tvOS focus.
    left: layout.isTV ? undefined : 0,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    marginBottom: layout.select({ tv: 0, phone: SIZES.toastOffset }),
    maxWidth: layout.select({ tv: SIZES.toastWidth, phone: "100%" }),
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: SIZES.hairline,
    borderColor: COLORS.border,
    backgroundColor: COLORS.dialog,
  },
  text: { flexShrink: 1 },
}));
