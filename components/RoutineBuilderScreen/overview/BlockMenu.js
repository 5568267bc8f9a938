import { FORMAT_ICONS } from "../../../constants/formatIcons";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { getFormat } from "../../../domain/blocks";
import { findKeyIndex } from "../../../domain/draft/keys";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { getBlockTitle } from "../../../i18n/describeWorkout";
import { Menu } from "../../../ui/Menu";
import { listMoveActions } from "../moveActions";

export function BlockMenu({ builder, blockActions }) {
  const t = useTranslate();
  const { isTV } = useLayout();
  const { blocks } = builder.draft;
  const index = findKeyIndex(blocks, builder.dialog.key);
  const block = blocks[index];

  const moveModeAction = blocks.length > 1 && {
    focusId: "move",
    label: t("builder.move"),
    icon: "swap-vertical",
    onPress: () => builder.moveMode.start(block.key, FOCUS_IDS.getBlockRow(index)),
  };
  const actions = [
    {
      focusId: "duplicate",
      label: t("common.duplicate"),
      icon: "copy",
      onPress: () => blockActions.duplicateBlock(index),
    },
    ...(isTV ? [moveModeAction] : listMoveActions(t, blocks, index, blockActions.moveBlock)),
    {
      focusId: "remove",
      label: t("builder.remove"),
      icon: "trash",
      variant: "danger",
      onPress: () => blockActions.removeBlock(index),
    },
  ];
  return (
    <Menu
      icon={FORMAT_ICONS[getFormat(block)]}
      title={getBlockTitle(t, block)}
      actions={actions}
      onClose={builder.closeDialog}
    />
  );
}
