import { LARGEST_ROUTINE } from "../../dev/sampleData";
import { LARGEST_DATA } from "./data";
import { openCardMenu } from "./steps";

export const HOME_STATES = {
  home: {},
  "home-empty": { data: {} },
  "home-full": { data: LARGEST_DATA, open: (app) => app.focus("New routine") },
  "home-preset-menu": { open: (app) => openCardMenu(app, "Tabata") },
  "home-routine-menu": {
    data: LARGEST_DATA,
    open: (app) => openCardMenu(app, LARGEST_ROUTINE.name),
  },
  // A TV has no Rename, and stays in the menu.
  "home-rename": {
    async open(app) {
      await openCardMenu(app, "Quick Core Circuit");
      if (!app.isTV) await app.activate("Rename");
    },
  },
  "home-delete": {
    async open(app) {
      await openCardMenu(app, "Quick Core Circuit");
      await app.activate("Delete");
    },
  },
  "home-damaged-data": { data: { routines: '{"version":1,"data":[{"id' } },
  "home-newer-data": {
    data: { routines: '{"version":3}\n' },
    open: (app) => app.activate("Continue"),
  },
  "home-save-error": {
    async open(app) {
      await app.setStorageFailing(true);
      await openCardMenu(app, "Tabata");
      await app.activate("Restore original");
    },
  },
};
