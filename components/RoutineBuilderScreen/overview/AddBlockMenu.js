import { useTranslate } from "../../../context/TranslationContext";
import { BLOCK_TEMPLATES } from "../../../domain/draft/blocks";
import { Menu } from "../../../ui/Menu";

const TEMPLATE_ICONS = {
  guidedWarmUp: "sunny",
  plainWarmUp: "timer-outline",
  guidedCoolDown: "leaf",
  plainCoolDown: "timer-outline",
};

export function AddBlockMenu({ builder, blockActions }) {
  const t = useTranslate();

  const actions = [
    {
      focusId: "exercises",
      label: t("fields.exercises"),
      icon: "barbell",
      variant: "primary",
      onPress: blockActions.addExerciseBlock,
    },
    ...Object.keys(BLOCK_TEMPLATES).map((templateId) => ({
      focusId: templateId,
      label: t(`builder.templates.${templateId}`),
      icon: TEMPLATE_ICONS[templateId],
      onPress: () => blockActions.addTemplateBlock(templateId),
    })),
  ];
  return (
    <Menu
      icon="add"
      title={t("builder.addBlock")}
      actions={actions}
      onClose={builder.closeDialog}
    />
  );
}
