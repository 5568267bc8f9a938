import { formatDuration } from "../utils/formatDuration";
import { buildPhases, getTotalSec } from "./phases";
import {
  createPresetPlan,
  createPresetState,
  getPreset,
  isPresetModified,
  setPresetExercises,
  stepPresetValue,
} from "./presets";

test.each([
  ["tabata", "4:00"],
  ["hiit3015", "11:55"],
  ["emom10", "10:10"],
  ["boxing", "11:10"],
  ["stretching", "10:05"],
  ["sevenMinute", "8:00"],
])("%s takes %s by default", (presetId, expectedTotal) => {
  const preset = getPreset(presetId);
  const plan = createPresetPlan(preset, createPresetState(preset), presetId);

  expect(formatDuration(getTotalSec(buildPhases(plan, 10)))).toBe(expectedTotal);
});

describe("isPresetModified", () => {
  const preset = getPreset("hiit3015");
  const state = createPresetState(preset);

  test("is true after a step", () => {
    expect(isPresetModified(preset, stepPresetValue(state, "rounds", 1))).toBe(true);
  });

  test("is false after a step and its reverse", () => {
    const steppedBack = stepPresetValue(stepPresetValue(state, "rounds", 1), "rounds", -1);

    expect(isPresetModified(preset, steppedBack)).toBe(false);
  });

  test("is true for the same exercises in another order", () => {
    expect(isPresetModified(preset, setPresetExercises(state, ["push-ups", "squats"]))).toBe(true);
  });
});
