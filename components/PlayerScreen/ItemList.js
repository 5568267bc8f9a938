import { memo } from "react";
import { ScrollView, View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { getWorkSec } from "../../domain/blocks";
import { getItemName } from "../../i18n/describeWorkout";
import { AppText, getFontSize } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { formatDuration } from "../../utils/formatDuration";
import { Pictogram } from "../shared/Pictogram";
import { fitItemList } from "./fitItemList";

// A fraction of a row's height.
const FIGURE_HEIGHT_RATIO = 0.78;

function formatAmount(block, item) {
  if (item.repCount) return String(item.repCount);
  return block.format === "emom" ? "" : formatDuration(getWorkSec(block, item));
}

/** All items of `listPhase` at once, as large as the box allows. A phone scrolls a longer list. */
export const ItemList = memo(function ItemList({ width, height, phase, listPhase }) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const { scale } = layout;
  const { block, items } = listPhase;
  const color = PHASE_COLORS[phase.kind].text;
  const amounts = items.map((item) => formatAmount(block, item));
  const names = items.map((item) => getItemName(t, item));
  const maxNameSize = getFontSize("title", layout);
  const sizes = fitItemList({ width, height, amounts, names, maxNameSize });
  const rowStyle = [styles.row, sizes.columnCount === 1 ? styles.fullRow : styles.halfRow];

  const rows = items.map(({ exerciseId }, index) => (
    <Row
      key={index}
      accessible
      testID="list-item"
      style={[rowStyle, { height: sizes.rowHeight * scale }]}
    >
      <AppText
        variant="numeralXl"
        color={color}
        fontSize={sizes.amountSize}
        style={{ minWidth: sizes.amountWidth * scale }}
      >
        {amounts[index]}
      </AppText>
      <AppText variant="exerciseName" color={color} fontSize={sizes.nameSize} style={styles.name}>
        {names[index]}
      </AppText>
      {sizes.figureWidth > 0 && (
        <Pictogram
          figureId={exerciseId}
          width={sizes.figureWidth}
          height={sizes.rowHeight * FIGURE_HEIGHT_RATIO}
          color={color}
        />
      )}
    </Row>
  ));

  const contentStyle = [styles.content, { gap: sizes.gap * scale }];
  if (layout.isTV) return <View style={contentStyle}>{rows}</View>;
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={contentStyle}>
      {rows}
    </ScrollView>
  );
});

const useStyles = createStyles(() => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "center" },
  row: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: COLORS.playerInset,
  },
  fullRow: { width: "100%" },
  // Two of these and their gap share a line, and grow to fill it.
  halfRow: { width: "40%", flexGrow: 1 },
  name: { flex: 1 },
}));
