import {
  aimLimb,
  FRONT_VIEW,
  placeToe,
  plantFoot,
  plantFootOutward,
  spreadLimb,
  swapSides,
  varyPose,
} from "../poses";
import { attachShapes } from "../props";
import { createArcArrow, createBeam, createDoubleArrow, createLine } from "../shapes";

const GUARD = {
  torso: { y: 34.5, leanDeg: 8 },
  nearArm: aimLimb(55, 145),
  farArm: aimLimb(15, 125),
  nearLeg: plantFoot(11),
  farLeg: placeToe(-14, 0, 50),
};
const RESTING_GUARD = { ...GUARD, holdMs: 400 };

const JAB = varyPose(GUARD, { torso: { x: 2, twistDeg: 50 }, nearArm: aimLimb(95) });
const CROSS = varyPose(GUARD, {
  torso: { x: 7, y: 32, leanDeg: 26, twistDeg: -60, nodDeg: -12 },
  nearArm: aimLimb(-25, 100),
  farArm: aimLimb(92),
  farLeg: placeToe(-14, 0, 15),
});

const FRONT_GUARD_ARM = spreadLimb(30, 170);
const FRONT_GUARD = { torso: { y: 34.5 }, arms: FRONT_GUARD_ARM, legs: plantFootOutward(13) };

const HOOK_GUARD = varyPose(GUARD, {
  nearArm: aimLimb(15, 135),
  farArm: aimLimb(45, 140),
  holdMs: 150,
  moveMs: 220,
});
const HOOK_WINDUP = varyPose(GUARD, {
  torso: { x: -2, y: 33, leanDeg: 2, twistDeg: 25 },
  nearArm: HOOK_GUARD.nearArm,
  farArm: aimLimb(85, 95, { upperSpreadDeg: 72, lowerSpreadDeg: -22 }),
  moveMs: 150,
});
const HOOK = varyPose(HOOK_WINDUP, {
  torso: { x: 2, leanDeg: 10, twistDeg: -35 },
  farArm: aimLimb(100, 88, { upperSpreadDeg: 38, lowerSpreadDeg: -54 }),
  holdMs: 150,
  moveMs: 300,
});

/** Returns `pose` with the other arm punching, in the same stance. */
function swapArms(pose) {
  return { ...swapSides(pose), nearLeg: pose.nearLeg, farLeg: pose.farLeg };
}

const SLIP = varyPose(FRONT_GUARD, {
  torso: { y: 33, z: 1, tiltDeg: -18, sideCurlDeg: -14 },
  nearArm: spreadLimb(62, 188),
  farArm: spreadLimb(8, 138),
  holdMs: 120,
});

const UPPERCUT = varyPose(GUARD, {
  torso: { x: 1, y: 35.5, leanDeg: -4, twistDeg: 30 },
  nearArm: aimLimb(92, 165),
  moveMs: 300,
});
const UPPERCUT_DIP = varyPose(GUARD, {
  torso: { y: 30, leanDeg: 18 },
  nearArm: aimLimb(-10, 85),
  moveMs: 200,
});

const DUCK = varyPose(GUARD, {
  torso: { x: -5, y: 24, leanDeg: 45, nodDeg: -14 },
  nearArm: aimLimb(35, 125),
  farArm: aimLimb(-5, 100),
});

const KICK_CHAMBER = {
  ...GUARD,
  torso: { x: -10, y: 37, leanDeg: -4 },
  nearLeg: placeToe(15, 22, 75),
  farLeg: plantFoot(-12),
};

// The bag hangs from [0, 0].
const HEAVY_BAG = [
  createLine([0, 0], [0, -7.5]),
  ...[-5.5, -2, 2, 5.5].map((x) => createBeam([x, -12], [x, -52])),
  createBeam([-5.5, -12], [5.5, -12]),
  createBeam([-5.5, -52], [5.5, -52]),
];

function swingBag(pose, angleDeg, moveMs) {
  return { ...pose, prop: { x: 44.5, y: 88, angleDeg }, moveMs };
}

const BODY_JAB = varyPose(GUARD, {
  torso: { x: 3, y: 27, leanDeg: 20, twistDeg: 50, nodDeg: -10 },
  nearArm: aimLimb(97),
  farArm: aimLimb(-50, 70),
  nearLeg: plantFoot(17),
  farLeg: placeToe(-21, 0, 40),
});
const WIDE_STANCE = { nearLeg: BODY_JAB.nearLeg, farLeg: BODY_JAB.farLeg };

