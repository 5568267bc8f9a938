import { COLORS } from "../../../constants/colors";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useTranslate } from "../../../context/TranslationContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { getItemValueProps } from "../../../hooks/RoutineBuilderScreen/getItemValueProps";
import { useValueControl } from "../../../hooks/shared/useValueControl";
import { getItemName } from "../../../i18n/describeWorkout";
import { Adjustable } from "../../../ui/Adjustable";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Icon } from "../../../ui/Icon";
import { RowContent } from "../../../ui/RowContent";
import { Stepper } from "../../../ui/Stepper";
import { MOVE_HINTS } from "../moveActions";
import { ItemTitle } from "./ItemTitle";

const HINTS_BY_UNIT = {
  seconds: { ok: "move", leftRight: "ownTime", holdOk: "itemMenu" },
  reps: { ok: "move", leftRight: "reps", holdOk: "itemMenu" },
};

/** A row on a TV: OK picks it up and drops it, Left and Right set its value, held OK opens its menu. */
export function RemoteItemRow({ builder, itemActions, item, index }) {
  const styles = useStyles();
  const t = useTranslate();
  const { block, moveMode } = builder;
  const { movingKey } = moveMode;
  const isMoving = movingKey === item.key;
  const focusId = FOCUS_IDS.getItemRow(index);
  const valueProps = getItemValueProps(block, item, itemActions.changeItem);
  const control = useValueControl({ focusId, label: getItemName(t, item), ...valueProps });

  return (
    <Adjustable
      {...control}
      hints={movingKey ? MOVE_HINTS : HINTS_BY_UNIT[valueProps.unit]}
      aria-selected={isMoving}
      style={[styles.row, isMoving && styles.movingRow]}
      onStep={(direction, isFast) => !movingKey && control.onStep(direction, isFast)}
      onPress={movingKey ? moveMode.drop : () => moveMode.start(item.key, focusId)}
      onLongPress={movingKey ? undefined : () => builder.openDialog("itemMenu", item.key)}
      onFocus={() => movingKey && itemActions.moveItem(movingKey, index)}
    >
      {(isFocused) => (
        <RowContent index={index}>
          <AppText
            variant="bodyBold"
            align="center"
            color={isFocused ? COLORS.text : COLORS.textSecondary}
            style={styles.position}
          >
            {index + 1}
          </AppText>
          <ItemTitle block={block} item={item} isFocused={isFocused} />
          {isMoving ? (
            <>
              <AppText variant="label">{t("builder.moving")}</AppText>
              <Icon name="swap-vertical" />
            </>
          ) : (
            <Stepper isFocused={isFocused} {...control} />
          )}
        </RowContent>
      )}
    </Adjustable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    height: SIZES.itemRowHeight.tv,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    backgroundColor: COLORS.surface,
  },
  movingRow: { marginLeft: SPACING.xl },
  position: { minWidth: SIZES.badge },
}));
