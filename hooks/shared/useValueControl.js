import { useTranslate } from "../../context/TranslationContext";
import { stepValue } from "../../domain/values";
import { formatDuration } from "../../utils/formatDuration";
import { useLatestCallback } from "./useLatestCallback";
import { useShowLimit } from "./useShowLimit";

/** Returns `value` as text. `unit` is "seconds", "reps" or "count". */
export function formatValue(t, value, unit) {
  if (unit === "seconds") return value === 0 ? t("common.off") : formatDuration(value);
  return unit === "reps" ? t("common.reps", { count: value }) : String(value);
}

/** Returns the props that an Adjustable and its Stepper share, for a `value` within `limits`. */
export function useValueControl({ focusId, label, value, unit, limits, onChange }) {
  const t = useTranslate();
  const showLimit = useShowLimit();
  const valueText = formatValue(t, value, unit);

  const onStep = useLatestCallback((direction, isFast) => {
    const nextValue = stepValue(value, direction, limits, isFast);
    if (nextValue !== value) onChange(nextValue);
    else showLimit(direction > 0 ? "highest" : "lowest", { value: valueText });
  });

  return {
    focusId,
    label,
    valueText,
    range: { min: limits.min, max: limits.max, now: value },
    onStep,
  };
}
