/** The icon of each row, by its name. */
export const SETTING_ICONS = {
  voiceVol: "mic",
  effectsVol: "notifications",
  bgVol: "musical-notes",
  bgTrack: "headset",
  tones: "pulse",
  getReadySec: "hourglass",
  encouragement: "megaphone",
  telemetry: "speedometer",
  deleteRoutines: "trash",
  about: "information-circle",
};
