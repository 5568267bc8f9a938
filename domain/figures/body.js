/** Dimensions in figure units. A standing figure is about 85 units tall. */
export const BODY = {
  spineLength: 25,
  neckLength: 12.5,
  armBoneLength: 14,
  legBoneLength: 19,
  footLength: 6,
  shoulderHalfWidth: 4,
  hipHalfWidth: 2,
  headRadius: 7,
  gloveRadius: 5,
  limbWidth: 7,
  lineWidth: 2.6,
};

export const LIMB_NAMES = ["nearArm", "farArm", "nearLeg", "farLeg"];
