import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { hasWorkOverride } from "../../../domain/blocks";
import {
  clearSide,
  clearWorkOverride,
  duplicateItem,
  setRepCount,
  splitSides,
} from "../../../domain/draft/items";
import { findKeyIndex } from "../../../domain/draft/keys";
import { useItemActions } from "../../../hooks/RoutineBuilderScreen/useItemActions";
import { getItemName } from "../../../i18n/describeWorkout";
import { Menu } from "../../../ui/Menu";
import { formatDuration } from "../../../utils/formatDuration";
import { listMoveActions } from "../moveActions";

export function ItemMenu({ builder }) {
  const t = useTranslate();
  const { isTV } = useLayout();
  const { block, dialog } = builder;
  const { changeItem, moveItem, removeItem } = useItemActions(builder);
  const index = findKeyIndex(block.items, dialog.key);
  const item = block.items[index];

  const createAction = (focusId, label, icon, getItems) => ({
    focusId,
    label,
    icon,
    onPress: () => changeItem(item.key, getItems),
  });
  const sharedTimeLabel = t("builder.sharedTime", { time: formatDuration(block.values.workSec) });

  const actions = [
    createAction("duplicate", t("common.duplicate"), "copy", duplicateItem),
    item.repCount
      ? createAction("use-time", t("builder.useTime"), "timer-outline", clearWorkOverride)
      : createAction("count-reps", t("builder.countReps"), "calculator", (current) =>
          setRepCount(current),
        ),
    item.side
      ? createAction("both-sides", t("builder.bothSides"), "swap-horizontal", clearSide)
      : createAction("split", t("builder.split"), "swap-horizontal", splitSides),
    hasWorkOverride(block, item) &&
      createAction("shared-time", sharedTimeLabel, "refresh", clearWorkOverride),
    ...(isTV ? [] : listMoveActions(t, block.items, index, moveItem)),
    {
      focusId: "remove",
      label: t("builder.remove"),
      icon: "trash",
      variant: "danger",
      onPress: () => removeItem(index),
    },
  ];
  return (
    <Menu
      icon="barbell"
      title={getItemName(t, item)}
      actions={actions}
      onClose={builder.closeDialog}
    />
  );
}
