import { isStretch } from "../exercises";
import { findItemPhase, hasItems } from "../phases";

const KIND_TONE_IDS = { getReady: "get-ready", work: "work", rest: "rest", recovery: "recovery" };

/** Returns the tone `name` of `toneSet`, which is a value of the `tones` setting. */
export function getSetToneId(name, toneSet) {
  return toneSet === "classic" ? name : `${toneSet}-${name}`;
}

/** Returns the tone that opens `phases[phaseIndex]` or, past the last phase, completes the workout. */
export function getPhaseToneId(phases, phaseIndex, toneSet) {
  const [previousPhase, phase] = [phases[phaseIndex - 1], phases[phaseIndex]];
  if (phase?.block.hasBell && phase.kind === "work") return "boxing-start";
  if (previousPhase?.block.hasBell && previousPhase.kind === "work") return "boxing-end";
  if (!phase) return getSetToneId("complete", toneSet);

  const itemPhase = hasItems(phase) ? phase : findItemPhase(phases, phaseIndex, 1);
  const isSoft =
    itemPhase.items.every(isStretch) && (phase.kind === "work" || phase.kind === "rest");
  return isSoft ? `soft-${phase.kind}` : getSetToneId(KIND_TONE_IDS[phase.kind], toneSet);
}
