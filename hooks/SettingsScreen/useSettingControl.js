import { useServices } from "../../context/ServicesContext";
import { useSetting } from "../../context/userData";

/** Returns a setting and its setter, which also plays a sample on `sampleChannel`, if given. */
export function useSettingControl(name, sampleChannel) {
  const { userData, audio } = useServices();
  const value = useSetting(name);

  function setValue(nextValue) {
    if (nextValue === userData.getSettings()[name]) return;
    userData.setSetting(name, nextValue);
    if (nextValue === "off") audio.stopSamples();
    else if (sampleChannel) audio.playSample(sampleChannel);
  }

  return [value, setValue];
}
