import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PHASE_COLORS } from "../../constants/colors";
import { DURATIONS_MS } from "../../constants/durations";

const TIMING = { duration: DURATIONS_MS.phaseColor };

export const PhaseBackground = memo(function PhaseBackground({ kind }) {
  const color = PHASE_COLORS[kind].background;
  const fill = useAnimatedStyle(() => ({ backgroundColor: withTiming(color, TIMING) }));
  return <Animated.View testID="phase-background" style={[StyleSheet.absoluteFill, fill]} />;
});
