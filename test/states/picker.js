import { selectExercises } from "./steps";

export const PICKER_STATES = {
  picker: { open: selectExercises },
  "picker-intervals": { open: (app) => app.activate("New routine", "Intervals") },
  "picker-stretch": { open: (app) => app.activate("New routine", "Stretch") },
};
