export const FOCUS_IDS = {
  addBlock: "add-block",
  addExercises: "add-exercises",
  format: "format",
  name: "name",
  next: "next",
  finish: "finish",
  leaveWizard: "leave-wizard",
  value: "value",
  getBlockRow: (index) => `block:${index}`,
  getItemRow: (index) => `item:${index}`,
  getStepTab: (step) => `step:${step}`,
  getWordWheel: (columnIndex) => `word:${columnIndex}`,
};
