import { screen } from "@testing-library/react-native";
import { renderPhoneApp } from "../helpers/renderPhoneApp";

const TITLE = "Keep running in the background";
const MINUTE_MS = 60_000;

let app;

async function startRoutine({ keepRunning = true } = {}) {
  app = await renderPhoneApp({ settings: { keepRunning } });
  await app.startRoutine();
}

describe("the foreground service", () => {
  const isServiceRunning = () =>
    app.phone.service.options !== null || app.phone.service.taskIds.size > 0;

  test("does not start with the setting off", async () => {
    await startRoutine({ keepRunning: false });

    expect(app.phone.service.startCount).toBe(0);
  });

  test("starts with the workout, as media playback with a notification", async () => {
    await startRoutine();

    expect(app.phone.service.options).toMatchObject({
      taskTitle: "Workout in progress",
      taskDesc: "Tap to open Roundcall.",
      foregroundServiceType: ["mediaPlayback"],
    });
  });

  test("stops after the completion", async () => {
    await startRoutine();
    await app.phone.leaveApp();

    await app.advance(86_000);

    expect(isServiceRunning()).toBe(false);
  });

  test("stops when the workout is ended", async () => {
    await startRoutine();
    await app.dispatch(app.services.workoutRunner.getWorkout().end);

    expect(isServiceRunning()).toBe(false);
  });

  test("stops after a pause of ten minutes", async () => {
    await startRoutine();
    await app.tap("Pause");
    await app.phone.leaveApp();

    await app.advance(10 * MINUTE_MS);

    expect(isServiceRunning()).toBe(false);
  });

  test("is kept for a Repeat straight after the completion", async () => {
    await startRoutine();
    await app.advance(81_000);

    await app.tap("Repeat");
    await app.advance(10_000);

    expect([isServiceRunning(), app.phone.service.startCount]).toEqual([true, 1]);
  });
});

describe.each(["reject", "silent"])("when the service's start fails (%s)", (failure) => {
  beforeEach(async () => {
    app = await renderPhoneApp({ settings: { keepRunning: true } });
    app.phone.service.failure = failure;
    await app.startRoutine();
    if (failure === "silent") await app.advance(5000);
  });

  test("a toast says so", () => {
    expect(screen.getByText("Can't run in the background this time")).toBeOnTheScreen();
  });

  test("leaving pauses, and Resume? says why", async () => {
    await app.leaveAndReturn(20_000);

    expect(screen.getByText(/couldn't run in the background.* 1:(20|15) to go/)).toBeOnTheScreen();
  });

  test("resuming tries again", async () => {
    await app.leaveAndReturn(1000);
    app.phone.service.failure = null;

    await app.tap("Resume");
    await app.leaveAndReturn(12_000);

    expect(app.getSnapshot()).toMatchObject({ state: "running", phaseIndex: 1 });
  });
});

describe("the notification permission", () => {
  test("is not requested by a workout", async () => {
    await startRoutine();

    expect(app.phone.requestPermission).not.toHaveBeenCalled();
  });

  test("is requested when the setting is turned on", async () => {
    app = await renderPhoneApp();
    await app.tap("Settings");

    await app.selectOption(TITLE, "On");

    expect(app.phone.requestPermission.mock.calls).toEqual([
      ["android.permission.POST_NOTIFICATIONS"],
    ]);
  });

  test("refused in Resume? leaves the workout running in the background", async () => {
    await startRoutine({ keepRunning: false });
    await app.leaveAndReturn(1000);
    let answerPrompt;
    app.phone.requestPermission.mockReturnValue(new Promise((resolve) => (answerPrompt = resolve)));

    await app.tap(TITLE);
    await app.leaveAndReturn(3000);
    await app.dispatch(() => answerPrompt("denied"));
    await app.leaveAndReturn(12_000);

    expect(app.getSnapshot()).toMatchObject({ state: "running", phaseIndex: 1, elapsedSec: 2 });
  });
});
