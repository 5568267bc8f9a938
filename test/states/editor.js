import { EXERCISES } from "../../domain/exercises";

export const EDITOR_STATES = {
  editor: {
    async open(app) {
      await app.activate("Tabata");
      if (app.isTV) await app.focus("Rounds");
    },
  },
  "editor-restored": {
    async open(app) {
      await app.activate("Tabata");
      await (app.isTV ? app.holdOk() : app.activate("Restore original"));
    },
  },
  "editor-hiit": { open: (app) => app.activate("HIIT 30/15") },
  "editor-most-exercises": {
    data: {
      presets: {
        hiit3015: { recoverySec: 30, exerciseIds: EXERCISES.slice(30, 50).map(({ id }) => id) },
      },
    },
    open: (app) => app.activate("HIIT 30/15"),
  },
  "editor-emom": { open: (app) => app.activate("EMOM 10") },
  "editor-longest": {
    data: {
      presets: { sevenMinute: { workSec: 600, restSec: 300, rounds: 50, recoverySec: 600 } },
    },
    open: (app) => app.activate("7-Minute Workout"),
  },
};
