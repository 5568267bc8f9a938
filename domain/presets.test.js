import { formatDuration } from "../utils/formatDuration";
import { buildPhases, getTotalSec } from "./phases";
import {
  changePreset,
  convertPresetBlock,
  createPresetPlan,
  getPreset,
  isPresetModified,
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
  const plan = createPresetPlan(preset, undefined, () => presetId);

  expect(formatDuration(getTotalSec(buildPhases(plan, 10)))).toBe(expectedTotal);
});

test.each([
  ["tabata", {}],
  ["hiit3015", {}],
  ["emom10", { rounds: 20 }],
  ["boxing", {}],
  ["stretching", {}],
  ["stretching", { rounds: 17, recoverySec: 15 }],
  ["sevenMinute", {}],
])("%s with the changes %j plays the same phases as a routine", (presetId, changes) => {
  const describePhases = (plan) =>
    buildPhases(plan, 10).map(({ kind, durationSec, items }) => [
      kind,
      durationSec,
      items.map((item) => item.exerciseId ?? "work"),
    ]);
  const plan = createPresetPlan(getPreset(presetId), changes, () => presetId);

  const blocks = convertPresetBlock(plan.blocks[0]);

  expect(describePhases({ blocks })).toEqual(describePhases(plan));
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
