// Each gait leans further and strides longer than the one before. The figure moves in place.
import { aimLimb, alternateSides, placeToe, plantFoot } from "../poses";
import { createLine } from "../shapes";

/** The two leg poses of a walking step: heel strike, then mid-stance. */
export const WALK_STEP = [
  { torso: { y: 36.2 }, nearLeg: placeToe(17.6, 2.1, 110), farLeg: placeToe(-11.5, 0, 50) },
  { torso: { y: 37.9 }, nearLeg: plantFoot(-1), farLeg: placeToe(1, 2.5, 55) },
];

/** Returns a leg by the angles of its thigh, shin and foot. */
function aimLeg(thighDeg, shinDeg, footDeg = shinDeg + 70) {
  return aimLimb(thighDeg, shinDeg, { footDeg });
}

/** Returns a pose from its pelvis height and lean, then the [near, far] arms and legs. */
function createStride(y, leanDeg, [nearArm, farArm], [nearLeg, farLeg]) {
  return { torso: { y, leanDeg, nodDeg: -leanDeg / 3 }, nearArm, farArm, nearLeg, farLeg };
}

function createSpeedLine(rightX, y, length) {
  return createLine([rightX - length, y], [rightX, y]);
}

export const GAIT_FIGURES = {
  walk: {
    moveMs: 300,
    poses: alternateSides([
      { ...WALK_STEP[0], nearArm: aimLimb(-26, -12), farArm: aimLimb(16, 40) },
      { ...WALK_STEP[1], arms: aimLimb(-3, 12) },
    ]),
  },
  jog: {
    moveMs: 150,
    poses: alternateSides([
      createStride(
        40.5,
        6,
        [aimLimb(-54, 30), aimLimb(18, 118)],
        [aimLeg(38, -8), aimLeg(-14, -62)],
      ),
      createStride(
        37.8,
        6,
        [aimLimb(-32, 52), aimLimb(5, 98)],
        [aimLeg(22, 2, 88), aimLeg(-8, -84)],
      ),
      createStride(
        36.6,
        6,
        [aimLimb(-2, 90), aimLimb(-26, 60)],
        [aimLeg(12, -22, 86), aimLeg(16, -62)],
      ),
    ]),
  },
  run: {
    annotations: [createSpeedLine(-20, 64, 12), createSpeedLine(-24, 54, 14)],
    moveMs: 135,
    poses: alternateSides([
      createStride(41, 15, [aimLimb(-70, 12), aimLimb(42, 135)], [aimLeg(62, 2), aimLeg(-32, -84)]),
      createStride(
        38,
        15,
        [aimLimb(-45, 40), aimLimb(20, 110)],
        [aimLeg(32, 6, 88), aimLeg(-16, -110)],
      ),
      createStride(
        38,
        15,
        [aimLimb(8, 98), aimLimb(-34, 52)],
        [aimLeg(6, -32, 65), aimLeg(30, -78)],
      ),
    ]),
  },
  sprint: {
    annotations: [
      createSpeedLine(-12, 62, 16),
      createSpeedLine(-16, 52, 22),
      createSpeedLine(-14, 42, 16),
    ],
    moveMs: 125,
    poses: alternateSides([
      createStride(
        35,
        40,
        [aimLimb(-105, -40), aimLimb(58, 140)],
        [aimLeg(82, -22), aimLeg(-44, -50, -5)],
      ),
      createStride(
        38.3,
        38,
        [aimLimb(-65, 15), aimLimb(25, 108)],
        [aimLeg(42, -12, 68), aimLeg(-26, -104)],
      ),
      createStride(
        38,
        38,
        [aimLimb(10, 92), aimLimb(-50, 28)],
        [aimLeg(0, -42, 42), aimLeg(32, -88)],
      ),
    ]),
  },
};