export const BOXING_FIGURES = {
  "boxer-bounce": {
    hasFists: true,
    annotations: [createDoubleArrow([-24, 18], [-24, 42])],
    moveMs: 230,
    poses: [
      varyPose(GUARD, {
        torso: { y: 41 },
        nearLeg: placeToe(14, 3, 50),
        farLeg: placeToe(-10, 3, 35),
      }),
      varyPose(GUARD, { nearLeg: placeToe(14, 0, 70), farLeg: placeToe(-10, 0, 55) }),
    ],
  },
  jab: { hasFists: true, moveMs: 200, poses: [{ ...JAB, holdMs: 80 }, RESTING_GUARD] },
  cross: {
    hasFists: true,
    dimmedLimbs: ["nearArm", "nearLeg"],
    moveMs: 260,
    poses: [{ ...CROSS, holdMs: 100 }, RESTING_GUARD],
  },
  hooks: {
    yawDeg: 18,
    pitchDeg: 28,
    hasFists: true,
    dimmedLimbs: ["nearArm", "farLeg"],
    annotations: [createArcArrow([24, 54], [17, 16], 85, -80)],
    poses: [HOOK, HOOK_GUARD, HOOK_WINDUP],
  },
  uppercuts: {
    hasFists: true,
    annotations: [createArcArrow([14, 66], [19, 24], -60, 25)],
    poses: [UPPERCUT, swapArms(UPPERCUT_DIP), swapArms(UPPERCUT), UPPERCUT_DIP],
  },
  slips: {
    ...FRONT_VIEW,
    annotations: [createDoubleArrow([-14, 82], [18, 82])],
    hasFists: true,
    moveMs: 280,
    poses: [SLIP, FRONT_GUARD, swapSides(SLIP), FRONT_GUARD],
  },
  "bob-and-weave": {
    hasFists: true,
    annotations: [createArcArrow([12, 80], [18, 13], 190, 350)],
    moveMs: 420,
    poses: [
      DUCK,
      varyPose(GUARD, { torso: { x: 5, y: 33, leanDeg: 20 } }),
      DUCK,
      varyPose(GUARD, { torso: { x: -5, y: 33, leanDeg: -4 } }),
    ],
  },
  "front-kicks": {
    hasFists: true,
    moveMs: 220,
    poses: [
      varyPose(KICK_CHAMBER, {
        torso: { x: -8, leanDeg: -18, nodDeg: 14 },
        nearLeg: placeToe(31, 50, 165),
        holdMs: 100,
      }),
      { ...KICK_CHAMBER, moveMs: 320 },
      { ...GUARD, farLeg: plantFoot(-12), moveMs: 320, holdMs: 350 },
      KICK_CHAMBER,
    ],
  },
  "heavy-bag": {
    hasFists: true,
    attachments: [attachShapes("prop", HEAVY_BAG, { isRotating: true })],
    poses: [
      swingBag(
        varyPose(JAB, { torso: { x: -1, y: 33, leanDeg: 14 }, nearArm: aimLimb(90) }),
        3,
        200,
      ),
      swingBag(GUARD, 5, 220),
      swingBag(varyPose(CROSS, { torso: { x: 1, leanDeg: 18 } }), 5, 300),
      swingBag(GUARD, 12, 450),
      swingBag(varyPose(GUARD, { torso: { y: 32.5 } }), -2, 220),
    ],
  },
  "shadow-boxing": {
    hasFists: true,
    annotations: [createLine([22, 62], [34, 63.5]), createLine([22, 43], [32, 44])],
    moveMs: 200,
    poses: [
      BODY_JAB,
      varyPose(GUARD, { torso: { y: 31 } }),
      varyPose(CROSS, { torso: { x: 3, y: 30 }, moveMs: 260 }),
      varyPose(UPPERCUT_DIP, { torso: { y: 28 } }),
      varyPose(UPPERCUT, { torso: { x: -1, y: 33 } }),
      varyPose(GUARD, { torso: { y: 31 }, moveMs: 380 }),
      varyPose(DUCK, { torso: { y: 27 }, moveMs: 380 }),
      varyPose(GUARD, { torso: { x: -3, y: 32.5 }, moveMs: 260 }),
      varyPose(GUARD, { torso: { y: 29.5 }, moveMs: 260 }),
      varyPose(GUARD, { torso: { x: -2, y: 32.5 } }),
    ].map((pose) => ({ ...pose, ...WIDE_STANCE })),
  },
};
