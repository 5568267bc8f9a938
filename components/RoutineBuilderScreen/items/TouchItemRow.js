import { useTranslation } from "react-i18next";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { getItemValueProps } from "../../../hooks/RoutineBuilderScreen/getItemValueProps";
import { formatValue } from "../../../hooks/shared/useValueControl";
import { getItemName } from "../../../i18n/describeWorkout";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Focusable } from "../../../ui/Focusable";
import { MenuButton } from "../../../ui/MenuButton";
import { Row } from "../../../ui/Row";
import { ItemTitle } from "./ItemTitle";

/** A row on a phone: its value opens a sheet, and its dots open the menu. */
export function TouchItemRow({ builder, itemActions, item }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { block } = builder;
  const { value, unit } = getItemValueProps(block, item, itemActions.changeItem);
  const name = getItemName(t, item);
  const valueText = formatValue(t, value, unit);

  return (
    <Row gap={0} testID="item-row" style={styles.row}>
      <ItemTitle block={block} item={item} />
      <Focusable
        focusId={`${item.key}:value`}
        label={`${name}, ${valueText}`}
        radius={RADII.md}
        style={styles.value}
        onPress={() => builder.openDialog("itemValue", item.key)}
      >
        {() => <AppText variant="numeralSm">{valueText}</AppText>}
      </Focusable>
      <MenuButton
        focusId={`${item.key}:menu`}
        name={name}
        onPress={() => builder.openDialog("itemMenu", item.key)}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: SIZES.itemRowHeight.phone,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  value: {
    width: SIZES.stepperValueWidth.md,
    height: SIZES.touchTarget,
    marginLeft: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.control,
  },
}));
