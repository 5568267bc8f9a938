import { useTranslation } from "react-i18next";
import { usePreset } from "../../hooks/shared/usePreset";
import { Menu } from "../../ui/Menu";

export function PresetMenu({ presetId, onStart, onEdit, onClose }) {
  const { t } = useTranslation();
  const { plan, restorePreset } = usePreset(presetId);

  const actions = [
    { label: t("common.start"), icon: "play", variant: "primary", onPress: () => onStart(plan) },
    { label: t("common.edit"), icon: "options", onPress: () => onEdit(presetId) },
    { label: t("editor.restore"), icon: "refresh", onPress: restorePreset },
  ];
  return <Menu icon={plan.icon} title={plan.name} actions={actions} onClose={onClose} />;
}
