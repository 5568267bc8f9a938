import { createFigure, createStill } from "./figure";
import { buildPaths } from "./paths";
import { aimLimb, placeHand, plantFoot } from "./poses";
import { attachLink, attachShapes } from "./props";
import { createLine } from "./shapes";

const STANDING = { arms: aimLimb(0), legs: plantFoot(0) };
const ARMS_FORWARD = { ...STANDING, arms: aimLimb(90) };
const DOWNWARD_LINE = createLine([0, 0], [0, -10]);

/** Returns a side view that raises its arms from [0, 35] to [28, 63] in 100 ms. */
function createDefinition(overrides) {
  return { yawDeg: 0, moveMs: 100, poses: [STANDING, ARMS_FORWARD], ...overrides };
}

function getLinesPath(overrides, elapsedMs) {
  return buildPaths(createFigure(createDefinition(overrides)), elapsedMs).lines.trim();
}

test("draws annotations in the still", () => {
  const still = createStill(createDefinition({ annotations: [DOWNWARD_LINE] }));

  expect(still.paths.lines.trim()).toBe("M0 0L0 10");
});

test("omits annotations from the moving figure", () => {
  expect(getLinesPath({ annotations: [DOWNWARD_LINE] }, 0)).toBe("");
});

test("keeps a fixed prop in position while the figure moves", () => {
  expect(getLinesPath({ props: [DOWNWARD_LINE] }, 100)).toBe("M0 0L0 10");
});

test("moves an attachment with its hand", () => {
  const attachments = [attachShapes("nearArm", [DOWNWARD_LINE])];

  expect(getLinesPath({ attachments }, 100)).toBe("M28 -63L28 -53");
});

test("turns a rotating attachment with the forearm", () => {
  const attachments = [attachShapes("nearArm", [DOWNWARD_LINE], { isRotating: true })];

  expect(getLinesPath({ attachments }, 100)).toBe("M28 -63L38 -63");
});

test("centres an attachment of both arms between the hands", () => {
  const poses = [{ ...STANDING, nearArm: placeHand(10, 50), farArm: placeHand(20, 60) }];
  const attachments = [attachShapes("arms", [DOWNWARD_LINE])];

  expect(getLinesPath({ poses, attachments }, 0)).toBe("M15 -55L15 -45");
});

test("interpolates the position of a free prop", () => {
  const poses = [20, 40].map((x) => ({ ...STANDING, prop: { x, y: 10, angleDeg: 0 } }));
  const attachments = [attachShapes("prop", [DOWNWARD_LINE])];

  expect(getLinesPath({ poses, attachments }, 50)).toBe("M30 -10L30 0");
});

test("draws a link from its fixed origin to the hand", () => {
  expect(getLinesPath({ attachments: [attachLink("nearArm", [50, 20])] }, 100)).toBe(
    "M50 -20L28 -63",
  );
});

test("measures a still by its first pose only", () => {
  expect(createStill(createDefinition()).bounds.right).toBeCloseTo(9.1);
});

test("measures a moving figure by its whole cycle", () => {
  expect(createFigure(createDefinition()).bounds.right).toBeCloseTo(31.1);
});

test("includes dimmedPose in the bounds of the still", () => {
  expect(createStill(createDefinition({ dimmedPose: ARMS_FORWARD })).bounds.right).toBeCloseTo(
    31.1,
  );
});
