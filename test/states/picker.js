import { selectExercises } from "./steps";

export const PICKER_STATES = {
  picker: { open: selectExercises },
  "picker-stretch": { open: (app) => app.activate("New routine", "Stretch") },
};
