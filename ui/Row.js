import { View } from "react-native";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";

/** A horizontal, vertically centred stack. `gap` is in design units. */
export function Row({ gap = SPACING.md, style, ...viewProps }) {
  const { scale } = useLayout();
  return (
    <View
      style={[{ flexDirection: "row", alignItems: "center", gap: gap * scale }, style]}
      {...viewProps}
    />
  );
}
