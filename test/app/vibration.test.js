import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createBlock } from "../../dev/sampleData";
import { renderPhoneApp } from "../helpers/renderPhoneApp";
import { renderApp } from "./renderApp";

// Its phases are get-ready, work, rest, work, rest, recovery, work, rest and work.
const CIRCUIT = createBlock(["squats", "push-ups"], { restSec: 10, rounds: 2, recoverySec: 30 });
const PATTERN_MS = 3000;

let app;

/** Returns the offset of each pulse that follows `action`, from the first of them. */
async function recordPulseOffsets(action) {
  const pulseCount = app.phone.pulses.length;
  await action();
  await app.advance(PATTERN_MS);
  const pulses = app.phone.pulses.slice(pulseCount);
  return pulses.map(({ atMs }) => atMs - pulses[0].atMs);
}

async function startCircuit({ skipCount = 0, settings } = {}) {
  app = await renderPhoneApp({ block: CIRCUIT, settings });
  await app.startRoutine();
  await app.tap(...Array(skipCount).fill("Skip"));
  await app.advance(PATTERN_MS);
}

test("get-ready vibrates twice", async () => {
  app = await renderPhoneApp();

  expect(await recordPulseOffsets(app.startRoutine)).toEqual([0, 550]);
});

test.each([
  ["work", 0, [0, 550, 1100]],
  ["rest", 1, [0]],
  ["recovery", 4, [0, 1200]],
  ["the completion", 8, [0, 550, 1100, 1650, 2550]],
])("%s has its own pattern", async (_, skipCount, expectedOffsets) => {
  await startCircuit({ skipCount });

  expect(await recordPulseOffsets(() => app.tap("Skip"))).toEqual(expectedOffsets);
});

test("a phase change in the background vibrates", async () => {
  await startCircuit({ settings: { keepRunning: true } });
  await app.phone.leaveApp();

  expect(await recordPulseOffsets(() => app.advance(7000))).toEqual([0, 550, 1100]);
});

test("a pause cuts the pattern", async () => {
  await startCircuit();

  expect(await recordPulseOffsets(() => app.tap("Skip", "Pause"))).toEqual([0]);
});

test("a skip while paused does not vibrate", async () => {
  await startCircuit();

  expect(await recordPulseOffsets(() => app.tap("Pause", "Skip"))).toEqual([]);
});

test("nothing vibrates with the setting off", async () => {
  await startCircuit({ skipCount: 9, settings: { vibration: false } });

  expect(app.phone.pulses).toEqual([]);
});

test("turning the setting on plays the work pattern", async () => {
  app = await renderPhoneApp({ settings: { vibration: false } });
  await app.tap("Settings");

  expect(await recordPulseOffsets(() => app.selectOption("Vibration", "On"))).toEqual([
    0, 550, 1100,
  ]);
});

describe("a TV", () => {
  beforeEach(async () => {
    jest.spyOn(Platform, "isTV", "get").mockReturnValue(true);
    app = await renderApp();
  });

  test("does not vibrate", async () => {
    expect(await recordPulseOffsets(() => app.startWorkout("Tabata"))).toEqual([]);
  });

  test("has no Vibration row", async () => {
    await app.select("Settings");

    expect(screen.queryByText("Vibration")).toBeNull();
  });
});
