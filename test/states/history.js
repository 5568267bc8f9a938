import { createHistory } from "../../dev/sampleData";
import { SAMPLE_TIME_MS } from "./data";

// Every third day is left out, and two entries are an AMRAP whose score improves.
const FIVE_WEEKS = createHistory(48, SAMPLE_TIME_MS)
  .filter((_, index) => index % 3 !== 2)
  .map((entry, index) =>
    index === 1 || index === 5
      ? {
          ...entry,
          name: "Friday Full Body AMRAP",
          status: "completed",
          contentKey: "key",
          scores: [{ blockIndex: 0, rounds: 10 - index }],
        }
      : entry,
  );

export const HISTORY_STATES = {
  "history-entry": { open: (app) => app.activate("History", "Tabata") },
  history: { data: { history: FIVE_WEEKS }, open: (app) => app.activate("History") },
  "history-empty": { data: {}, open: (app) => app.activate("History") },
  "history-clear": { open: (app) => app.activate("History", "Clear history") },
};
