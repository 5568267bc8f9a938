import { FRONT_VIEW, placeToe, plantFootOutward, spreadLimb } from "../poses";
import { attachShapes } from "../props";
import { createRays } from "../symbols";

const BURST = createRays(30, 37, [0, 22, 68, 90, 112, 158, 180]);
const BURST_ABOVE_PELVIS = 25;

function createPose(pelvisY, arms, legs) {
  const prop = { x: 0, y: pelvisY + BURST_ABOVE_PELVIS, angleDeg: 0 };
  return { torso: { y: pelvisY }, arms, legs, prop };
}

const RAISED_ARM = spreadLimb(136, 140);
const PLANTED_LEG = plantFootOutward(10);

export const CELEBRATION_FIGURES = {
  celebrate: {
    ...FRONT_VIEW,
    hasFists: true,
    attachments: [attachShapes("prop", BURST)],
    moveMs: 300,
    poses: [
      createPose(42, RAISED_ARM, placeToe(3, 4, 55, { z: 19, footSpreadDeg: 50, pole: [0, 0, 1] })),
      createPose(31, spreadLimb(105, 160), PLANTED_LEG),
      { ...createPose(37, RAISED_ARM, PLANTED_LEG), holdMs: 900 },
      createPose(30, spreadLimb(70, 170), PLANTED_LEG),
    ],
  },
};
