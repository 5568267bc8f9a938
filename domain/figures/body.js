/** Dimensions in figure units. A standing figure is about 85 units tall. */
export const BODY = {
  spineLength: 25,
  neckLength: 11.8,
  armBoneLength: 14,
  legBoneLength: 19,
  footLength: 6,
  shoulderHalfWidth: 4,
  hipHalfWidth: 2,
  headRadius: 6.6,
  fistRadius: 4.8,
  limbWidth: 6.2,
  lineWidth: 2.6,
};

export const LIMB_NAMES = ["nearArm", "farArm", "nearLeg", "farLeg"];
