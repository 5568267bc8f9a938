import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";
import { COLORS } from "../../constants/colors";

const STROKE_RATIO = 0.036;

/** Rotates `children` about the ring's centre by the arc's angle, clamped to the given degrees. */
function ArcRotation({ progress, minDegrees, maxDegrees, style, children }) {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${clamp(progress.get() * 360, minDegrees, maxDegrees)}deg` }],
  }));
  return <Animated.View style={[styles.layer, style, rotation]}>{children}</Animated.View>;
}

/**
 * An arc from 12 o'clock, clockwise, for the shared value `progress`. Each half is a half ring that
 * rotates into a clipped view: transforms are composited, whereas an SVG stroke would be rasterised
 * at full ring size on every frame.
 */
export const ProgressRing = memo(function ProgressRing({ size, color, progress }) {
  const radius = size / 2;
  const strokeWidth = Math.round(size * STROKE_RATIO);
  const square = { width: size, height: size };
  const circle = { ...square, borderRadius: radius, borderWidth: strokeWidth };
  const half = [styles.clip, { width: radius, height: size }];

  const leftHalfRing = (
    <View style={half}>
      <View style={[circle, { borderColor: color }]} />
    </View>
  );
  const cap = (
    <View
      style={[
        styles.layer,
        {
          left: radius - strokeWidth / 2,
          width: strokeWidth,
          height: strokeWidth,
          borderRadius: strokeWidth / 2,
          backgroundColor: color,
        },
      ]}
    />
  );

  return (
    <View aria-hidden style={[styles.layer, square]}>
      <View style={[styles.layer, circle, styles.track]} />
      <View style={[half, { left: radius }]}>
        <ArcRotation
          progress={progress}
          minDegrees={0}
          maxDegrees={180}
          style={[square, { left: -radius }]}
        >
          {leftHalfRing}
        </ArcRotation>
      </View>
      <View style={half}>
        <ArcRotation progress={progress} minDegrees={180} maxDegrees={360} style={square}>
          {leftHalfRing}
        </ArcRotation>
      </View>
      {cap}
      <ArcRotation progress={progress} minDegrees={0} maxDegrees={360} style={square}>
        {cap}
      </ArcRotation>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0 },
  clip: { position: "absolute", top: 0, left: 0, overflow: "hidden" },
  track: { borderColor: COLORS.playerInset },
});
