export const WORKOUT_STATES = {
  workouts: { open: (app) => app.activate("Workouts") },
  "workouts-strength": { open: (app) => app.activate("Workouts", "Strength") },
  "workout-overview": { open: (app) => app.activate("Workouts", "Dumbbell Basics") },
  "workout-overview-longest": {
    open: (app) => app.activate("Workouts", "Boxing", "Kick and Punch"),
  },
};
