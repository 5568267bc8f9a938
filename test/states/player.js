import { LARGEST_ROUTINE } from "../../dev/sampleData";
import { LARGEST_DATA } from "./data";
import { startWorkout } from "./steps";

export const PLAYER_STATES = {
  "player-get-ready": { open: (app) => startWorkout(app, "7-Minute Workout", { elapsedSec: 2 }) },
  "player-work": {
    open: (app) => startWorkout(app, "HIIT 30/15", { skipCount: 9, elapsedSec: 11 }),
  },
  "player-rest": {
    open: (app) => startWorkout(app, "7-Minute Workout", { skipCount: 20, elapsedSec: 1 }),
  },
  "player-recovery": {
    open: (app) => startWorkout(app, "Boxing rounds", { skipCount: 2, elapsedSec: 11 }),
  },
  "player-boxing": {
    open: (app) => startWorkout(app, "Boxing rounds", { skipCount: 1, elapsedSec: 11 }),
  },
  "player-switch-sides": {
    open: (app) => startWorkout(app, "Stretching", { skipCount: 11, elapsedSec: 24 }),
  },
  "player-largest": {
    data: LARGEST_DATA,
    open: (app) => startWorkout(app, LARGEST_ROUTINE.name, { skipCount: 1 }),
  },
  "player-paused": {
    async open(app) {
      await startWorkout(app, "EMOM 10", { skipCount: 2, elapsedSec: 11 });
      await app.activate("Pause");
    },
  },
  "player-adjusted": {
    async open(app) {
      await startWorkout(app, "Tabata", { skipCount: 1 });
      await (app.isTV ? app.press("up") : app.activate("+15"));
    },
  },
  "player-end": {
    async open(app) {
      await startWorkout(app, "HIIT 30/15", { skipCount: 9, elapsedSec: 11 });
      await app.press("back");
    },
  },
  "player-resume": {
    async open(app) {
      await startWorkout(app, "Tabata");
      await app.setAppVisible(false);
      await app.setAppVisible(true);
    },
  },
};
