export const OPACITIES = {
  pressed: 0.65,
  paused: 0.72,
  disabled: 0.4,

  upcoming: 0.62,
};
