import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";

/** Returns the description of the setting `name`. Reporting has another in a build that cannot send. */
export function useSettingDescription(name) {
  const { t } = useTranslation();
  const { hasEndpoint } = useServices().reporter;
  return t(`settings.${name}.description`, { context: hasEndpoint ? undefined : "noEndpoint" });
}
