export const SETTINGS_STATES = {
  settings: { open: (app) => app.activate("Settings") },
  "settings-delete": { open: (app) => app.activate("Settings", "Delete all my routines") },
  about: { open: (app) => app.activate("Settings", "About") },
};
