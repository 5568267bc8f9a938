import { memo, useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";
import { getFigure } from "../../domain/figures";
import { getLayers } from "../../domain/figures/layers";
import { buildPaths } from "../../domain/figures/paths";
import { Pictogram } from "./Pictogram";
import { PictogramFrame } from "./PictogramFrame";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const REPEAT_FOREVER = -1;

function AnimatedLayer({ paths, name, attributes }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }));
  return <AnimatedPath animatedProps={animatedProps} {...attributes} />;
}

// Memoised because the player renders every second while these props stay the same.
const AnimatedFigure = memo(function AnimatedFigure({
  exerciseId,
  size,
  color,
  isMirrored,
  isPlaying,
}) {
  const figure = getFigure(exerciseId);
  const elapsedMs = useSharedValue(0);
  const paths = useDerivedValue(() => buildPaths(figure, elapsedMs.get()));

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    // Each repetition spans one cycle from the current time, so both of its ends are the same pose.
    const timing = { duration: figure.cycleMs, easing: Easing.linear };
    elapsedMs.set(withRepeat(withTiming(elapsedMs.get() + figure.cycleMs, timing), REPEAT_FOREVER));
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, figure, isPlaying]);

  return (
    <PictogramFrame viewBox={figure.viewBox} size={size} isMirrored={isMirrored}>
      {getLayers(figure, color).map(({ name, attributes }) => (
        <AnimatedLayer key={name} paths={paths} name={name} attributes={attributes} />
      ))}
    </PictogramFrame>
  );
});

/** A pictogram that performs its exercise while `isPlaying`, and otherwise keeps its pose. */
export function AnimatedPictogram({ exerciseId, size, color, isMirrored = false, isPlaying }) {
  const isMotionReduced = useReducedMotion();
  const pictogramProps = { exerciseId, size, color, isMirrored };

  if (isMotionReduced) {
    return <Pictogram {...pictogramProps} />;
  }
  // The key restarts the cycle from the still when the exercise changes.
  return <AnimatedFigure key={exerciseId} {...pictogramProps} isPlaying={isPlaying} />;
}
