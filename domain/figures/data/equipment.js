import {
  aimLimb,
  createHold,
  FRONT_VIEW,
  placeHand,
  placeToe,
  plantFoot,
  spreadLimb,
} from "../poses";
import { attachShapes, createFloor } from "../props";
import { createArcArrow, createArrow, createBeam, createCircle, createDisc } from "../shapes";

const BAR_HEIGHT = 96;
const BAR = createBeam([-30, BAR_HEIGHT], [30, BAR_HEIGHT]);
const HAND_ON_BAR = placeHand(0, BAR_HEIGHT, 18, [0, -9, 9]);
const HANGING_LEG = spreadLimb(5, 1, { lowerDeg: -40, footDeg: 0 });
const HANG = { torso: { y: 46.8 }, arms: HAND_ON_BAR, legs: HANGING_LEG };

const KETTLEBELL = [
  createCircle("solidLines", [0, -6], 5.2),
  createCircle("filled", [0, -15.5], 7.5),
];

const BOX_TOP = 22;
const BOX = [
  createBeam([26, 0], [26, 16], [48, 16], [48, 0], [26, 0]),
  createBeam([26, 5.3], [48, 5.3], [48, 10.7], [26, 10.7]),
];
const FOOT_ON_BOX = placeToe(41, BOX_TOP);

const BALL_RADIUS = 9.5;

/** Returns a pose of the ball slam. The ball is between the hands unless `ballY` releases it. */
function createSlamPose(torso, [handX, handY], ballY = handY + 2) {
  const prop = { x: handX + 3, y: ballY, angleDeg: 0 };
  return { torso, arms: placeHand(handX, handY), legs: plantFoot(0), prop };
}

export const EQUIPMENT_FIGURES = {
  "pull-ups": {
    ...FRONT_VIEW,
    props: [BAR],
    annotations: [createArrow([-21, 44], [-21, 66]), createArrow([21, 44], [21, 66])],
    moveMs: 1100,
    poses: [
      {
        ...HANG,
        torso: { y: 67 },
        legs: spreadLimb(12, -16, { upperDeg: 15, lowerDeg: -45, footDeg: 0 }),
        holdMs: 250,
      },
      { ...HANG, holdMs: 250 },
    ],
  },
  "dead-hang": {
    ...FRONT_VIEW,
    props: [BAR, createFloor(-18, 18)],
    ...createHold(HANG, {
      torso: { z: 0.5, tiltDeg: -1.2 },
      nearLeg: { ...HANGING_LEG, upperSpreadDeg: 9, lowerSpreadDeg: 6 },
      farLeg: { ...HANGING_LEG, upperSpreadDeg: 1, lowerSpreadDeg: -4 },
    }),
  },
  "kettlebell-swings": {
    yawDeg: 8,
    attachments: [attachShapes("arms", KETTLEBELL, { isRotating: true })],
    annotations: [createArcArrow([0, 62], [40, 40], -68, -24)],
    moveMs: 400,
    poses: [
      { torso: { y: 37.8, leanDeg: -5 }, arms: aimLimb(86), legs: plantFoot(0) },
      {
        torso: { x: -3, y: 36.5, leanDeg: 12 },
        arms: aimLimb(30),
        legs: plantFoot(0),
        moveMs: 330,
      },
      {
        torso: { x: -13, y: 31, leanDeg: 66, nodDeg: -20 },
        arms: aimLimb(-38),
        legs: plantFoot(0),
        moveMs: 330,
      },
      { torso: { x: -3, y: 36.5, leanDeg: 12 }, arms: aimLimb(30), legs: plantFoot(0) },
    ],
  },
  "box-jumps": {
    props: [BOX],
    annotations: [createArcArrow([14, 0], [20, 26], 180, 112)],
    moveMs: 300,
    poses: [
      {
        torso: { x: 14, y: 52, leanDeg: 30, nodDeg: -14 },
        arms: aimLimb(75, 110),
        legs: placeToe(28, 32, 65),
        moveMs: 240,
      },
      {
        torso: { x: 23, y: 45, leanDeg: 36, nodDeg: -18 },
        arms: aimLimb(75, 90),
        legs: FOOT_ON_BOX,
        moveMs: 520,
      },
      {
        torso: { x: 35, y: 60 },
        arms: aimLimb(0, 15),
        legs: FOOT_ON_BOX,
        holdMs: 250,
        moveMs: 650,
        stepHeights: { farLeg: 12 },
      },
      {
        torso: { x: 10, y: 39, leanDeg: 24 },
        arms: aimLimb(30, 70),
        nearLeg: FOOT_ON_BOX,
        farLeg: placeToe(6, 0, 50),
        moveMs: 520,
        stepHeights: { nearLeg: 14 },
      },
      { torso: { y: 37.5 }, arms: aimLimb(5, 20), legs: plantFoot(0), holdMs: 200, moveMs: 450 },
      {
        torso: { x: -12, y: 24, leanDeg: 48, nodDeg: -20 },
        arms: aimLimb(-70, -60),
        legs: plantFoot(0),
        moveMs: 340,
      },
      {
        torso: { x: 5, y: 41, leanDeg: 18 },
        arms: aimLimb(50, 90),
        legs: placeToe(6, 0, 45),
        moveMs: 260,
      },
    ],
  },
  "ball-slams": {
    attachments: [attachShapes("prop", createDisc([0, 0], BALL_RADIUS))],
    annotations: [createArcArrow([14, 46], [26, 38], 48, -60)],
    moveMs: 450,
    poses: [
      { ...createSlamPose({ leanDeg: -6, nodDeg: -14 }, [13, 85]), holdMs: 150, moveMs: 240 },
      { ...createSlamPose({ x: -7, y: 32, leanDeg: 32 }, [30, 50]), moveMs: 180 },
      createSlamPose({ x: -13, y: 24, leanDeg: 58, nodDeg: -15 }, [22, 18], 6.4),
      createSlamPose({ x: -13, y: 18, leanDeg: 62, nodDeg: -15 }, [22, 6]),
      createSlamPose({ x: -4, y: 35, leanDeg: 12 }, [20, 52]),
    ],
  },
};
