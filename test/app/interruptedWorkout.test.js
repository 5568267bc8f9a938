import { screen } from "@testing-library/react-native";
import { renderApp } from "./renderApp";

const HOUR_MS = 3_600_000;

let app;

const getHistory = () => app.services.userData.history.getValue();

beforeEach(async () => {
  app = await renderApp();
  await app.startWorkout("Boxing rounds");
});

describe("after 10 minutes, leaving and closing the app", () => {
  beforeEach(async () => {
    await app.skipTime(600_000);
    await app.emitAppState("change", "background");
  });

  test("opens on Resume? with Resume focused", async () => {
    app = await app.restart();

    expect(app.getFocusedLabel()).toBe("Resume");
  });

  test("resumes at the same second", async () => {
    app = await app.restart();

    await app.pressOk();

    expect([app.getText("round-count"), app.getText("countdown")]).toEqual(["3/3", "1:10"]);
  });

  test("records the whole workout once it is finished", async () => {
    app = await app.restart();

    await app.pressOk();
    await app.skipTime(71_000);

    expect(getHistory()).toMatchObject([
      { status: "completed", elapsedSec: 670, doneRoundCount: 3 },
    ]);
  });

  test("opens on Home if the workout was recorded before its checkpoint could be removed", async () => {
    const checkpoints = app.services.userData.checkpoints.getValue();
    await app.dispatch(() => app.services.workoutRunner.getWorkout().end());
    const history = getHistory();
    screen.unmount();

    app = await renderApp({ data: { checkpoints, history } });

    expect(app.getFocusedLabel()).toBe("Tabata, 4:00");
  });

  test("records it as ended early when it is declined", async () => {
    app = await app.restart();

    await app.select("End workout");

    expect(getHistory()).toMatchObject([{ status: "ended", elapsedSec: 600, doneRoundCount: 2 }]);
  });

  test("does not ask again after it was declined", async () => {
    app = await app.restart();
    await app.select("End workout");

    app = await app.restart();

    expect(screen.queryByText("Resume?")).toBeNull();
  });

  test("records it as ended early, at the time of leaving, after 12 hours", async () => {
    const leftAtMs = Date.now();

    app = await app.restart(12 * HOUR_MS + 1000);

    expect(getHistory()).toMatchObject([{ status: "ended", elapsedSec: 600 }]);
    expect(Date.parse(getHistory()[0].endedAt)).toBeLessThanOrEqual(leftAtMs);
  });

  test("ends it after 12 hours also when the app stayed in memory", async () => {
    jest.setSystemTime(Date.now() + 13 * HOUR_MS);

    await app.emitAppState("change", "active");

    expect(getHistory()).toMatchObject([{ status: "ended" }]);
  });
});

test("disconnecting headphones pauses and asks to resume", async () => {
  await app.dispatch(app.fakeAudio.disconnectHeadphones);
  await app.advance(5000);

  expect(screen.getByText("You are in round 1 of 3, with 11:10 to go.")).toBeOnTheScreen();
});

test("after a crash, resumes at the start of the phase", async () => {
  await app.advance(30_000);

  app = await app.restart();
  await app.pressOk();

  expect(app.getText("countdown")).toBe("3:00");
});

test("saves the position at phase changes and not every second", async () => {
  const saveCheckpoint = jest.spyOn(app.services.userData, "saveCheckpoint");

  await app.advance(200_000);

  expect(saveCheckpoint).toHaveBeenCalledTimes(2);
});

test("stays paused when End workout? is dismissed over a paused workout", async () => {
  await app.press("pause");

  await app.pressBack();
  await app.pressBack();

  expect(screen.getByText("Paused")).toBeOnTheScreen();
});

test("runs on when End workout? is dismissed over a running workout", async () => {
  await app.pressBack();
  await app.pressBack();

  expect(screen.queryByText("Paused")).toBeNull();
});
