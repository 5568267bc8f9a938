export const DEFAULT_SETTINGS = {
  voiceVol: 80,
  effectsVol: 80,
  bgVol: 40,
  bgTrack: "off",
  getReadySec: 10,
  encouragement: true,
  telemetry: false,
};

/** The allowed values of each setting that is not a volume, in display order. */
export const SETTING_OPTIONS = {
  bgTrack: ["off", "gym", "beat"],
  getReadySec: [5, 10],
  encouragement: [false, true],
  telemetry: [false, true],
};
