import { hasItems } from "../phases";

/*
 * `outcomes` records what happened in the phases that the user has been in:
 *   finishedIndexes   A Set of the phases that ran out, or that Done ended.
 *   lapRecords        A Map from the index of a phase with laps to { lapsMs, elapsedMs, limitMs }.
 */

/** Returns the item phases of each round whose rounds are not counted by the user. */
function groupRounds(phases) {
  const rounds = new Map();
  for (const phase of phases) {
    if (!hasItems(phase) || phase.hasLaps) continue;
    const key = `${phase.blockIndex}:${phase.roundIndex}`;
    if (!rounds.has(key)) rounds.set(key, []);
    rounds.get(key).push(phase);
  }
  return [...rounds.values()];
}

/** A round is done when its end has been passed, and at least half of its work was finished. */
function isRoundDone(round, finishedIndexes, phaseIndex) {
  const workPhases = round.filter((phase) => phase.kind === "work");
  const countedPhases = workPhases.length > 0 ? workPhases : round;
  const finishedCount = countedPhases.filter(({ index }) => finishedIndexes.has(index)).length;
  return round.at(-1).index < phaseIndex && finishedCount * 2 >= countedPhases.length;
}

/** Returns an AMRAP's { blockIndex, rounds }, a finished for-time's { blockIndex, timeSec }, or none. */
function listScores({ blockIndex, lapTarget, durationSec }, { lapsMs, limitMs }) {
  if (lapsMs.length === 0) return [];
  const isAdjusted = limitMs > durationSec * 1000;
  if (!lapTarget) return [{ blockIndex, rounds: lapsMs.length, ...(isAdjusted && { isAdjusted }) }];
  if (lapsMs.length < lapTarget) return [];
  return [{ blockIndex, timeSec: Math.floor(lapsMs.at(-1) / 1000) }];
}

/** Returns { doneRoundCount, roundCount, scores } of a workout that has reached `phaseIndex`. */
export function summarizeOutcomes(phases, { finishedIndexes, lapRecords }, phaseIndex) {
  const rounds = groupRounds(phases);
  const summary = {
    doneRoundCount: rounds.filter((round) => isRoundDone(round, finishedIndexes, phaseIndex))
      .length,
    roundCount: rounds.length,
    scores: [],
  };
  for (const phase of phases.filter(({ hasLaps }) => hasLaps)) {
    const lapRecord = lapRecords.get(phase.index) ?? { lapsMs: [] };
    summary.doneRoundCount += lapRecord.lapsMs.length;
    summary.roundCount += phase.lapTarget ?? lapRecord.lapsMs.length;
    summary.scores.push(...listScores(phase, lapRecord));
  }
  return summary;
}
