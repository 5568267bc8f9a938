import { clamp } from "../utils/clamp";

function resolveStep(step, value) {
  return typeof step === "function" ? step(value) : step;
}

/** Returns the next multiple of the step above (`direction` 1) or below (-1) `value`, in `limits`. */
export function stepValue(value, direction, limits, isFast = false) {
  const lowerValue = direction > 0 ? value : value - 1;
  const fastStep = isFast ? resolveStep(limits.fastStep ?? 0, lowerValue) : 0;
  const step = Math.max(resolveStep(limits.step, lowerValue), fastStep);
  const stepIndex = direction > 0 ? Math.floor(value / step) + 1 : Math.ceil(value / step) - 1;
  return clamp(stepIndex * step, limits.min, limits.max);
}

/** Returns `value` rounded to a step within `limits`. */
export function roundToLimits(value, limits) {
  const step = resolveStep(limits.step, value);
  return clamp(Math.round(value / step) * step, limits.min, limits.max);
}
