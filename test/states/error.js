import { createRoutine } from "../../dev/sampleData";

export const ERROR_STATES = {
  error: {
    logsErrors: true,
    // An exercise id that parsing would have dropped makes the routine's card throw.
    open: (app) => app.saveRoutine(createRoutine(0, { exerciseIds: ["unknown"] })),
  },
};
