export const DURATIONS_MS = {
  longPress: 800,
  touchRepeatDelay: 400,
  toast: 2500,
  longToast: 5000,
  phaseColor: 250,
  adjustmentLabel: 1500,
  sheetEntry: 180,
  ignoreAfterDone: 1000,
  screenFade: 150,
};
