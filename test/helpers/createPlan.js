/** Returns a plan for tests. Unlisted values are those of Tabata. */
export function createPlan({ exerciseIds = [], workSecByExerciseId = {}, ...values } = {}) {
  const setsPerRound = Math.max(1, exerciseIds.length);
  return {
    exerciseIds,
    workSecByExerciseId,
    values: { workSec: 20, restSec: 10, rounds: 8, recoverySec: 0, setsPerRound, ...values },
  };
}
