import { mapValues } from "../utils/mapValues";
import { findRecord } from "./records";

export const DEFAULT_SETTINGS = {
  voiceVol: 80,
  effectsVol: 80,
  bgVol: 40,
  bgTrack: "off",
  tones: "classic",
  getReadySec: 10,
  encouragement: true,
  keepRunning: false,
  vibration: true,
  telemetry: false,
};

export const VOLUME_NAMES = ["voiceVol", "effectsVol", "bgVol"];

/** The allowed values of each setting that is not a volume, in display order. */
export const SETTING_OPTIONS = {
  bgTrack: ["off", "gym", "beat"],
  tones: ["classic", "bell", "beeps"],
  getReadySec: [5, 10],
  encouragement: [false, true],
  keepRunning: [false, true],
  vibration: [false, true],
  telemetry: [false, true],
};

/** Returns the setting `name`. `records` holds an { id, value } for each that the user has set. */
export function getSetting(records, name) {
  return findRecord(records, name)?.value ?? DEFAULT_SETTINGS[name];
}

export function resolveSettings(records) {
  return mapValues(DEFAULT_SETTINGS, (_, name) => getSetting(records, name));
}
