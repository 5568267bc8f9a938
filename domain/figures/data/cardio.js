import {
  aimLimb,
  alternateSides,
  createPlankTorso,
  FRONT_VIEW,
  placeHand,
  placeToe,
  PLANK_LEG,
  plantFoot,
  plantFootOutward,
  spreadLimb,
  swapSides,
} from "../poses";
import { createFloor } from "../props";
import { createArcArrow, createArrow } from "../shapes";

const JACK_AIRBORNE = {
  torso: { y: 41 },
  arms: spreadLimb(85, 100),
  legs: plantFootOutward(11, 4),
};

const HIGH_KNEE = {
  torso: { y: 42, leanDeg: 2 },
  nearArm: aimLimb(-55, 20),
  farArm: aimLimb(45, 135),
  nearLeg: placeToe(22, 24, 60),
  farLeg: placeToe(2, 0, 45),
};
const RUN_AIRBORNE = {
  torso: { y: 44, leanDeg: 2 },
  arms: aimLimb(-5, 80),
  legs: placeToe(7, 7, 50),
};

const BUTT_KICK = {
  torso: { y: 41.5, leanDeg: 10 },
  nearArm: aimLimb(35, 125),
  farArm: aimLimb(-70, 5),
  nearLeg: aimLimb(-12, -148, { footDeg: -95 }),
  farLeg: aimLimb(8, -6, { footDeg: 52 }),
};

const BUTT_KICK_AIRBORNE = {
  torso: { y: 43.5, leanDeg: 10 },
  arms: aimLimb(-15, 70),
  legs: aimLimb(6, -38, { footDeg: 20 }),
};

const BURPEE_HAND = placeHand(58, 0);
const BURPEE_CROUCH = {
  torso: { x: 29, y: 17, leanDeg: 68, nodDeg: -10 },
  arms: BURPEE_HAND,
  legs: placeToe(46, 0, 65),
};
const BURPEE_KICK = {
  torso: { x: 32, y: 33, leanDeg: 103, nodDeg: -20 },
  arms: BURPEE_HAND,
  legs: placeToe(1, 17, -25),
};
const BURPEE_RISE = {
  torso: { x: 35, y: 33, leanDeg: 22 },
  arms: placeHand(66, 50),
  legs: placeToe(46, 0, 80),
};

const CLIMBER = {
  torso: { x: 34, y: 23, leanDeg: 79 },
  arms: placeHand(60, 0),
  nearLeg: placeToe(29, 2, 5),
  farLeg: PLANK_LEG,
};

const CLIMBER_AIRBORNE = {
  ...CLIMBER,
  torso: { x: 33.5, y: 28, leanDeg: 91, nodDeg: -12 },
  nearLeg: placeToe(13, 6, 10, { z: 3 }),
  farLeg: placeToe(13, 6, 10, { z: 3 }),
};

const SKATER = {
  torso: { x: -6, y: 28, z: -8, leanDeg: 30, tiltDeg: -22 },
  nearArm: spreadLimb(95, 100),
  farArm: spreadLimb(36, 30),
  nearLeg: placeToe(-14, 5, 30, { z: 26, footSpreadDeg: 40 }),
  farLeg: plantFootOutward(12),
};
const SKATER_AIRBORNE = {
  torso: { y: 41, leanDeg: 15 },
  arms: spreadLimb(35, 20),
  legs: plantFootOutward(10, 7),
};

const JUMP_CROUCH = {
  torso: { x: -13, y: 21, leanDeg: 48, nodDeg: -20 },
  nearArm: aimLimb(-88, -82),
  farArm: aimLimb(-102, -96),
  legs: plantFoot(0),
};
const JUMP_TAKEOFF = {
  torso: { x: 0, y: 40, leanDeg: 8 },
  arms: aimLimb(35, 70),
  legs: placeToe(6, 0, 55),
};

function createRopeJump(toeY, ropeHeight) {
  return {
    torso: { y: 37 + toeY },
    arms: spreadLimb(25, 70),
    legs: plantFootOutward(3.5, toeY),
    rope: { height: ropeHeight },
  };
}

