import { screen } from "@testing-library/react-native";
import { createRoutine } from "../../dev/sampleData";
import { REFERENCE_WORKOUTS } from "../fixtures/referenceWorkouts";
import { renderApp } from "./renderApp";

let app;

async function startReferenceWorkout(name) {
  app = await renderApp({
    data: { routines: [createRoutine(0, { blocks: REFERENCE_WORKOUTS[name].blocks })] },
  });
  await app.startWorkout("Routine 1");
}

async function startAfterGetReady(name) {
  await startReferenceWorkout(name);
  await app.press("right");
}

test.each(Object.keys(REFERENCE_WORKOUTS))("%s runs to Complete in its total", async (name) => {
  await startReferenceWorkout(name);

  await app.runToComplete();

  expect(
    screen.getByLabelText(`Time ${REFERENCE_WORKOUTS[name].total.replace("~", "")}`),
  ).toBeOnTheScreen();
});

describe("in an item with reps", () => {
  beforeEach(() => startAfterGetReady("Chair routine"));

  test("a second OK within 1 s does not pause the rest", async () => {
    await app.pressOk();
    await app.advance(800);

    await app.pressOkIn();
    await app.pressOkOut();

    expect([app.getText("phase-name"), screen.queryByText("Paused")]).toEqual(["Rest", null]);
  });

  test("Play/Pause pauses", async () => {
    await app.advance(500);

    await app.press("playPause");

    expect(screen.getByText("Paused")).toBeOnTheScreen();
  });

  test("OK resumes a paused workout and finishes nothing", async () => {
    await app.press("pause");

    await app.pressOk();

    expect([app.getText("phase-name"), screen.queryByText("Paused")]).toEqual(["Reps", null]);
  });

  test("the time left is an estimate", () => {
    expect(app.getText("time-left")).toBe("~5:45");
  });

  test("the workout is restored after the app was closed", async () => {
    app = await app.restart();

    await app.pressOk();

    expect(app.getText("phase-name")).toBe("Reps");
  });
});

describe("in an AMRAP", () => {
  beforeEach(async () => {
    await startAfterGetReady("5-10-15");
    await app.skipTime(68_000);
    await app.pressOk();
  });

  test("the key hints include the time adjustment while paused", async () => {
    await app.press("pause");

    expect(screen.getByText("15 s more or less", { hidden: true })).toBeOnTheScreen();
  });

  test("OK counts a round", () => {
    expect(app.getText("round-count")).toBe(1);
  });

  test("the coach calls the next round", async () => {
    await app.advance(1000);

    expect(app.fakeAudio.getPlayedIds("voice").at(-1)).toBe("round-2");
  });

  test("Left undoes the round", async () => {
    await app.press("left");

    expect(app.getText("round-count")).toBe(0);
  });

  test("the score is recorded", async () => {
    await app.skipTime(1_200_000);

    expect(app.services.userData.history.getValue()[0].scores).toEqual([
      { blockIndex: 0, rounds: 1 },
    ]);
  });
});
