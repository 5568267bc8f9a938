export const DURATIONS_MS = {
  longPress: 800,
  touchRepeatDelay: 400,
  toast: 2500,
  longToast: 5000,
  phaseColor: 250,
  screenFade: 150,
};
