import { buildCues } from "../../domain/coach/cues";
import { selectWording } from "../../domain/coach/selectWording";
import { buildPhases, getLimitSec } from "../../domain/phases";
import { createPlan } from "./createPlan";

export function buildTestCues(phases, phaseIndex, previewedClipIds = []) {
  const phase = phases[phaseIndex];
  const limitSec = getLimitSec(phase);
  const toneId = phase.kind === "getReady" ? "get-ready" : phase.kind;
  return buildCues({
    phases,
    phase,
    toneId,
    limitSec,
    midpointMs: limitSec * 500,
    previewedClipIds,
    encouragementClipId: "encouragement-1",
  });
}

/** Returns what is said in one phase when each cue starts on time, as { [atMs]: "clip clip" }. */
export function getScript(planOptions, phaseIndex, options = {}) {
  const { isEncouragementOn = true, previewedClipIds, getReadySec = 10 } = options;
  const phases = buildPhases(createPlan(planOptions), getReadySec);
  return Object.fromEntries(
    buildTestCues(phases, phaseIndex, previewedClipIds)
      .map((cue) => [cue.atMs, selectWording(cue, cue.atMs, isEncouragementOn).join(" ")])
      .filter(([, sentence]) => sentence !== ""),
  );
}

export function getOpening(...scriptArguments) {
  return Object.values(getScript(...scriptArguments))[0];
}
