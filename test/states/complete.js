import { startWorkout } from "./steps";

export const COMPLETE_STATES = {
  complete: { open: (app) => startWorkout(app, "HIIT 30/15", { skipCount: 1, elapsedSec: 720 }) },
};
