import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING, TV_SAFE_MARGIN } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";

/** Returns the padding, in pixels, that keeps content clear of overscan, cutouts and system bars. */
export function useContentInsets() {
  const { isTV, scale } = useLayout();
  const insets = useSafeAreaInsets();

  if (isTV) {
    const horizontal = TV_SAFE_MARGIN.horizontal * scale;
    const vertical = TV_SAFE_MARGIN.vertical * scale;
    return {
      paddingTop: vertical,
      paddingBottom: vertical,
      paddingLeft: horizontal,
      paddingRight: horizontal,
    };
  }
  return {
    paddingTop: insets.top + SPACING.md * scale,
    paddingBottom: Math.max(insets.bottom + SPACING.xs * scale, SPACING.md * scale),
    paddingLeft: insets.left + SPACING.lg * scale,
    paddingRight: insets.right + SPACING.lg * scale,
  };
}
