import { BODY } from "../body";
import {
  aimLimb,
  alternateSides,
  FRONT_VIEW,
  placeHand,
  placeToe,
  plantFoot,
  plantFootOutward,
  spreadLimb,
  varyPose,
} from "../poses";
import { createChair, createSeat } from "../props";
import { createArcArrow, createArrow, createLine } from "../shapes";

const SEATED_Y = BODY.legBoneLength;
const CHAIR = createChair(-7, 11, SEATED_Y);
const SEATED = { torso: { y: SEATED_Y }, legs: plantFoot(19) };

const FRONT_CHAIR = [
  ...createSeat(-17, 17, SEATED_Y),
  createLine([-12, 14.6], [-12, 36], [12, 36], [12, 14.6]),
];
const FRONT_SEATED = {
  torso: { y: SEATED_Y },
  legs: { ...plantFootOutward(7.5), x: 23, poleZ: 0.3 },
};

const GUARD_ARM = aimLimb(25, 135);
const HAND_ON_THIGH = placeHand(17, 23.5);
const RESTING_LEG = aimLimb(90, 0, { footDeg: 90 });

const TWIST = varyPose(FRONT_SEATED, {
  torso: { twistDeg: 45 },
  nearArm: placeHand(7, 34, -21, [0, -4, 0]),
  farArm: placeHand(-3, 46, 30, [0, -4, 0]),
  holdMs: 250,
});
const HALF_STAND = {
  torso: { x: 6, y: 29, leanDeg: 34, nodDeg: -16 },
  arms: aimLimb(88),
  legs: plantFoot(18),
};

export const SEATED_FIGURES = {
  "sit-to-stand": {
    props: [CHAIR],
    annotations: [createArrow([38, 12], [38, 36])],
    moveMs: 600,
    poses: [
      HALF_STAND,
      { torso: { x: 18 }, arms: aimLimb(10, 25), legs: plantFoot(18), holdMs: 350, moveMs: 750 },
      HALF_STAND,
      {
        torso: { y: SEATED_Y, leanDeg: 3 },
        arms: aimLimb(20, 60),
        legs: plantFoot(18),
        holdMs: 400,
      },
    ],
  },
  "seated-march": {
    props: [CHAIR],
    annotations: [createArrow([38, 14], [38, 34])],
    moveMs: 380,
    poses: alternateSides([
      {
        ...SEATED,
        nearArm: aimLimb(-62, 5),
        farArm: aimLimb(75, 155),
        nearLeg: placeToe(29, 14, 85),
      },
      { ...SEATED, arms: aimLimb(10, 85) },
    ]),
  },
  "seated-leg-lifts": {
    props: [CHAIR],
    annotations: [createArcArrow([20, 19], [22, 22], -58, -18)],
    moveMs: 750,
    poses: alternateSides([
      {
        ...SEATED,
        arms: HAND_ON_THIGH,
        nearLeg: aimLimb(93, 93, { footDeg: 170 }),
        farLeg: RESTING_LEG,
        holdMs: 400,
      },
      { ...SEATED, arms: HAND_ON_THIGH, legs: RESTING_LEG },
    ]),
  },
  "seated-punches": {
    props: [CHAIR],
    hasFists: true,
    moveMs: 260,
    poses: alternateSides([
      varyPose(SEATED, {
        torso: { leanDeg: 8, twistDeg: 45 },
        nearArm: aimLimb(95),
        farArm: aimLimb(5, 110),
        holdMs: 100,
      }),
      { ...SEATED, arms: GUARD_ARM, holdMs: 80 },
    ]),
  },
  "seated-twist": {
    ...FRONT_VIEW,
    props: [FRONT_CHAIR],
    annotations: [createArcArrow([2, 66], [20, 7], 190, -10)],
    moveMs: 700,
    poses: alternateSides([TWIST, { ...FRONT_SEATED, arms: placeHand(18, 38, 4, [0, -2, 5]) }]),
  },
  "seated-side-reach": {
    ...FRONT_VIEW,
    props: [FRONT_CHAIR],
    moveMs: 1100,
    poses: alternateSides([
      varyPose(FRONT_SEATED, {
        torso: { tiltDeg: -10, sideCurlDeg: -20, headTiltDeg: -16 },
        nearArm: spreadLimb(176, 222),
        farArm: spreadLimb(42, 30),
        holdMs: 500,
      }),
      { ...FRONT_SEATED, arms: spreadLimb(32, 24) },
    ]),
  },
};
