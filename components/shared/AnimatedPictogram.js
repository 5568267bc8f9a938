import { memo, useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Path } from "react-native-svg";
import { getFigure } from "../../domain/figures";
import { getLayers } from "../../domain/figures/layers";
import { buildPaths } from "../../domain/figures/paths";
import { Pictogram } from "./Pictogram";
import { PictogramFrame } from "./PictogramFrame";

const AnimatedPath = Animated.createAnimatedComponent(Path);

// One linear timing that outlasts any phase; withRepeat would drop part of a frame at each restart.
const MAX_PLAY_MS = 24 * 60 * 60 * 1000;

// On Android react-native-svg allocates and software-draws a bitmap for every changed path.
const FRAME_MS = 1000 / 30;

/** Returns a shared value that counts the time spent with `isPlaying` true, on the UI thread. */
function useElapsedMs(isPlaying) {
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const timing = { duration: MAX_PLAY_MS, easing: Easing.linear };
    elapsedMs.set(withTiming(elapsedMs.get() + MAX_PLAY_MS, timing));
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, isPlaying]);

  return elapsedMs;
}

function AnimatedLayer({ paths, name, attributes }) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] }));
  return <AnimatedPath animatedProps={animatedProps} {...attributes} />;
}

function AnimatedFigure({ figureId, width, height, color, isMirrored, isPlaying }) {
  const figure = getFigure(figureId);
  const elapsedMs = useElapsedMs(isPlaying);
  // A shared value does not notify its listeners of an equal value, so the paths are built only
  // when frameIndex changes.
  const frameIndex = useDerivedValue(() => Math.floor(elapsedMs.get() / FRAME_MS));
  const paths = useDerivedValue(() => buildPaths(figure, frameIndex.get() * FRAME_MS));

  return (
    <PictogramFrame bounds={figure.bounds} width={width} height={height} isMirrored={isMirrored}>
      {getLayers(figure.initialPaths, color).map(({ name, attributes }) => (
        <AnimatedLayer key={name} paths={paths} name={name} attributes={attributes} />
      ))}
    </PictogramFrame>
  );
}

/**
 * A figure that moves while `isPlaying`, and otherwise keeps its pose. Its whole cycle is fitted to
 * a box of `width` by `height` design units.
 */
export const AnimatedPictogram = memo(function AnimatedPictogram({
  figureId,
  width,
  height = width,
  color,
  isMirrored = false,
  isPlaying,
}) {
  const isMotionReduced = useReducedMotion();
  const pictogramProps = { figureId, width, height, color, isMirrored };

  if (isMotionReduced) {
    return <Pictogram {...pictogramProps} />;
  }
  // The key restarts the cycle when figureId changes.
  return <AnimatedFigure key={figureId} {...pictogramProps} isPlaying={isPlaying} />;
});
