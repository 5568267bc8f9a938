import Svg, { Circle, Path } from "react-native-svg";
import { COLORS } from "../../constants/colors";
import { SIZES } from "../../constants/sizes";
import { useLayout } from "../../context/LayoutContext";

const RING = { cx: 50, cy: 50, r: 43.5, strokeWidth: 13, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const ARC_RATIO = 0.72;
const VOICE_BARS = "M32 45v10M44 32v36M56 39v22M68 47v6";

/** The mark of assets/artwork/source.svg. */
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
      <Path d={VOICE_BARS} stroke={COLORS.text} strokeWidth={7.5} strokeLinecap="round" />
    </Svg>
  );
}
