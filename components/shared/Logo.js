import Svg, { Circle } from "react-native-svg";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { useLayout } from "../../context/LayoutContext";

const RING = { cx: 50, cy: 50, r: 42, strokeWidth: 16, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const ARC_RATIO = 0.72;

export function Logo({ size = SIZES.logo }) {
  const side = size * useLayout().scale;

  return (
    <Svg width={side} height={side} viewBox="0 0 100 100" aria-hidden>
      <Circle {...RING} stroke={COLORS.controlStrong} />
      <Circle
        {...RING}
        stroke={COLORS.accent}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE * ARC_RATIO, CIRCUMFERENCE]}
        transform="rotate(-90 50 50)"
      />
    </Svg>
  );
}
