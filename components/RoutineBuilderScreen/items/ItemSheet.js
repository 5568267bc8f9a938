import { COLORS } from "../../../constants/colors";
import { useTranslate } from "../../../context/TranslationContext";
import { clearWorkOverride, setRepCount } from "../../../domain/draft/items";
import { findKeyIndex } from "../../../domain/draft/keys";
import { getItemValueProps } from "../../../hooks/RoutineBuilderScreen/getItemValueProps";
import { useItemActions } from "../../../hooks/RoutineBuilderScreen/useItemActions";
import { getItemName } from "../../../i18n/describeWorkout";
import { AppText } from "../../../ui/AppText";
import { SegmentedControl } from "../../../ui/SegmentedControl";
import { ValueSheet } from "../ValueSheet";

const UNITS = ["seconds", "reps"];

/** Edits an item's time or reps on a phone. */
export function ItemSheet({ builder }) {
  const t = useTranslate();
  const { block, dialog } = builder;
  const { changeItem } = useItemActions(builder);
  const item = block.items[findKeyIndex(block.items, dialog.key)];
  const valueProps = {
    focusId: "value",
    label: getItemName(t, item),
    ...getItemValueProps(block, item, changeItem),
  };
  const lastsWholeSlot = block.format === "emom" && !item.repCount;

  function changeUnit(unit) {
    if (unit === valueProps.unit) return;
    changeItem(item.key, unit === "reps" ? (current) => setRepCount(current) : clearWorkOverride);
  }

  return (
    <ValueSheet valueProps={valueProps} isEditable={!lastsWholeSlot} onClose={builder.closeDialog}>
      <SegmentedControl
        focusId="unit"
        options={UNITS}
        value={valueProps.unit}
        getLabel={(unit) => t(`item.units.${unit}`)}
        onChange={changeUnit}
      />
      {lastsWholeSlot && (
        <AppText color={COLORS.textSecondary} align="center">
          {t("item.wholeSlot")}
        </AppText>
      )}
    </ValueSheet>
  );
}
