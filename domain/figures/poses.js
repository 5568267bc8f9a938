// The vocabulary of the files in data/. docs/figures.md describes the units and the angles.
import { BODY } from "./body";

export const FRONT_VIEW = { yawDeg: 90, dimmedLimbs: [] };

/** Returns a limb whose bones point at absolute angles: 0 is down, 90 forward, 180 up. */
export function aimLimb(upperDeg, lowerDeg = upperDeg, overrides = {}) {
  const footDeg = lowerDeg + 70;
  const spread = { upperSpreadDeg: 0, lowerSpreadDeg: 0, footSpreadDeg: 0 };
  return { upperDeg, lowerDeg, footDeg, ...spread, ...overrides };
}

/** Returns a limb raised sideways: 0 is down, 90 outward, 180 up, negative across the body. */
export function spreadLimb(upperSpreadDeg, lowerSpreadDeg = upperSpreadDeg, overrides = {}) {
  return aimLimb(0, 0, { upperSpreadDeg, lowerSpreadDeg, footSpreadDeg: 30, ...overrides });
}

/** Returns an arm whose hand is at a position. `pole` deflects the elbow; its z points outward. */
export function placeHand(x, y, z = 6, pole = [0, 0, 0]) {
  return { x, y, z, poleX: pole[0], poleY: pole[1], poleZ: pole[2] };
}

/** Returns a leg whose toe is at a position. `footDeg` is 90 for a flat foot and 0 on tiptoe. */
export function placeToe(x, y, footDeg = 90, { z = 4, footSpreadDeg = 0, pole } = {}) {
  return { ...placeHand(x, y, z, pole), footDeg, footSpreadDeg };
}

/** Returns a leg that stands flat on the floor with its ankle at `ankleX`. */
export function plantFoot(ankleX) {
  return placeToe(ankleX + BODY.footLength, 0);
}

/** Returns a leg for the front view, with its ankle `ankleZ` outward and its foot turned out. */
export function plantFootOutward(ankleZ, y = 0) {
  const footSpreadDeg = 30;
  const toeX = BODY.footLength * Math.cos(Math.PI / 6);
  const toeZ = ankleZ + BODY.footLength * Math.sin(Math.PI / 6);
  return placeToe(toeX, y, 90, { z: toeZ, footSpreadDeg, pole: [0, 0, 1] });
}

/** Returns `pose` with the near and far limbs exchanged and the torso reflected to match. */
export function swapSides(pose) {
  const torso = { ...pose.torso };
  for (const channel of ["z", "tiltDeg", "sideCurlDeg", "twistDeg", "hipTwistDeg", "headTiltDeg"]) {
    torso[channel] = -(torso[channel] ?? 0);
  }
  const { nearArm, farArm, nearLeg, farLeg } = pose;
  return { ...pose, torso, nearArm: farArm, farArm: nearArm, nearLeg: farLeg, farLeg: nearLeg };
}

/** Returns `pose` with `changes` applied; the channels of `changes.torso` are merged. */
export function varyPose(pose, changes) {
  return { ...pose, ...changes, torso: { ...pose.torso, ...changes.torso } };
}

/** Returns the timing and poses of a static hold: `pose`, and `pose` with `inhaleChanges`. */
export function createHold(pose, inhaleChanges) {
  return { moveMs: 2000, poses: [pose, varyPose(pose, inhaleChanges)] };
}

/** Returns a torso in line with straight legs, pivoting at the ankles of PLANK_LEG. */
export function createPlankTorso(leanDeg, overrides = {}) {
  return { y: 5.6, pivotOffset: 2 * BODY.legBoneLength, leanDeg, ...overrides };
}

export const PLANK_LEG = placeToe(2, 0, 20, { z: 3 });

export const ALL_FOURS = {
  torso: { y: BODY.legBoneLength, leanDeg: 70, nodDeg: -5 },
  arms: placeHand(26, 0),
  legs: aimLimb(0, -90, { footDeg: -90 }),
};

export const HAND_ON_HIP = spreadLimb(50, -42);

/** Returns `poses`, followed by the same poses on the other side. */
export function alternateSides(poses) {
  return [...poses, ...poses.map(swapSides)];
}
