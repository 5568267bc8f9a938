import { useTranslation } from "react-i18next";
import { VALUE_LIMITS } from "../../constants/limits";
import { formatDuration } from "../../utils/formatDuration";
import { useLimitedStep } from "./useLimitedStep";

/** Returns the props that an Adjustable and its Stepper share for the plan value `field`. */
export function useValueControl({ field, label, value, onStep }) {
  const { t } = useTranslation();
  const limits = VALUE_LIMITS[field];
  const step = useLimitedStep(value, limits, onStep);
  const durationText = value === 0 ? t("common.off") : formatDuration(value);

  return {
    label,
    valueText: field === "rounds" ? String(value) : durationText,
    range: { min: limits.min, max: limits.max, now: value },
    onStep: step,
  };
}
