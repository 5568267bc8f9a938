import { LARGEST_ROUTINE } from "../../dev/sampleData";
import { LARGEST_DATA } from "./data";
import { selectExercises } from "./steps";

async function openExerciseList(app) {
  await selectExercises(app);
  await app.activate("Done");
}

export const BUILDER_STATES = {
  "builder-empty": { open: (app) => app.activate("New routine", "Done") },
  "builder-exercises": { open: openExerciseList },
  "builder-work": {
    async open(app) {
      await openExerciseList(app);
      await app.activate("Next");
    },
  },
  "builder-name": { open: (app) => app.activate("Quick Core Circuit", "Name") },
  "builder-longest-name": {
    data: LARGEST_DATA,
    open: (app) => app.activate(LARGEST_ROUTINE.name, "Name"),
  },
  "builder-largest": {
    data: LARGEST_DATA,
    async open(app) {
      await app.activate(LARGEST_ROUTINE.name);
      if (!app.isTV) return app.activate("Decrease Push-up and rotation");
      await app.focus("Push-up and rotation");
      await app.press("left");
      await app.activate("Shoulder taps");
    },
  },
  "builder-discard": {
    async open(app) {
      await openExerciseList(app);
      await app.press("back");
    },
  },
};
