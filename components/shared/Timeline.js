import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import { PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { getTotalSec } from "../../domain/phases";
import { getTimelineSegments } from "../../domain/timeline";
import { Measured } from "../../ui/Measured";

const MIN_MEAN_SEGMENT_WIDTH = 2.5;
const MAX_GAP_RATIO = 0.3;

function traceRoundedRect(left, width, height, maxRadius) {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const traceCorner = (xSign, ySign) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${left + radius} 0h${innerWidth}${traceCorner(1, 1)}v${innerHeight}${traceCorner(-1, 1)}` +
    `h${-innerWidth}${traceCorner(-1, -1)}v${-innerHeight}${traceCorner(1, -1)}z`
  );
}

/** Returns one SVG path per phase kind, so the node count does not grow with the phase count. */
function tracePathsByKind(phases, { width, height }, scale) {
  const segments = getTimelineSegments(phases, Math.floor(width / scale / MIN_MEAN_SEGMENT_WIDTH));
  const widthPerSec = width / getTotalSec(phases);
  const pathsByKind = {};
  let left = 0;
  for (const { kind, durationSec } of segments) {
    const slotWidth = durationSec * widthPerSec;
    const gap = Math.min(SPACING.xxs * scale, slotWidth * MAX_GAP_RATIO);
    const path = traceRoundedRect(left + gap / 2, slotWidth - gap, height, RADII.xs * scale);
    pathsByKind[kind] = (pathsByKind[kind] ?? "") + path;
    left += slotWidth;
  }
  return pathsByKind;
}

/** The phases of a workout as a coloured bar of `height` design units. */
export const Timeline = memo(function Timeline({ phases, height, style }) {
  const { scale } = useLayout();

  return (
    <Measured testID="timeline" aria-hidden style={[{ height: Math.round(height * scale) }, style]}>
      {(size) => (
        <Svg {...size}>
          {Object.entries(tracePathsByKind(phases, size, scale)).map(([kind, path]) => (
            <Path key={kind} d={path} fill={PHASE_COLORS[kind].segment} />
          ))}
        </Svg>
      )}
    </Measured>
  );
});
