/*
 * A value moves by `step`, or by `fastStep` once a key has been held for a while. Either may be a
 * function of the value.
 */

const getFastDurationStep = (valueSec) => (valueSec < 120 ? 15 : 30);
const FAST_COUNT_STEP = 5;

function getWorkOverrideStep(valueSec) {
  if (valueSec < 15) return 1;
  return valueSec < 600 ? 5 : 60;
}

export const VALUE_LIMITS = {
  workSec: { min: 5, max: 600, step: 5, fastStep: getFastDurationStep },
  restSec: { min: 0, max: 300, step: 5, fastStep: getFastDurationStep },
  rounds: { min: 1, max: 50, step: 1, fastStep: FAST_COUNT_STEP },
  recoverySec: { min: 0, max: 600, step: 15, fastStep: getFastDurationStep },
};

export const WORK_OVERRIDE_LIMITS = {
  min: 2,
  max: 3600,
  step: getWorkOverrideStep,
  fastStep: getFastDurationStep,
};
export const REP_COUNT_LIMITS = { min: 1, max: 100, step: 1, fastStep: FAST_COUNT_STEP };
export const TIME_CAP_LIMITS = { min: 0, max: 3600, step: 60, fastStep: 300 };
export const AMRAP_TIME_LIMITS = { ...TIME_CAP_LIMITS, min: 60 };
export const VOLUME_LIMITS = { min: 0, max: 100, step: 5 };

export const MAX_NAME_LENGTH = 40;
export const MAX_BLOCK_COUNT = 10;
export const MAX_BLOCK_ITEM_COUNT = 20;
export const MAX_LIST_ITEM_COUNT = 10;
export const MAX_ROUTINE_ITEM_COUNT = 60;
export const MAX_ROUTINE_COUNT = 100;
export const MAX_HISTORY_COUNT = 500;
