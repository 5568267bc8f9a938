import { placeHand, placeToe } from "../poses";

const PUSH_UP = { arms: placeHand(58, 0), legs: placeToe(0, 0, 0) };

export const UPPER_FIGURES = {
  "push-ups": {
    moveMs: 1000,
    poses: [70, 86].map((leanDeg) => ({ ...PUSH_UP, torso: { y: 6, pivotOffset: 38, leanDeg } })),
  },
};
