import { getExercise } from "../exercises";
import { findNextWorkPhase, getRoundCount, hasSideSwitch } from "../phases";
import { getPhaseToneId, getToneEndMs } from "./clips";

/*
 * A cue is one sentence: { atMs, endByMs, wordings, fallbackToneId }. `atMs` and `endByMs` are
 * offsets from the start of the phase. `wordings` are alternative lists of clip ids, the preferred
 * one first. `fallbackToneId` sounds if a clip fails.
 */

const COUNTDOWN_DIGITS = [3, 2, 1];
const MIN_ENCOURAGEMENT_WORK_SEC = 20;
const MILESTONES = [
  { clipId: "one-minute-left", remainingSec: 60, minWorkSec: 150 },
  { clipId: "ten-seconds", remainingSec: 10, minWorkSec: 45 },
];

// Within a phase the fallback is the neutral tick, as a phase tone would signal a phase change.
const TICK_TONE_ID = "limit";

export const FINISH_CUE = {
  atMs: getToneEndMs("complete"),
  endByMs: Infinity,
  wordings: [["finish"]],
  fallbackToneId: "complete",
};

function getNameClipId(phase) {
  return getExercise(phase.exerciseId)?.voiceClip;
}

/** Returns the wordings that open a get-ready, rest or recovery phase. */
function getPreviewWordings(phases, phase) {
  const kindClipId = phase.kind === "getReady" ? "get-ready" : phase.kind;
  const nameClipId = getNameClipId(findNextWorkPhase(phases, phase.index));
  if (!nameClipId) return [[kindClipId]];
  const linkClipId = phase.kind === "getReady" ? "first-up" : "next-up";
  return [[kindClipId, linkClipId, nameClipId], [nameClipId]];
}

function getWorkWordings(phases, phase, previewedClipIds) {
  const nameClipId = getNameClipId(phase);
  const nameClipIds = nameClipId && !previewedClipIds.includes(nameClipId) ? [nameClipId] : [];
  const previousWorkPhase = phases.findLast(
    ({ kind, index }) => kind === "work" && index < phase.index,
  );
  if (previousWorkPhase?.round === phase.round) return [nameClipIds];

  const roundClipId = `round-${phase.round}`;
  const wordings = [[roundClipId, ...nameClipIds], nameClipIds];
  const isLastRound = phase.round > 1 && phase.round === getRoundCount(phases);
  return isLastRound ? [[roundClipId, "last-round", ...nameClipIds], ...wordings] : wordings;
}

function createOpeningCue(phases, phase, previewedClipIds) {
  const toneId = getPhaseToneId(phase);
  const wordings =
    phase.kind === "work"
      ? getWorkWordings(phases, phase, previewedClipIds)
      : getPreviewWordings(phases, phase);
  return { atMs: getToneEndMs(toneId), wordings, fallbackToneId: toneId };
}

function createMidpointCue(phase, encouragementClipId) {
  const lineClipIds = phase.durationSec >= MIN_ENCOURAGEMENT_WORK_SEC ? [encouragementClipId] : [];
  // In a 5 s phase the midpoint falls between "three" and "two", where only "Switch" fits.
  const wordings = hasSideSwitch(phase)
    ? [["switch-sides", ...lineClipIds], ["switch-sides"], ["switch"]]
    : [lineClipIds];
  return { atMs: phase.durationSec * 500, wordings, fallbackToneId: TICK_TONE_ID };
}

function createRemainingTimeCue(phase, remainingSec, clipId) {
  const atMs = (phase.durationSec - remainingSec) * 1000;
  return { atMs, wordings: [[clipId]], fallbackToneId: TICK_TONE_ID };
}

function createMilestoneCues(phase) {
  return MILESTONES.filter(({ minWorkSec }) => phase.durationSec >= minWorkSec).map(
    ({ remainingSec, clipId }) => createRemainingTimeCue(phase, remainingSec, clipId),
  );
}

function createCountdownCues(phase) {
  return COUNTDOWN_DIGITS.map((digit) => {
    const cue = createRemainingTimeCue(phase, digit, `count-${digit}`);
    return { ...cue, endByMs: cue.atMs + 1000 };
  });
}

/**
 * Returns the cues of `phases[phaseIndex]` in order of time. A digit must end by the next second,
 * and any other cue by the start of the next cue, so no cue delays the countdown.
 * `previewedClipIds` are the clips spoken in the get-ready, rest or recovery just before: a work
 * phase names its exercise unless the name is among them.
 */
export function buildCues({ phases, phaseIndex, previewedClipIds, encouragementClipId }) {
  const phase = phases[phaseIndex];
  const workCues =
    phase.kind === "work"
      ? [createMidpointCue(phase, encouragementClipId), ...createMilestoneCues(phase)]
      : [];

  return [
    createOpeningCue(phases, phase, previewedClipIds),
    ...workCues,
    ...createCountdownCues(phase),
  ]
    .map((cue) => ({ ...cue, wordings: cue.wordings.filter((clipIds) => clipIds.length > 0) }))
    .filter((cue) => cue.wordings.length > 0)
    .sort((first, second) => first.atMs - second.atMs)
    .map((cue, index, cues) => ({ ...cue, endByMs: cue.endByMs ?? cues[index + 1].atMs }));
}
