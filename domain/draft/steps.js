import { AMRAP_TIME_LIMITS, TIME_CAP_LIMITS, VALUE_LIMITS } from "../../constants/limits";
import { getFormat } from "../blocks";

/** The builder's steps that set a number. `field` is in a block's `values`, or is `timeCapSec`. */
export const VALUE_STEPS = {
  workSec: { field: "workSec", limits: VALUE_LIMITS.workSec },
  restSec: { field: "restSec", limits: VALUE_LIMITS.restSec },
  rounds: { field: "rounds", limits: VALUE_LIMITS.rounds },
  sets: { field: "rounds", limits: VALUE_LIMITS.rounds },
  recoverySec: { field: "recoverySec", limits: VALUE_LIMITS.recoverySec },
  interval: { field: "workSec", limits: VALUE_LIMITS.workSec },
  amrapTime: { field: "timeCapSec", limits: AMRAP_TIME_LIMITS },
  timeCap: { field: "timeCapSec", limits: TIME_CAP_LIMITS },
};

const STEPS_BY_FORMAT = {
  circuit: ["workSec", "restSec", "rounds", "recoverySec"],
  sets: ["workSec", "restSec", "sets", "recoverySec"],
  emom: ["interval", "rounds", "isCombined"],
  amrap: ["amrapTime"],
  forTime: ["rounds", "timeCap"],
};

export function listBlockSteps(block) {
  return ["exercises", ...STEPS_BY_FORMAT[getFormat(block)]];
}

export function getBlockValue(block, field) {
  return field === "timeCapSec" ? (block.timeCapSec ?? 0) : block.values[field];
}

export function setBlockValue(block, field, value) {
  if (field === "timeCapSec") return { ...block, timeCapSec: value };
  return { ...block, values: { ...block.values, [field]: value } };
}
