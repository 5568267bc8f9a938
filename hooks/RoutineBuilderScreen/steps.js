/** The wizard's steps. The four between the first and the last are named after plan values. */
export const STEPS = ["exercises", "workSec", "restSec", "rounds", "recoverySec", "name"];

export const FOCUS_IDS = {
  chooseExercises: "choose-exercises",
  value: "value",
  primaryAction: "primary-action",
  save: "save",
  getExerciseRow: (index) => `exercise-${index}`,
  getStepTab: (step) => `step-${step}`,
  getWordWheel: (columnIndex) => `word-${columnIndex}`,
};

/** Returns the `focusId` of the control that takes focus when `step` opens. */
export function getStepFocusId(step, { isEditing, exerciseCount }) {
  if (step === "name") return FOCUS_IDS.getWordWheel(0);
  if (step !== "exercises") return FOCUS_IDS.value;
  if (exerciseCount === 0) return FOCUS_IDS.chooseExercises;
  return isEditing ? FOCUS_IDS.getExerciseRow(0) : FOCUS_IDS.primaryAction;
}

/** Returns the part of `focusId` before its index: "exercise" for "exercise-2". */
export function getControlKind(focusId) {
  return focusId.split("-")[0];
}
