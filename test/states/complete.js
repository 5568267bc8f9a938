import { LARGEST_ROUTINE } from "../../dev/sampleData";
import { LARGEST_DATA } from "./data";
import { startWorkout } from "./steps";

export const COMPLETE_STATES = {
  "complete-largest": {
    data: LARGEST_DATA,
    async open(app) {
      await startWorkout(app, LARGEST_ROUTINE.name);
      // The fake clock jumps at most 2^31 ms at a time.
      await app.skipTime(1_500_000);
      await app.skipTime(1_500_000);
    },
  },
  complete: { open: (app) => startWorkout(app, "HIIT 30/15", { skipCount: 1, elapsedSec: 720 }) },
};
