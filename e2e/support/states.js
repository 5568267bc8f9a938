import {
  createHistory,
  createRoutines,
  LARGEST_ROUTINE,
  SAMPLE_ROUTINES,
} from "../../dev/sampleData";
import { START_TIME_MS } from "./AppDriver";

/* Each state is { data, open(app) }, and is reached in the same way on a TV and on a phone. */

const SAMPLE_DATA = {
  routines: SAMPLE_ROUTINES,
  history: createHistory(12, START_TIME_MS),
  presets: { tabata: { current: { rounds: 10 } } },
};
const LARGEST_DATA = { routines: [LARGEST_ROUTINE, ...createRoutines(100).slice(1)] };

async function activate(app, ...names) {
  for (const name of names) {
    await app.getControl(name).first().focus();
    await (app.isTV ? app.press("ok") : app.getControl(name).first().tap());
  }
}

async function openMenu(app, name) {
  if (!app.isTV) return app.tap(`More options for ${name}`);
  await app.getControl(name).focus();
  await app.openMenu();
}

async function startWorkout(app, name, skipCount = 0, elapsedSec = 0) {
  await openMenu(app, name);
  await activate(app, "Start");
  await app.waitForWorkoutStart();
  for (let count = 0; count < skipCount; count += 1) {
    await (app.isTV ? app.press("right") : app.tap("Skip"));
  }
  await app.page.clock.fastForward(elapsedSec * 1000);
}

async function pickExercises(app) {
  await activate(app, "New routine", "Push-ups", "Wide push-ups", "Triceps dips");
}

function defineState(open, data = SAMPLE_DATA) {
  return { open, data };
}

const openNothing = async () => {};

export const STATES = {
  home: defineState(openNothing),
  "home-empty": defineState(openNothing, {}),
  "home-full": defineState((app) => app.getControl("New routine").focus(), LARGEST_DATA),
  "home-preset-menu": defineState((app) => openMenu(app, "Tabata")),
  "home-routine-menu": defineState((app) => openMenu(app, LARGEST_ROUTINE.name), LARGEST_DATA),
  "home-delete": defineState(async (app) => {
    await openMenu(app, "Quick Core Circuit");
    await activate(app, "Delete");
  }),
  "home-damaged-data": defineState(openNothing, { routines: '{"version":1,"data":[{"id' }),
  "home-save-error": defineState(async (app) => {
    await app.setStorageFailing(true);
    await openMenu(app, "Tabata");
    await activate(app, "Restore original");
  }),
  editor: defineState(async (app) => {
    await activate(app, "Tabata");
    if (app.isTV) await app.pressTimes("down", 3);
  }),
  "editor-hiit": defineState((app) => activate(app, "HIIT 30/15")),
  "editor-emom": defineState((app) => activate(app, "EMOM 10")),
  "editor-longest": defineState((app) => activate(app, "7-Minute Workout"), {
    presets: { sevenMinute: { current: { ...LARGEST_ROUTINE.values, setsPerRound: 12 } } },
  }),
  picker: defineState(pickExercises),
  "picker-stretch": defineState((app) => activate(app, "New routine", "Stretch")),
  "builder-empty": defineState((app) => activate(app, "New routine", "Done")),
  "builder-exercises": defineState(async (app) => {
    await pickExercises(app);
    await activate(app, "Done");
  }),
  "builder-work": defineState(async (app) => {
    await pickExercises(app);
    await activate(app, "Done", "Next");
  }),
  "builder-name": defineState((app) => activate(app, "Quick Core Circuit", "Name")),
  "builder-longest-name": defineState(
    (app) => activate(app, LARGEST_ROUTINE.name, "Name"),
    LARGEST_DATA,
  ),
  "builder-largest": defineState(async (app) => {
    await activate(app, LARGEST_ROUTINE.name);
    await (app.isTV
      ? app.press("left", "down", "down", "ok")
      : app.tap("Decrease Push-up and rotation"));
  }, LARGEST_DATA),
  "builder-discard": defineState(async (app) => {
    await pickExercises(app);
    await activate(app, "Done");
    await app.press("back");
  }),
  "player-get-ready": defineState((app) => startWorkout(app, "7-Minute Workout", 0, 2)),
  "player-work": defineState((app) => startWorkout(app, "HIIT 30/15", 9, 11)),
  "player-rest": defineState((app) => startWorkout(app, "7-Minute Workout", 20, 1)),
  "player-recovery": defineState((app) => startWorkout(app, "Boxing rounds", 2, 11)),
  "player-boxing": defineState((app) => startWorkout(app, "Boxing rounds", 1, 11)),
  "player-switch-sides": defineState((app) => startWorkout(app, "Stretching", 11, 24)),
  "player-largest": defineState((app) => startWorkout(app, LARGEST_ROUTINE.name, 1), LARGEST_DATA),
  "player-paused": defineState(async (app) => {
    await startWorkout(app, "EMOM 10", 2, 11);
    await activate(app, "Pause");
  }),
  "player-end": defineState(async (app) => {
    await startWorkout(app, "HIIT 30/15", 9, 11);
    await app.press("back");
  }),
  "player-resume": defineState(async (app) => {
    await startWorkout(app, "Tabata");
    await app.setAppVisible(false);
    await app.setAppVisible(true);
  }),
  complete: defineState((app) => startWorkout(app, "HIIT 30/15", 1, 720)),
  history: defineState((app) => activate(app, "History")),
  "history-empty": defineState((app) => activate(app, "History"), {}),
  "history-clear": defineState((app) => activate(app, "History", "Clear history")),
  settings: defineState((app) => activate(app, "Settings")),
  "settings-delete": defineState((app) => activate(app, "Settings", "Delete all my routines")),
  about: defineState((app) => activate(app, "Settings", "About")),
  error: defineState(async (app) => {
    // An exercise id that parsing would have dropped makes the routine's card throw.
    const routine = { ...SAMPLE_ROUTINES[0], exerciseIds: ["unknown"] };
    await app.page.evaluate(
      (value) => window.roundcallServices.userData.routines.update(() => [value]),
      routine,
    );
  }),
};

const SETTLE_MS = 400;

export async function openState(app, stateName) {
  const { data, open } = STATES[stateName];
  await app.open({ data, hasFakeClock: true });
  await open(app);
  await app.page.waitForTimeout(SETTLE_MS);
}
