import { screen } from "@testing-library/react-native";
import { createRoutine } from "../../dev/sampleData";
import { REFERENCE_WORKOUTS } from "../fixtures/referenceWorkouts";
import { renderApp } from "./renderApp";

let app;

async function startWork(name, data) {
  app = await renderApp({ data });
  await app.startWorkout(name);
  await app.press("right");
}

describe("in a timed phase", () => {
  beforeEach(() => startWork("Tabata"));

  test("Up adds 15 s to the countdown and the time left", async () => {
    await app.press("up");

    expect([app.getText("countdown"), app.getText("time-left")]).toEqual(["35", "4:05"]);
  });

  test("Down takes 15 s off while paused", async () => {
    await app.press("pause");

    await app.press("down");

    expect(app.getText("countdown")).toBe("5");
  });

  test("Down leaves the last 3 s, and says how much it took off", async () => {
    await app.press("down");

    await app.press("down");

    expect(screen.getByText("−2 sec")).toBeOnTheScreen();
  });

  test("the confirmation goes by itself", async () => {
    await app.press("up");

    await app.advance(1500);

    expect(screen.queryByText("+15 sec")).toBeNull();
  });

  test("End workout? reaches the volumes", async () => {
    await app.pressBack();
    await app.focus("Background");

    await app.press("right");

    expect(app.services.userData.getSettings().bgVol).toBe(45);
  });
});

test("counts the exercises of a round", async () => {
  await startWork("7-Minute Workout");

  expect(app.getText("exercise-count")).toBe("1/12");
});

test("a stretch says Hold and shows its side", async () => {
  await startWork("Stretching");

  expect([app.getText("phase-name"), app.getText("side")]).toEqual(["Hold", "Left side"]);
});

test("Tabata with exercises takes them in turn and keeps its total", async () => {
  await startWork("Tabata", { presets: { tabata: { exerciseIds: ["squats", "jab"] } } });

  expect([app.getText("following-name"), app.getText("time-left")]).toEqual(["Jab", "3:50"]);
});

test.each([
  [{ emom10: { rounds: 20 } }, "EMOM 20"],
  [{ hiit3015: { workSec: 40, restSec: 20 } }, "HIIT 40/20"],
])("the preset changes %j are recorded as %s", async (presets, expectedName) => {
  await startWork(expectedName, { presets });

  await app.runToComplete();

  expect(app.services.userData.history.getValue()[0].name).toBe(expectedName);
});

describe("on repeating an AMRAP of one round", () => {
  async function finishRounds(roundCount) {
    for (let count = 0; count < roundCount; count += 1) await app.pressOk();
    await app.runToComplete();
  }

  beforeEach(async () => {
    await startWork("Routine 1", {
      routines: [createRoutine(0, { blocks: REFERENCE_WORKOUTS["5-10-15"].blocks })],
    });
    await finishRounds(1);
    await app.select("Repeat");
    await app.press("right");
  });

  test("the Player shows the best to beat", () => {
    expect(app.getText("best")).toBe(1);
  });

  test.each([
    [1, false],
    [2, true],
  ])("%i rounds are a new best: %s", async (roundCount, expected) => {
    await finishRounds(roundCount);

    expect(screen.queryByText("New best") !== null).toBe(expected);
  });
});
