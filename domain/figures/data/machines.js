// The camera is at yaw 0, so that the hands and feet meet the machine's flat outline.
import { placeHand, placeToe } from "../poses";
import { attachLink, attachShapes } from "../props";
import { createBeam, createCircle, createDisc, createLine, getEllipsePoint } from "../shapes";

const FLYWHEEL_CENTER = [56, 14];
const ROWER = [
  createBeam([-12, 0], [-10, 5], [46, 5]),
  createDisc(FLYWHEEL_CENTER, 12),
  createBeam([48, 0], [64, 0]),
];
const ROWER_SEAT = [createBeam([-3, -6], [3, -6])];

function createRowerPose(x, leanDeg, handX, handY) {
  return {
    torso: { x, y: 16, leanDeg, nodDeg: -leanDeg / 2 },
    arms: placeHand(handX, handY, 5, [0, 0, 0.5]),
    legs: placeToe(39, 16, 145),
    prop: { x, y: 16, angleDeg: 0 },
  };
}

const CRANK_CENTER = [10, 11];
const CRANK_RADII = [7, 7];
const REAR_HUB = [-13, 13];
const FRONT_HUB = [42, 13];
const BIKE = [
  createCircle("lines", REAR_HUB, 15),
  createCircle("lines", FRONT_HUB, 15),
  createLine([1, 39], CRANK_CENTER, REAR_HUB, [3, 33], [35.5, 35], CRANK_CENTER),
  createLine(FRONT_HUB, [33, 44], [40, 45]),
  createLine([-4, 39], [5, 39]),
];

function placeFootOnPedal(crankDeg) {
  const [x, y] = getEllipsePoint(CRANK_CENTER, CRANK_RADII, crankDeg);
  return placeToe(x + 2, y, 72);
}

function createBikePose(crankDeg) {
  return {
    torso: { y: 43, leanDeg: 48, curlDeg: 8, nodDeg: -24 },
    arms: placeHand(40, 45, 4),
    nearLeg: placeFootOnPedal(crankDeg),
    farLeg: placeFootOnPedal(crankDeg + 180),
  };
}

export const MACHINE_FIGURES = {
  rower: {
    yawDeg: 0,
    props: ROWER,
    attachments: [attachShapes("prop", ROWER_SEAT), attachLink("nearArm", [54, 27])],
    moveMs: 450,
    poses: [
      createRowerPose(4, -8, 27, 34),
      { ...createRowerPose(-2, -26, -3, 31), moveMs: 550 },
      { ...createRowerPose(-1.5, 16, 31, 32), moveMs: 850 },
      createRowerPose(16, 22, 51, 31),
    ],
  },
  bike: {
    yawDeg: 0,
    props: BIKE,
    moveMs: 110,
    poses: [45, 0, -45, -90, -135, -180, -225, -270].map(createBikePose),
  },
};
