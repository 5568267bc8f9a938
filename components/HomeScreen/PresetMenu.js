import { useTranslate } from "../../context/TranslationContext";
import { usePreset } from "../../hooks/shared/usePreset";
import { Menu } from "../../ui/Menu";

export function PresetMenu({ presetId, onStart, onEdit, onClose }) {
  const t = useTranslate();
  const { plan, restorePreset, saveAsRoutine } = usePreset(presetId);

  const actions = [
    {
      focusId: "start",
      label: t("common.start"),
      icon: "play",
      variant: "primary",
      onPress: () => onStart(plan),
    },
    { focusId: "edit", label: t("common.edit"), icon: "options", onPress: () => onEdit(presetId) },
    {
      focusId: "save-as-routine",
      label: t("editor.saveAsRoutine"),
      icon: "copy",
      onPress: saveAsRoutine,
    },
    { focusId: "restore", label: t("editor.restore"), icon: "refresh", onPress: restorePreset },
  ];
  return <Menu icon={plan.icon} title={plan.name} actions={actions} onClose={onClose} />;
}
