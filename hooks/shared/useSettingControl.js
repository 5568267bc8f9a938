import { useServices } from "../../context/ServicesContext";
import { useSetting } from "../../context/userData";

const SAMPLE_CHANNELS = {
  voiceVol: "voice",
  effectsVol: "effects",
  bgVol: "background",
  tones: "effects",
  bgTrack: "background",
};

/** Returns a setting and its setter, which also plays a sample or asks for a permission. */
export function useSettingControl(name) {
  const { userData, audio, backgroundExecution, vibration } = useServices();
  const value = useSetting(name);

  function setValue(nextValue) {
    if (nextValue === userData.getSettings()[name]) return;
    userData.setSetting(name, nextValue);
    if (nextValue === "off") audio.stopSamples();
    else if (name in SAMPLE_CHANNELS) audio.playSample(SAMPLE_CHANNELS[name]);
    else if (name === "vibration" && nextValue) vibration.playSample();
    else if (name === "keepRunning" && nextValue) backgroundExecution.requestPermission();
  }

  return [value, setValue];
}
