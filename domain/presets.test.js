import { formatDuration } from "../utils/formatDuration";
import { buildPhases, getTotalSec } from "./phases";
import { changePreset, createPresetPlan, getPreset, isPresetModified } from "./presets";

test.each([
  ["tabata", "4:00"],
  ["hiit3015", "11:55"],
  ["emom10", "10:10"],
  ["boxing", "11:10"],
  ["stretching", "10:05"],
  ["sevenMinute", "8:00"],
])("%s takes %s by default", (presetId, expectedTotal) => {
  const preset = getPreset(presetId);
  const plan = createPresetPlan(preset, undefined, presetId);

  expect(formatDuration(getTotalSec(buildPhases(plan, 10)))).toBe(expectedTotal);
});

describe("isPresetModified", () => {
  const preset = getPreset("hiit3015");

  test.each([
    [{ rounds: 9 }, true],
    [{ rounds: 8 }, false],
    [{ exerciseIds: ["push-ups", "squats"] }, true],
  ])("with the changes %j is %s", (changes, expected) => {
    expect(isPresetModified(preset, changes)).toBe(expected);
  });
});

test("stores nothing after a change and its reverse", () => {
  const records = changePreset([], "tabata", { rounds: 9 }, "");

  expect(changePreset(records, "tabata", { rounds: 8 }, "")).toEqual([]);
});
