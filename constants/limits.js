export const VALUE_LIMITS = {
  workSec: { min: 5, max: 600, step: 5 },
  restSec: { min: 0, max: 300, step: 5 },
  rounds: { min: 1, max: 50, step: 1 },
  recoverySec: { min: 0, max: 600, step: 15 },
};

export const VOLUME_LIMITS = { min: 0, max: 100, step: 5 };

export const MAX_EXERCISE_COUNT = 20;
export const MAX_ROUTINE_COUNT = 100;
export const MAX_HISTORY_COUNT = 500;
