import { LARGEST_ROUTINE } from "../dev/sampleData";
import { createPlan } from "../test/helpers/createPlan";
import { buildPhases, getTotalSecByKind } from "./phases";
import { getTimelineSegments } from "./timeline";

const largestPhases = buildPhases(LARGEST_ROUTINE, 10);

test("gives each phase a segment when they fit", () => {
  expect(getTimelineSegments(buildPhases(createPlan(), 10), 16)).toHaveLength(16);
});

test("merges 2,049 phases into 17 groups of three rounds after get-ready", () => {
  expect(getTimelineSegments(largestPhases, 60)).toHaveLength(1 + 17 * 3);
});

test("keeps the total of each kind when merging", () => {
  expect(getTotalSecByKind(getTimelineSegments(largestPhases, 60))).toEqual(
    getTotalSecByKind(largestPhases),
  );
});
