/** The icon of each row, by the name that is also its `focusId` and its key in the locale. */
export const SETTING_ICONS = {
  voiceVol: "mic",
  effectsVol: "notifications",
  bgVol: "musical-notes",
  bgTrack: "headset",
  getReadySec: "hourglass",
  encouragement: "megaphone",
  telemetry: "speedometer",
  deleteRoutines: "trash",
  about: "information-circle",
};
