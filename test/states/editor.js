import { LARGEST_ROUTINE } from "../../dev/sampleData";

export const EDITOR_STATES = {
  editor: {
    async open(app) {
      await app.activate("Tabata");
      if (app.isTV) await app.focus("Rounds");
    },
  },
  "editor-hiit": { open: (app) => app.activate("HIIT 30/15") },
  "editor-emom": { open: (app) => app.activate("EMOM 10") },
  "editor-longest": {
    data: {
      presets: { sevenMinute: { current: { ...LARGEST_ROUTINE.values, setsPerRound: 12 } } },
    },
    open: (app) => app.activate("7-Minute Workout"),
  },
};
