import { LIMB_NAMES } from "./body";
import { measureBounds } from "./bounds";
import { projectPoint } from "./camera";
import { interpolatePose } from "./interpolation";
import { createPoseShapes } from "./scene";
import { solveSkeleton } from "./skeleton";
import { fitViewport } from "./viewport";
import { FIGURE_IDS, getFigure } from ".";

const FRAME_MS = 1000 / 60;

// In figure units: 0.5 is under 2 px in a 300 px pictogram.
const CONTACT_TOLERANCE = 0.5;
const MAX_JOINT_TRAVEL_PER_FRAME = 6;
const MIN_MEAN_STILL_DISTANCE = 3;

function getDistance(from, to) {
  return Math.hypot(...from.map((value, axis) => to[axis] - value));
}

function samplePoses(figure, startMs = 0, durationMs = figure.cycleMs) {
  return Array.from({ length: Math.ceil(durationMs / FRAME_MS) + 1 }, (_, index) =>
    interpolatePose(figure, startMs + Math.min(index * FRAME_MS, durationMs)),
  );
}

function getJoints(skeleton) {
  return [skeleton.head, ...skeleton.spine, ...LIMB_NAMES.flatMap((name) => skeleton[name])];
}

function getBoneLengths(joints) {
  return joints.slice(1).map((joint, index) => getDistance(joints[index], joint).toFixed(3));
}

function isPlanted(limb, nextLimb) {
  return "x" in limb && ["x", "y", "z"].every((axis) => limb[axis] === nextLimb[axis]);
}

/** Returns how far each planted hand or toe is from its initial position, in every frame. */
function measurePlantedDrifts(figure) {
  const { keyframes } = figure;
  let startMs = 0;
  return keyframes.flatMap(({ pose, durationMs }, index) => {
    const nextPose = keyframes[(index + 1) % keyframes.length].pose;
    const skeletons = samplePoses(figure, startMs, durationMs).map(solveSkeleton);
    startMs += durationMs;
    return LIMB_NAMES.filter((name) => isPlanted(pose[name], nextPose[name])).flatMap((name) =>
      skeletons.map((skeleton) => getDistance(skeleton[name].at(-1), skeletons[0][name].at(-1))),
    );
  });
}

/** Returns the joints of the still in the picture plane, relative to the floor below the pelvis. */
function getStillPoints(figureId) {
  const figure = getFigure(figureId);
  const skeleton = solveSkeleton(interpolatePose(figure, 0));
  const [pelvisX] = projectPoint(skeleton.spine[0], figure.appearance.camera);
  return getJoints(skeleton)
    .map((joint) => projectPoint(joint, figure.appearance.camera))
    .map(([x, y]) => [x - pelvisX, y]);
}

function getMeanDistance(points, otherPoints) {
  const distances = points.map((point, index) => getDistance(point, otherPoints[index]));
  return distances.reduce((sum, distance) => sum + distance) / distances.length;
}

describe.each(FIGURE_IDS)("the figure of %s", (figureId) => {
  const figure = getFigure(figureId);
  const poses = samplePoses(figure);
  const skeletons = poses.map(solveSkeleton);

  test("keeps the length of every bone", () => {
    const lengths = skeletons.map((skeleton) =>
      LIMB_NAMES.flatMap((name) => getBoneLengths(skeleton[name]).map(Number)).join(" "),
    );

    expect([...new Set(lengths)]).toEqual(["14 14 14 14 19 19 6 19 19 6"]);
  });

  test("keeps planted hands and feet in position", () => {
    expect(Math.max(0, ...measurePlantedDrifts(figure))).toBeLessThan(CONTACT_TOLERANCE);
  });

  test("stays above the floor", () => {
    const heights = skeletons.flatMap(getJoints).map(([, y]) => y);

    expect(Math.min(...heights)).toBeGreaterThan(-CONTACT_TOLERANCE);
  });

  test("stays inside its viewBox", () => {
    const [left, top, width, height] = fitViewport(figure.bounds, 100, 100)
      .viewBox.split(" ")
      .map(Number);
    const bounds = measureBounds(
      poses.flatMap((pose) => createPoseShapes(pose, figure.appearance)),
    );
    const clearances = [
      bounds.left - left,
      bounds.top - top,
      left + width - bounds.right,
      top + height - bounds.bottom,
    ];

    expect(Math.min(...clearances)).toBeGreaterThan(0);
  });

  test("moves without a jump between frames", () => {
    const frames = skeletons.map(getJoints);
    const distances = frames
      .slice(1)
      .flatMap((joints, frame) =>
        joints.map((joint, index) => getDistance(joint, frames[frame][index])),
      );

    expect(Math.max(...distances)).toBeGreaterThan(0);
    expect(Math.max(...distances)).toBeLessThan(MAX_JOINT_TRAVEL_PER_FRAME);
  });
});

test("no two stills have a similar pose", () => {
  const stills = FIGURE_IDS.map((id) => ({ id, points: getStillPoints(id) }));

  const similarPairs = stills.flatMap((still, index) =>
    stills
      .slice(index + 1)
      .filter((other) => getMeanDistance(still.points, other.points) < MIN_MEAN_STILL_DISTANCE)
      .map((other) => [still.id, other.id]),
  );

  expect(similarPairs).toEqual([]);
});
