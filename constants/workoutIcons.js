/** The icon of each category of ready-made workout. */
export const WORKOUT_ICONS = {
  beginner: "footsteps",
  hiit: "flash",
  strength: "barbell",
  core: "body",
  boxing: "notifications",
  runAndRide: "bicycle",
  mobility: "leaf",
};
