import { memo, useDeferredValue } from "react";
import Svg, { Path } from "react-native-svg";
import { PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { sumSegments } from "../../domain/segments";
import { getTimelineParts } from "../../domain/timeline";
import { Measured } from "../../ui/Measured";

const MIN_MEAN_PART_WIDTH = 2.5;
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
function tracePathsByKind(segments, { width, height }) {
  const parts = getTimelineParts(segments, Math.floor(width / MIN_MEAN_PART_WIDTH));
  const widthPerSec = width / sumSegments(parts).totalSec;
  const pathsByKind = {};
  let left = 0;
  for (const { kind, durationSec } of parts) {
    const slotWidth = durationSec * widthPerSec;
    const gap = Math.min(SPACING.xxs, slotWidth * MAX_GAP_RATIO);
    const path = traceRoundedRect(left + gap / 2, slotWidth - gap, height, RADII.xs);
    pathsByKind[kind] = (pathsByKind[kind] ?? "") + path;
    left += slotWidth;
  }
  return pathsByKind;
}

/** The `segments` or phases of a workout as a coloured bar of `height` design units. */
export const Timeline = memo(function Timeline({ segments, height, style }) {
  const { scale } = useLayout();
  // Tracing is deferred, so that it does not delay the value step that changed `segments`.
  const tracedSegments = useDeferredValue(segments);

  return (
    <Measured testID="timeline" aria-hidden style={[{ height: Math.round(height * scale) }, style]}>
      {(size) => (
        <Svg
          width={size.width * scale}
          height={size.height * scale}
          viewBox={`0 0 ${size.width} ${size.height}`}
        >
          {Object.entries(tracePathsByKind(tracedSegments, size)).map(([kind, path]) => (
            <Path key={kind} d={path} fill={PHASE_COLORS[kind].segment} />
          ))}
        </Svg>
      )}
    </Measured>
  );
});
