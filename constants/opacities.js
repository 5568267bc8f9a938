export const OPACITIES = {
  pressed: 0.65,
  paused: 0.72,
  disabled: 0.4,
  track: 0.25,
  upcoming: 0.62,
};
