import { getFormat, getRole, isListed } from "../blocks";
import { getExercise, isPlainInterval, isStretch } from "../exercises";
import { findItemPhase, hasItems, isRepPhase } from "../phases";

/*
 * A wording is a list of clip ids. These functions return the wordings that open a phase, the
 * preferred one first. `previewedClipIds` are the clips that the phase before it spoke.
 */

const MAX_ROUND_CLIP_NUMBER = 50;
const ROLE_CLIP_IDS = { warmUp: "exercise-warm-up", coolDown: "exercise-cool-down" };
const FORMAT_CLIP_IDS = {
  circuit: "block-circuit",
  sets: "block-sets",
  emom: "block-emom",
  amrap: "block-amrap",
  forTime: "block-for-time",
};

function getNameClipIds({ exerciseId }) {
  return exerciseId ? [getExercise(exerciseId).voiceClip] : [];
}

/** Returns "Twelve squats, left side". */
function getItemClipIds(item) {
  return [
    ...(item.repCount ? [`number-${item.repCount}`] : []),
    ...getNameClipIds(item),
    ...(item.side ? [`${item.side}-side`] : []),
  ];
}

/** Returns what kind of block `phase` begins, or no clip where its kind needs no announcement. */
function getBlockClipIds(phases, phase) {
  const { block, blockIndex } = phase;
  if (findItemPhase(phases, phase.index, -1)?.blockIndex === blockIndex) return [];
  if (getRole(block) !== "main") {
    return isPlainInterval(block.items[0]) ? [] : [ROLE_CLIP_IDS[block.role]];
  }

  const format = getFormat(block);
  const isOnlyBlock = phases.at(-1).blockIndex === 0;
  if (format === "circuit" && (isOnlyBlock || block.items.every(isPlainInterval))) return [];
  if (format === "emom" && block.values.workSec !== 60) return ["block-interval"];
  if (format !== "amrap") return [FORMAT_CLIP_IDS[format]];
  const minutes = block.timeCapSec / 60;
  return [`number-${minutes}`, minutes === 1 ? "minute" : "minutes", FORMAT_CLIP_IDS.amrap];
}

/** Returns the call of round number `round`, and the same with "Last round" where that applies. */
export function getRoundCalls({ block, roundCount }, round) {
  if (round > MAX_ROUND_CLIP_NUMBER) return [];
  const isSet = block.format === "sets";
  const call = isSet ? ["set", `number-${round}`] : [`round-${round}`];
  const isLast = round > 1 && round === roundCount;
  return isLast ? [[...call, isSet ? "last-set" : "last-round"], call] : [call];
}

function getOpeningRoundCalls(phases, phase) {
  const previousPhase = findItemPhase(phases, phase.index, -1);
  const isNewRound =
    previousPhase?.blockIndex !== phase.blockIndex || previousPhase.roundIndex !== phase.roundIndex;
  const isPlainCircuit =
    phases.at(-1).blockIndex === 0 &&
    getFormat(phase.block) === "circuit" &&
    !isPlainInterval(phase.items[0]);
  const isCalled = isNewRound && !phase.hasLaps && (phase.roundCount > 1 || isPlainCircuit);
  return isCalled && !isStretch(phase.items[0]) ? getRoundCalls(phase, phase.round) : [];
}

/** Returns the wordings of get-ready, or of a shared rest or recovery. */
function getBreakWordings(phases, phase) {
  const kindClipId = phase.kind === "getReady" ? "get-ready" : phase.kind;
  const nextPhase = findItemPhase(phases, phase.index, 1);
  const blockClipIds = getBlockClipIds(phases, nextPhase);
  const [item] = nextPhase.items;
  if (!item.exerciseId || isListed(nextPhase.block)) {
    return [[kindClipId, ...blockClipIds], [kindClipId]];
  }

  const preview = [phase.kind === "getReady" ? "first-up" : "next-up", ...getItemClipIds(item)];
  return [
    [kindClipId, ...blockClipIds, ...preview],
    [kindClipId, ...preview],
    getItemClipIds(item),
    getNameClipIds(item),
  ];
}

/** Returns how to use Done, the first time that a workout needs it in this way. */
function getDoneHintClipIds(phases, phase) {
  if (phase.hasLaps) return phase.lapTarget === 1 ? ["press-done"] : ["press-round-done"];
  return phase.isUntimed && phases.find(isRepPhase) === phase ? ["press-done"] : [];
}

/** Returns "Next up, squats" in a plain interval that is a break before an exercise. */
function getNextUpClipIds(phases, phase) {
  const nextPhase = phases[phase.index + 1];
  const item = nextPhase?.items[0];
  const isPreviewed =
    phase.kind !== "work" && item && !isPlainInterval(item) && !isListed(nextPhase.block);
  return isPreviewed ? ["next-up", ...getItemClipIds(item)] : [];
}

function getItemWordings(phases, phase, previewedClipIds) {
  const isUnspoken = (clipIds) => clipIds.some((clipId) => !previewedClipIds.includes(clipId));
  const [item] = phase.items;
  const allItemClipIds = phase.items.flatMap(getItemClipIds);
  // Reps and a plain interval are the instruction itself, so they are said even after a preview.
  const isSaid = item.repCount || isPlainInterval(item) || isUnspoken(allItemClipIds);
  const itemClipIds = isSaid ? allItemClipIds : [];
  const blockClipIds = getBlockClipIds(phases, phase);
  const intro = isUnspoken(blockClipIds) ? blockClipIds : [];
  const ending = [...getDoneHintClipIds(phases, phase), ...getNextUpClipIds(phases, phase)];
  const roundCalls = getOpeningRoundCalls(phases, phase);

  return [
    [...intro, ...(roundCalls[0] ?? []), ...itemClipIds, ...ending],
    ...roundCalls.map((call) => [...call, ...itemClipIds]),
    itemClipIds,
    isSaid && phase.items.length === 1 ? getNameClipIds(item) : (roundCalls.at(-1) ?? []),
  ];
}

export function getOpeningWordings(phases, phase, previewedClipIds) {
  return hasItems(phase)
    ? getItemWordings(phases, phase, previewedClipIds)
    : getBreakWordings(phases, phase);
}
