import { createTimer } from "../createTimer";

/*
 * `vibrationModule` is React Native's native Vibration module. Its JavaScript wrapper is not used:
 * in react-native-tvos 0.86 it calls the module's exports instead of their default, and throws.
 */

const NO_REPEAT = -1;

export function createAndroidVibrator(vibrationModule) {
  return {
    // Android's pattern begins with a gap.
    play: (patternMs) => vibrationModule.vibrateByPattern([0, ...patternMs], NO_REPEAT),
    stop: () => vibrationModule.cancel(),
  };
}

/** iOS has single pulses only, and ignores their length. */
export function createAppleVibrator(vibrationModule, clock) {
  const timer = createTimer(clock);

  function play([pulseMs, gapMs, ...remainingMs]) {
    timer.cancel();
    vibrationModule.vibrate(pulseMs);
    if (remainingMs.length > 0) timer.start(pulseMs + gapMs, () => play(remainingMs));
  }

  return { play, stop: timer.cancel };
}
