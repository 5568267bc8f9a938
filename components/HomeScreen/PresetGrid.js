import { View } from "react-native";
import { SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { PRESETS } from "../../domain/presets";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { PresetCard } from "./PresetCard";

// These divide the six presets into full rows.
const COLUMN_COUNTS = [6, 3];
const MIN_COLUMN_COUNT = 2;

export function PresetGrid(cardProps) {
  const styles = useStyles();
  const { width, fontScale, select } = useLayout();
  const minColumnWidth = select(SIZES.presetColumnMinWidth) * fontScale;
  const columnCount =
    COLUMN_COUNTS.find((count) => width / count >= minColumnWidth) ?? MIN_COLUMN_COUNT;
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

const useStyles = createStyles(() => ({
  grid: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
}));
