import * as fc from "fast-check";
import { blocksArbitrary } from "../test/helpers/arbitraries";
import { buildPhases } from "./phases";
import { createPresetPlan, PRESETS } from "./presets";
import { sumSegments } from "./segments";
import { sumBlocks } from "./totals";

test("the total of any routine's blocks is that of its phases", () => {
  const property = fc.property(blocksArbitrary, (blocks) => {
    expect(sumBlocks(blocks, 10)).toEqual(sumSegments(buildPhases({ blocks }, 10)));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each(PRESETS)("the total of the preset $id is that of its phases", (preset) => {
  const plan = createPresetPlan(preset, undefined, () => preset.id);

  expect(sumBlocks(plan.blocks, 10)).toEqual(sumSegments(buildPhases(plan, 10)));
});
