import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";

/** Returns the description of the setting `name`. Reporting has another in a build that cannot send. */
export function useSettingDescription(name) {
  const t = useTranslate();
  const { hasEndpoint } = useServices().reporter;
  return t(`settings.${name}.description`, { context: hasEndpoint ? undefined : "noEndpoint" });
}
