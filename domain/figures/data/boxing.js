import { aimLimb, FRONT_VIEW, placeToe, plantFoot, plantFootOutward, spreadLimb, swapSides, varyPose } from "../poses";
import { createArcArrow, createArrow } from "../shapes";

const GUARD = {
  torso: { y: 34.5, leanDeg: 8 },
  nearArm: aimLimb(55, 145),
  farArm: aimLimb(15, 125),
  nearLeg: plantFoot(11),
  farLeg: placeToe(-11, 0, 55),
};
const RESTING_GUARD = { ...GUARD, holdMs: 400 };

const FRONT_GUARD_ARM = spreadLimb(32, 160);
const FRONT_GUARD = { torso: { y: 34.5 }, arms: FRONT_GUARD_ARM, legs: plantFootOutward(13) };

const HOOK = varyPose(FRONT_GUARD, {
  torso: { z: 2, tiltDeg: 8, headTiltDeg: 4 },
  farArm: spreadLimb(82, 165),
});
const SLIP = varyPose(FRONT_GUARD, {
  torso: { y: 33, z: 1, tiltDeg: -18, sideCurlDeg: -14 },
  nearArm: spreadLimb(68, 190),
  farArm: spreadLimb(8, 125),
  holdMs: 120,
});

const UPPERCUT = varyPose(GUARD, { torso: { x: 2, y: 35.5, leanDeg: -4, twistDeg: 30 }, nearArm: aimLimb(92, 165), moveMs: 300 });
const UPPERCUT_DIP = varyPose(GUARD, { torso: { y: 30, leanDeg: 18 }, nearArm: aimLimb(-10, 85), moveMs: 200 });

const KICK_CHAMBER = { ...GUARD, torso: { x: -10, y: 37, leanDeg: -4 }, nearLeg: placeToe(9, 24, 70), farLeg: plantFoot(-12) };

export const BOXING_FIGURES = {
  "boxer-bounce": {
    hasGloves: true,
    arrows: [createArrow([-24, 30], [-24, 42]), createArrow([-24, 30], [-24, 18])],
    moveMs: 230,
    poses: [
      varyPose(GUARD, { torso: { y: 41 }, nearLeg: placeToe(14, 3, 50), farLeg: placeToe(-10, 3, 35) }),
      varyPose(GUARD, { nearLeg: placeToe(14, 0, 70), farLeg: placeToe(-10, 0, 55) }),
    ],
  },
  jab: {
    hasGloves: true,
    moveMs: 200,
    poses: [varyPose(GUARD, { torso: { x: 2, twistDeg: 50 }, nearArm: aimLimb(95), holdMs: 80 }), RESTING_GUARD],
  },
  cross: {
    hasGloves: true,
    dimmedLimbs: ["nearArm", "nearLeg"],
    moveMs: 260,
    poses: [
      varyPose(GUARD, { torso: { x: 6, y: 31, leanDeg: 26, twistDeg: -60, nodDeg: -12 }, nearArm: aimLimb(-25, 100), farArm: aimLimb(92), farLeg: placeToe(-11, 0, 10), holdMs: 100 }),
      RESTING_GUARD,
    ],
  },
  hooks: {
    ...FRONT_VIEW,
    hasGloves: true,
    arrows: [createArcArrow([8, 70], [23, 18], -10, 100)],
    moveMs: 280,
    poses: [HOOK, FRONT_GUARD, swapSides(HOOK), FRONT_GUARD],
  },
  uppercuts: {
    hasGloves: true,
    arrows: [createArcArrow([14, 66], [19, 24], -60, 25)],
    poses: [UPPERCUT, { ...UPPERCUT_DIP, nearArm: GUARD.nearArm, farArm: UPPERCUT_DIP.nearArm }, { ...UPPERCUT, nearArm: GUARD.nearArm, farArm: UPPERCUT.nearArm }, UPPERCUT_DIP],
  },
  slips: { ...FRONT_VIEW, arrows: [createArrow([-4, 82], [16, 82]), createArrow([-4, 82], [-16, 82])], hasGloves: true, moveMs: 280, poses: [SLIP, FRONT_GUARD, swapSides(SLIP), FRONT_GUARD] },
  "bob-and-weave": {
    hasGloves: true,
    arrows: [createArcArrow([12, 80], [18, 13], 190, 350)],
    moveMs: 420,
    poses: [
      varyPose(GUARD, { torso: { x: -5, y: 21, leanDeg: 38, nodDeg: -10 }, nearArm: aimLimb(40, 125), farArm: aimLimb(10, 110) }),
      varyPose(GUARD, { torso: { x: 5, y: 33, leanDeg: 20 } }),
      varyPose(GUARD, { torso: { x: -5, y: 21, leanDeg: 38, nodDeg: -10 }, nearArm: aimLimb(40, 125), farArm: aimLimb(10, 110) }),
      varyPose(GUARD, { torso: { x: -5, y: 33, leanDeg: -4 } }),
    ],
  },
  "front-kicks": {
    hasGloves: true,
    moveMs: 220,
    poses: [
      varyPose(KICK_CHAMBER, { torso: { x: -8, leanDeg: -18, nodDeg: 14 }, nearLeg: placeToe(31, 50, 165), holdMs: 100 }),
      { ...KICK_CHAMBER, moveMs: 320 },
      { ...GUARD, farLeg: plantFoot(-12), moveMs: 320, holdMs: 350 },
      KICK_CHAMBER,
    ],
  },
};
