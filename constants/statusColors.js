import { COLORS } from "./colors";

/** The foreground and tint of icon tiles, badges and toasts. */
export const STATUS_COLORS = {
  accent: { color: COLORS.accent, backgroundColor: COLORS.surfaceRaised },
  neutral: { color: COLORS.textSecondary, backgroundColor: COLORS.control },
  focused: { color: COLORS.text, backgroundColor: COLORS.surfaceInset },
  success: { color: COLORS.success, backgroundColor: COLORS.successSurface },
  warning: { color: COLORS.warning, backgroundColor: COLORS.warningSurface },
  solidWarning: { color: COLORS.onAccent, backgroundColor: COLORS.warning },
  danger: { color: COLORS.danger, backgroundColor: COLORS.dangerSurface },
};