const BEAR_STEP = {
  torso: { y: 29, leanDeg: 97, nodDeg: -22 },
  nearArm: placeHand(35, 0),
  farArm: placeHand(22, 0),
  nearLeg: placeToe(-24, 0, 15),
  farLeg: placeToe(-10, 0, 15),
};

export const CARDIO_FIGURES = {
  "jumping-jacks": {
    ...FRONT_VIEW,
    moveMs: 240,
    poses: [
      { torso: { y: 34.5 }, arms: spreadLimb(130, 155), legs: plantFootOutward(17.5) },
      JACK_AIRBORNE,
      { torso: { y: 37.3 }, arms: spreadLimb(14, 10), legs: plantFootOutward(4) },
      JACK_AIRBORNE,
    ],
  },
  "high-knees": {
    moveMs: 180,
    poses: alternateSides([HIGH_KNEE, RUN_AIRBORNE]),
  },
  burpees: {
    dimmedPose: {
      torso: createPlankTorso(70, { x: -42 }),
      arms: placeHand(16, 0),
      legs: { ...PLANK_LEG, x: -40 },
    },
    annotations: [createArcArrow([32, 42], [26, 30], 175, 100)],
    moveMs: 360,
    poses: [
      {
        torso: { x: 44, y: 45, leanDeg: 2, nodDeg: -12 },
        arms: placeHand(63, 89),
        legs: placeToe(37, 6, 10),
      },
      BURPEE_RISE,
      { ...BURPEE_CROUCH, moveMs: 260 },
      { ...BURPEE_KICK, moveMs: 260 },
      {
        torso: { x: 35.5, y: 19.1, leanDeg: 70 },
        arms: BURPEE_HAND,
        legs: PLANK_LEG,
        moveMs: 260,
        holdMs: 300,
      },
      { ...BURPEE_KICK, moveMs: 260 },
      BURPEE_CROUCH,
      BURPEE_RISE,
    ],
  },
  "mountain-climbers": { moveMs: 190, poses: alternateSides([CLIMBER, CLIMBER_AIRBORNE]) },
  "butt-kicks": {
    moveMs: 180,
    poses: alternateSides([BUTT_KICK, BUTT_KICK_AIRBORNE]),
  },
  skaters: {
    ...FRONT_VIEW,
    moveMs: 330,
    poses: [
      { ...SKATER, holdMs: 120 },
      SKATER_AIRBORNE,
      { ...swapSides(SKATER), holdMs: 120 },
      SKATER_AIRBORNE,
    ],
  },
  "jump-squats": {
    props: [createFloor(-16, 24)],
    annotations: [createArrow([27, 26], [27, 62])],
    moveMs: 240,
    poses: [
      { ...JUMP_CROUCH, moveMs: 380, holdMs: 120 },
      JUMP_TAKEOFF,
      { torso: { x: 1, y: 52, leanDeg: 2 }, arms: aimLimb(115, 140), legs: placeToe(3, 8.5, 25) },
      { ...JUMP_TAKEOFF, moveMs: 450 },
    ],
  },
  "jump-rope": {
    ...FRONT_VIEW,
    moveMs: 320,
    poses: [createRopeJump(0, 92), createRopeJump(7, -1.5)],
  },
  "bear-crawl": {
    moveMs: 600,
    poses: [
      { ...BEAR_STEP, stepHeights: { farArm: 5, nearLeg: 4 } },
      { ...swapSides(BEAR_STEP), stepHeights: { nearArm: 5, farLeg: 4 } },
    ],
  },
  "tuck-jumps": {
    props: [createFloor(-16, 22)],
    annotations: [createArrow([-4, 2], [-4, 18]), createArrow([10, 2], [10, 18])],
    moveMs: 280,
    poses: [
      { torso: { x: -6, y: 46, leanDeg: 12 }, arms: aimLimb(65, 95), legs: placeToe(9, 28, 45) },
      JUMP_TAKEOFF,
      {
        torso: { x: -9, y: 28, leanDeg: 28, nodDeg: -10 },
        arms: aimLimb(-45, -20),
        legs: plantFoot(0),
      },
      JUMP_TAKEOFF,
    ],
  },
};
