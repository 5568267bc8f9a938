import Ionicons from "@expo/vector-icons/Ionicons";
import { COLORS } from "../constants/colors";
import { ICON_SIZES } from "../constants/sizes";
import { useLayout } from "../context/LayoutContext";

/** A decorative Ionicons glyph. `size` is in design units. */
export function Icon({ name, size = ICON_SIZES.md, color = COLORS.text }) {
  const { scale } = useLayout();
  return <Ionicons name={name} size={size * scale} color={color} aria-hidden />;
}
