import { screen } from "@testing-library/react-native";
import { BackHandler, TVEventControl } from "react-native";
import { createHistory, SAMPLE_ROUTINES } from "../../dev/sampleData";
import { renderApp } from "./renderApp";

/* Back is hardwareBackPress in the android project and the Menu key in the ios project. */

const ROUTINE = "Quick Core Circuit";
const ROUTINE_LABEL = "Quick Core Circuit, 6:00, 3 exercises";

const BLOCK_LABEL = "Circuit, block 1, 3 rounds · 0:30 on, 0:10 off, 5:50";

let app;
let isMenuKeyEnabled;

async function openMenu(name) {
  await app.focus(name);
  await app.pressOk(800);
}

beforeEach(async () => {
  isMenuKeyEnabled = false;
  jest.spyOn(TVEventControl, "enableTVMenuKey").mockImplementation(() => (isMenuKeyEnabled = true));
  jest
    .spyOn(TVEventControl, "disableTVMenuKey")
    .mockImplementation(() => (isMenuKeyEnabled = false));
  jest.spyOn(BackHandler, "exitApp").mockReset();
  app = await renderApp({
    data: { routines: SAMPLE_ROUTINES, history: createHistory(2, Date.now()) },
  });
});

test.each([
  ["the editor", () => app.select("EMOM 10"), "EMOM 10, 10:10"],
  [
    "the editor's picker",
    () => app.select("HIIT 30/15", "Exercises"),
    "Exercises, Squats, Push-ups",
  ],
  ["a preset's menu", () => openMenu("EMOM 10"), "EMOM 10, 10:10"],
  ["a routine's menu", () => openMenu(ROUTINE), ROUTINE_LABEL],
  ["Delete routine?", () => openMenu(ROUTINE).then(() => app.select("Delete")), ROUTINE_LABEL],
  ["an empty picker", () => app.select("New routine"), "New routine"],
  ["a picker with a selection", () => app.select("New routine", "Push-ups"), "Next"],
  ["an unchanged builder", () => app.select(ROUTINE), ROUTINE_LABEL],
  ["a block's later step", () => app.select(ROUTINE, "Circuit", "Rounds"), BLOCK_LABEL],
  [
    "the format chooser",
    () => app.select(ROUTINE, "Circuit", "Format: Circuit"),
    "Format: Circuit",
  ],
  ["move mode", () => app.select(ROUTINE, "Circuit", "Crunches"), "Crunches"],
  [
    "an item's menu",
    () => app.select(ROUTINE, "Circuit").then(() => openMenu("Crunches")),
    "Crunches",
  ],
  ["a block's menu", () => app.select(ROUTINE).then(() => openMenu("Circuit")), BLOCK_LABEL],
  ["Add a block", () => app.select(ROUTINE, "Add a block"), "Add a block"],
  [
    "a changed builder",
    () => app.select(ROUTINE, "Add a block", "Warm-up: timer only"),
    "Keep editing",
  ],
  ["Discard?", () => app.select("New routine", "Push-ups", "Done", "Back"), "Back"],
  ["the Player", () => app.startWorkout("Tabata"), "Keep going"],
  ["End workout?", () => app.startWorkout("Tabata").then(app.pressBack), "Pause"],
  [
    "Resume?",
    () => app.startWorkout("Tabata").then(() => app.emitAppState("change", "inactive")),
    "Resume",
  ],
  ["Complete", () => app.startWorkout("Tabata").then(() => app.skipTime(240_000)), "Tabata, 4:00"],
  ["Workouts", () => app.select("Workouts"), "Workouts"],
  ["History", () => app.select("History"), "History"],
  ["Clear history?", () => app.select("History", "Clear history"), "Clear history"],
  ["Settings", () => app.select("Settings"), "Settings"],
  [
    "Delete all routines?",
    () => app.select("Settings", "Delete all my routines"),
    "Delete all my routines",
  ],
  ["About", () => app.select("Settings", "About"), "About"],
])("Back in %s stays in the app and restores focus", async (_, openState, expectedLabel) => {
  await openState();
  expect(isMenuKeyEnabled).toBe(true);

  await app.pressBack();

  expect(app.getFocusedLabel()).toBe(expectedLabel);
  expect(BackHandler.exitApp).not.toHaveBeenCalled();
});

test("Back on Home leaves the app", async () => {
  await app.select("Settings");
  await app.pressBack();
  expect(isMenuKeyEnabled).toBe(false);

  await app.pressBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
});

test("deleting the routine that is open in the builder returns Home", async () => {
  await app.select(ROUTINE);

  await app.dispatch(() => app.services.userData.deleteAllRoutines());

  expect(screen.getByText("My routines")).toBeOnTheScreen();
});

// Android runs a focus request before the mount batch that would lift such a block.
test("a dialog does not block the screen, to which focus must return", async () => {
  await openMenu("Tabata");

  const blockedGuides = screen.UNSAFE_root.findAll(
    (node) => node.type === "View" && node.props.tvFocusable === false,
  );
  expect(blockedGuides).toHaveLength(0);
});
