import { hasItems, hasSideSwitch } from "../phases";
import { getToneEndMs } from "./clips";
import { getOpeningWordings, getRoundCalls } from "./wordings";

/*
 * A cue is one sentence: { id, atMs, endByMs, wordings, fallbackToneId }. `atMs` and `endByMs` are
 * offsets from the start of the phase. `wordings` are alternative lists of clip ids, the preferred
 * one first. `fallbackToneId` sounds if a clip fails. A cue may instead have a `toneId`, and a digit of
 * the countdown has a `mutedToneId` that replaces it while the voice is at 0.
 */

const MIN_SPEECH_PHASE_SEC = 5;
const COUNTDOWN_DIGITS = [3, 2, 1];
const MIN_ENCOURAGEMENT_WORK_SEC = 20;
const CLAPPER_REMAINING_SEC = 10;
const MIN_CLAPPER_WORK_SEC = 15;
const MILESTONES = [
  { clipId: "one-minute-left", remainingSec: 60, minWorkSec: 150 },
  { clipId: "ten-seconds", remainingSec: 10, minWorkSec: 45 },
];

// Within a phase the fallback is the neutral tick, as a phase tone would signal a phase change.
const TICK_TONE_ID = "limit";

export function createFinishCue(toneId) {
  const atMs = getToneEndMs(toneId);
  return { id: "finish", atMs, endByMs: Infinity, wordings: [["finish"]], fallbackToneId: toneId };
}

/** Returns the cue that calls the next round after the lap that ended at `lapsMs.at(-1)`. */
export function createLapCue(phase, lapsMs) {
  const atMs = lapsMs.at(-1) + getToneEndMs("done");
  const wordings = getRoundCalls(phase, lapsMs.length + 1);
  return { id: "lap", atMs, wordings, fallbackToneId: TICK_TONE_ID };
}

function createMidpointCue(phase, { limitSec, midpointMs, encouragementClipId }) {
  const lineClipIds = limitSec >= MIN_ENCOURAGEMENT_WORK_SEC ? [encouragementClipId] : [];
  let wordings = [lineClipIds];
  if (phase.hasLaps) wordings = [["halfway", ...lineClipIds], ["halfway"]];
  // In a 5 s phase the midpoint falls between "three" and "two", where only "Switch" fits.
  else if (hasSideSwitch(phase)) {
    wordings = [["switch-sides", ...lineClipIds], ["switch-sides"], ["switch"]];
  }
  return { id: "midpoint", atMs: midpointMs, wordings, fallbackToneId: TICK_TONE_ID };
}

function createRemainingTimeCue(limitSec, remainingSec, clipId) {
  const atMs = (limitSec - remainingSec) * 1000;
  return { id: clipId, atMs, wordings: [[clipId]], fallbackToneId: TICK_TONE_ID };
}

function createMilestoneCues(phase, limitSec) {
  const cues = MILESTONES.filter(({ minWorkSec }) => limitSec >= minWorkSec).map(
    ({ remainingSec, clipId }) => createRemainingTimeCue(limitSec, remainingSec, clipId),
  );
  if (!phase.block.hasBell || limitSec < MIN_CLAPPER_WORK_SEC) return cues;
  const atMs = (limitSec - CLAPPER_REMAINING_SEC) * 1000;
  return [
    ...cues.filter((cue) => cue.atMs !== atMs),
    { id: "clapper", atMs, wordings: [], toneId: "clapper" },
  ];
}

function createCountdownCues(limitSec) {
  return COUNTDOWN_DIGITS.map((digit) => {
    const cue = createRemainingTimeCue(limitSec, digit, `count-${digit}`);
    return { ...cue, endByMs: cue.atMs + 1000, isCountdown: true, mutedToneId: "beep" };
  });
}

/** Returns the cues that tell the time, which only a phase whose clock will run out has. */
function createClockCues(phase, options) {
  const { limitSec } = options;
  if (limitSec === Infinity) return [];
  const hasMidpoint = phase.kind === "work" && !phase.isUntimed;
  return [
    ...(hasItems(phase) ? createMilestoneCues(phase, limitSec) : []),
    ...(hasMidpoint ? [createMidpointCue(phase, options)] : []),
    ...createCountdownCues(limitSec),
  ];
}

/**
 * Returns `cues` in order of time. A digit must end by the next second, and any other cue by the
 * start of the next cue, so no cue delays the countdown.
 */
export function scheduleCues(cues) {
  return cues
    .map((cue) => ({ ...cue, wordings: cue.wordings.filter((clipIds) => clipIds.length > 0) }))
    .filter((cue) => cue.wordings.length > 0 || cue.toneId)
    .sort((first, second) => first.atMs - second.atMs)
    .map((cue, index, sortedCues) => ({
      ...cue,
      endByMs: cue.endByMs ?? sortedCues[index + 1]?.atMs ?? Infinity,
    }));
}

/** Returns the cues of `phase`, which opens with the tone `toneId` and ends after `limitSec`. */
export function buildCues({ phases, phase, toneId, previewedClipIds, ...clockOptions }) {
  if (clockOptions.limitSec < MIN_SPEECH_PHASE_SEC) return [];
  const openingCue = {
    id: "opening",
    atMs: getToneEndMs(toneId),
    wordings: getOpeningWordings(phases, phase, previewedClipIds),
    fallbackToneId: toneId,
  };
  return scheduleCues([openingCue, ...createClockCues(phase, clockOptions)]);
}
