import { View } from "react-native";
import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useTranslate } from "../../../context/TranslationContext";
import { getItemValueProps } from "../../../hooks/RoutineBuilderScreen/getItemValueProps";
import { formatValue } from "../../../hooks/shared/useValueControl";
import { getItemName } from "../../../i18n/describeWorkout";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";
import { Focusable } from "../../../ui/Focusable";
import { MenuButton } from "../../../ui/MenuButton";
import { DragHandle } from "../../../ui/ReorderList";
import { Row } from "../../../ui/Row";
import { getMoveHandlers } from "../moveActions";
import { ItemTitle } from "./ItemTitle";

/** A row on a phone: its handle drags, its value opens a sheet, and its dots open the menu. */
export function TouchItemRow({ builder, itemActions, item, index }) {
  const styles = useStyles();
  const t = useTranslate();
  const { block } = builder;
  const { value, unit } = getItemValueProps(block, item, itemActions.changeItem);
  const name = getItemName(t, item);
  const valueText = formatValue(t, value, unit);

  return (
    <Row gap={0} testID="item-row" style={styles.row}>
      <DragHandle />
      <Row gap={0} style={styles.content}>
        <View style={styles.title}>
          <ItemTitle block={block} item={item} />
        </View>
        <Focusable
          focusId={`${item.key}:value`}
          label={`${name}, ${valueText}`}
          accessibilityHandlers={getMoveHandlers(t, block.items, index, itemActions.moveItem)}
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
    </Row>
  );
}

const useStyles = createStyles((layout) => ({
  // With large text, the value and the menu go under the name.
  content: { flex: 1, flexWrap: "wrap", justifyContent: "flex-end" },
  title: {
    flexDirection: "row",
    ...(layout.hasLargeText && layout.isPortrait ? { width: "100%" } : { flex: 1 }),
  },
  row: {
    minHeight: layout.select(SIZES.itemRowHeight),
    marginBottom: SPACING.sm,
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
