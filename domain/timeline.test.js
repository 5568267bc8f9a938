import { LARGEST_ROUTINE } from "../dev/sampleData";
import { createPlan } from "../test/helpers/createPlan";
import { buildPhases } from "./phases";
import { getTotalSecByKind } from "./segments";
import { getTimelineParts } from "./timeline";

const largestPhases = buildPhases(LARGEST_ROUTINE, 10);

test("gives each phase a segment when they fit", () => {
  expect(getTimelineParts(buildPhases(createPlan(), 10), 16)).toHaveLength(16);
});

test("merges the largest routine into no more parts than fit", () => {
  expect(getTimelineParts(largestPhases, 60).length).toBeLessThanOrEqual(60);
});

test("keeps the total of each kind when merging", () => {
  expect(getTotalSecByKind(getTimelineParts(largestPhases, 60))).toEqual(
    getTotalSecByKind(largestPhases),
  );
});
