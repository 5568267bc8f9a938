import { useServices } from "../../context/ServicesContext";
import { stepValue } from "../../domain/values";

/** Returns `onStep`, replaced by the limit tone for a step that `limits` would clamp. */
export function useLimitedStep(value, limits, onStep) {
  const { audio } = useServices();

  return function step(stepCount) {
    if (stepValue(value, stepCount, limits) === value) audio.playLimitTone();
    else onStep(stepCount);
  };
}
