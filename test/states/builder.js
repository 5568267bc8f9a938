import { LARGEST_ROUTINE, MIXED_ROUTINE } from "../../dev/sampleData";
import { LARGEST_DATA, MIXED_DATA } from "./data";
import { openCardMenu, selectExercises } from "./steps";

const CIRCUIT = "Circuit, block 2";

async function openExerciseList(app) {
  await selectExercises(app);
  await app.activate("Done");
}

async function openFormatChooser(app) {
  await openExerciseList(app);
  await app.activate(app.isTV ? "Format: Circuit" : "Circuit");
}

function defineMixedState(open) {
  return {
    data: MIXED_DATA,
    async open(app) {
      await app.activate(MIXED_ROUTINE.name);
      await open?.(app);
    },
  };
}

export const BUILDER_STATES = {
  "builder-empty": { open: (app) => app.activate("New routine", "Done") },
  "builder-exercises": { open: openExerciseList },
  "builder-format": { open: openFormatChooser },
  "builder-work": defineMixedState((app) => app.activate(CIRCUIT, "Work")),
  "builder-one-or-all": {
    async open(app) {
      await openFormatChooser(app);
      await app.activate("EMOM", "Next", "Next", "Next");
    },
  },
  "builder-name": {
    async open(app) {
      await openExerciseList(app);
      await app.activate("Next", "Next", "Next", "Next", "Next");
      await (app.isTV ? app.press("down") : app.activate("Quick"));
    },
  },
  "builder-longest-name": {
    data: LARGEST_DATA,
    open: (app) => app.activate(LARGEST_ROUTINE.name, "Name"),
  },
  "builder-discard": {
    async open(app) {
      await openExerciseList(app);
      await app.press("back");
    },
  },
  "builder-items": defineMixedState((app) => app.activate(CIRCUIT)),
  "builder-item-menu": defineMixedState(async (app) => {
    await app.activate(CIRCUIT);
    await openCardMenu(app, "Side plank, left");
  }),
  // The same press opens the value sheet on a phone, and move mode on a TV.
  "builder-item-pressed": defineMixedState((app) => app.activate(CIRCUIT, "Push-ups")),
  "builder-largest": {
    data: LARGEST_DATA,
    open: (app) => app.activate(LARGEST_ROUTINE.name, "Circuit, block 1"),
  },
  overview: defineMixedState((app) => app.focus(CIRCUIT)),
  "overview-changed": defineMixedState(async (app) => {
    await openCardMenu(app, app.isTV ? CIRCUIT : "Block 2");
    await app.activate("Remove");
  }),
  "overview-add-block": defineMixedState((app) => app.activate("Add a block")),
  "overview-block-menu": defineMixedState((app) =>
    openCardMenu(app, app.isTV ? CIRCUIT : "Block 2"),
  ),
  "overview-recovery": defineMixedState((app) => app.activate("Recovery after block 1")),
  "overview-one-block": {
    data: { routines: [{ ...LARGEST_ROUTINE, blocks: LARGEST_ROUTINE.blocks.slice(0, 1) }] },
    open: (app) => app.activate(LARGEST_ROUTINE.name),
  },
  "overview-largest": { data: LARGEST_DATA, open: (app) => app.activate(LARGEST_ROUTINE.name) },
};
