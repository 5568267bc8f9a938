import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { PRESETS } from "../../domain/presets";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { PresetCard } from "./PresetCard";

const MAX_PHONE_COLUMN_COUNT = 3;

export function PresetGrid(cardProps) {
  const styles = useStyles();
  const { isTV, getColumnCount, select } = useLayout();
  const columnCount = isTV
    ? PRESETS.length
    : Math.min(MAX_PHONE_COLUMN_COUNT, getColumnCount(select(SIZES.presetColumnMinWidth)));
  const rows = Array.from({ length: PRESETS.length / columnCount }, (_, rowIndex) =>
    PRESETS.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

  return (
    <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={styles.grid}>
      {rows.map((presets, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {presets.map(({ id }) => (
            <PresetCard key={id} presetId={id} {...cardProps} />
          ))}
        </View>
      ))}
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => {
  const gap = layout.select({ tv: SPACING.md, phone: SPACING.sm });
  const flexGrow = layout.isPhoneLandscape ? 1 : 0;
  return { grid: { flexGrow, gap }, row: { flexGrow, flexDirection: "row", gap } };
});
