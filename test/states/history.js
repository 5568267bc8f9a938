export const HISTORY_STATES = {
  history: { open: (app) => app.activate("History") },
  "history-empty": { data: {}, open: (app) => app.activate("History") },
  "history-clear": { open: (app) => app.activate("History", "Clear history") },
};
