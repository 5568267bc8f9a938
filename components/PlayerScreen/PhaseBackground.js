import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PHASE_COLORS } from "../../constants/colors";
import { DURATIONS_MS } from "../../constants/durations";
import { usePhase } from "../../hooks/PlayerScreen/useSessionValue";

const TIMING = { duration: DURATIONS_MS.phaseColor };

export function PhaseBackground({ session }) {
  const color = PHASE_COLORS[usePhase(session).kind].background;
  const fill = useAnimatedStyle(() => ({ backgroundColor: withTiming(color, TIMING) }));
  return <Animated.View testID="phase-background" style={[StyleSheet.absoluteFill, fill]} />;
}
