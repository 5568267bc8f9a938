/** The icon of each row, by its name. */
export const SETTING_ICONS = {
  voiceVol: "mic",
  effectsVol: "notifications",
  bgVol: "musical-notes",
  bgTrack: "headset",
  tones: "pulse",
  getReadySec: "hourglass",
  encouragement: "megaphone",
  keepRunning: "lock-closed",
  vibration: "phone-portrait",
  telemetry: "speedometer",
  deleteRoutines: "trash",
  about: "information-circle",
};
