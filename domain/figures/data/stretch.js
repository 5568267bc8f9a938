import {
  aimLimb,
  createHold,
  FRONT_VIEW,
  HAND_ON_HIP,
  placeHand,
  placeToe,
  plantFoot,
  plantFootOutward,
  spreadLimb,
} from "../poses";
import { createFloor, createWall } from "../props";
import { createArcArrow, createArrow } from "../shapes";

const STANCE = { torso: { y: 37.6 }, legs: plantFootOutward(7.5) };

export const STRETCH_FIGURES = {
  "neck-stretch": {
    ...FRONT_VIEW,
    props: [createArcArrow([1, 66], [23, 22], 105, 25)],
    ...createHold(
      {
        ...STANCE,
        torso: { ...STANCE.torso, headTiltDeg: -36 },
        nearArm: spreadLimb(26),
        farArm: HAND_ON_HIP,
      },
      { torso: { headTiltDeg: -45 }, nearArm: spreadLimb(30) },
    ),
  },
  "shoulder-stretch": {
    ...FRONT_VIEW,
    dimmedLimbs: ["farArm"],
    annotations: [createArrow([14, 44], [30, 44])],
    ...createHold(
      { ...STANCE, nearArm: spreadLimb(-80, -86), farArm: spreadLimb(48, 180) },
      { torso: { twistDeg: 18 }, nearArm: spreadLimb(-83, -89), farArm: spreadLimb(51, 184) },
    ),
  },
  "triceps-stretch": createHold(
    {
      torso: { nodDeg: 36 },
      nearArm: aimLimb(198, 325),
      farArm: aimLimb(150, 245),
      nearLeg: plantFoot(-4),
      farLeg: plantFoot(4),
    },
    { torso: { nodDeg: 39 }, nearArm: aimLimb(203, 333), farArm: aimLimb(156, 250) },
  ),
  "chest-opener": {
    hasFists: true,
    annotations: [createArcArrow([0, 60], [20, 20], -25, 35)],
    ...createHold(
      {
        torso: { x: 2, leanDeg: 12, curlDeg: -26, nodDeg: 4 },
        arms: aimLimb(-52, -56),
        nearLeg: plantFoot(-2),
        farLeg: plantFoot(4),
      },
      { torso: { curlDeg: -31 }, arms: aimLimb(-60, -64) },
    ),
  },
  "side-bend": {
    ...FRONT_VIEW,
    ...createHold(
      {
        torso: { y: 37.6, z: 1, tiltDeg: -12, sideCurlDeg: -24, headTiltDeg: -18 },
        nearArm: spreadLimb(182, 228),
        farArm: spreadLimb(22, -60),
        legs: plantFootOutward(8),
      },
      { torso: { sideCurlDeg: -30 }, nearArm: spreadLimb(188, 235), farArm: spreadLimb(16, -62) },
    ),
  },
  "quad-stretch": createHold(
    {
      torso: { leanDeg: 5 },
      nearArm: placeHand(-13.5, 40, 3),
      farArm: aimLimb(88),
      nearLeg: aimLimb(-14, -152, { footDeg: -140 }),
      farLeg: plantFoot(1),
    },
    { torso: { leanDeg: 3 }, farArm: aimLimb(92), nearLeg: aimLimb(-17, -157, { footDeg: -145 }) },
  ),
  "calf-stretch": {
    props: [createWall(41.5, 78)],
    ...createHold(
      {
        torso: { x: 0, y: 31, leanDeg: 32, nodDeg: -8 },
        arms: placeHand(38.5, 56, 4),
        nearLeg: plantFoot(-22),
        farLeg: plantFoot(14),
      },
      { torso: { x: 1.2, y: 30.1, leanDeg: 34 } },
    ),
  },
  "forward-fold": {
    props: [createFloor(-12, 30)],
    ...createHold(
      {
        torso: { x: -4, y: 37.8, leanDeg: 98, curlDeg: 26, nodDeg: -4 },
        arms: placeHand(16, 1.5),
        legs: plantFoot(0),
      },
      { torso: { leanDeg: 100, curlDeg: 29 }, arms: placeHand(15, 0) },
    ),
  },
  "hip-flexor-stretch": createHold(
    {
      torso: { y: 16.5, leanDeg: -2, curlDeg: -8, nodDeg: 36 },
      nearArm: aimLimb(208, 204),
      farArm: placeHand(18, 24),
      nearLeg: placeToe(-34.5, 0, -90),
      farLeg: plantFoot(20),
    },
    { torso: { curlDeg: -13 }, nearArm: aimLimb(213, 210) },
  ),
  "butterfly-stretch": {
    ...FRONT_VIEW,
    pitchDeg: 44,
    dimmedLimbs: ["nearArm", "farArm"],
    ...createHold(
      {
        torso: { y: 0, leanDeg: -28 },
        arms: placeHand(4, 5, 15, [0, 0, 9]),
        legs: placeToe(24, 0, 90, { z: 1.5, pole: [0, 2, 12] }),
      },
      { torso: { leanDeg: -22 }, legs: placeToe(24, 0, 90, { z: 1.5, pole: [0, 0, 12] }) },
    ),
  },
  cobra: createHold(
    {
      torso: { y: 4, leanDeg: 52, curlDeg: -34, nodDeg: -16 },
      arms: placeHand(27, 0),
      legs: aimLimb(-78, -90, { footDeg: -90 }),
    },
    { torso: { leanDeg: 50, curlDeg: -36, nodDeg: -20 } },
  ),
  "childs-pose": {
    dimmedLimbs: ["nearArm", "farArm", "farLeg"],
    props: [createFloor(-16, 52)],
    ...createHold(
      {
        torso: { y: 13, leanDeg: 68, curlDeg: 48, nodDeg: -6 },
        arms: placeHand(47, 0),
        legs: aimLimb(47, -90, { footDeg: -90 }),
      },
      { torso: { leanDeg: 63, curlDeg: 54 } },
    ),
  },
};
