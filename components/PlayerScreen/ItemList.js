import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { COLORS, PHASE_COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { getWorkSec } from "../../domain/blocks";
import { getItemName } from "../../i18n/describeWorkout";
import { AppText, getFontSize } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Row } from "../../ui/Row";
import { fitFontSize } from "../../utils/fitFontSize";
import { formatDuration } from "../../utils/formatDuration";
import { Pictogram } from "../shared/Pictogram";

const GAP = SPACING.xs + SPACING.xxs;
const ROW_HEIGHT = { min: 38, max: 88 };
/* These are fractions of a row's height. */
const COUNT_SIZE_RATIO = 0.66;
const NAME_SIZE_RATIO = 0.4;
const FIGURE_RATIO = { width: 1.05, height: 0.76 };
// The advance of a digit of Barlow Condensed Bold, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.5;

function formatAmount(block, item) {
  if (item.repCount) return String(item.repCount);
  return block.format === "emom" ? "" : formatDuration(getWorkSec(block, item));
}

/** Returns the sizes of the rows that show `amounts` and `names` in a box of `width` and `height`. */
function fitRows({ width, height, amounts, names }, layout) {
  const getRowHeight = (columnCount) =>
    (height + GAP) / Math.ceil(names.length / columnCount) - GAP;
  const columnCount = names.length > 3 && getRowHeight(1) < ROW_HEIGHT.min ? 2 : 1;
  const rowHeight = Math.floor(
    Math.min(ROW_HEIGHT.max, Math.max(ROW_HEIGHT.min, getRowHeight(columnCount))),
  );
  const rowWidth = Math.floor((width + GAP) / columnCount - GAP);
  const hasFigures = columnCount === 1;
  const amountSize = Math.min(rowHeight * COUNT_SIZE_RATIO, rowWidth / 7);
  const amountWidth =
    amountSize * DIGIT_WIDTH_RATIO * Math.max(...amounts.map(({ length }) => length));
  const figureWidth = hasFigures ? Math.min(rowHeight * FIGURE_RATIO.width, rowWidth / 5) : 0;
  const nameWidth =
    rowWidth - amountWidth - figureWidth - 4 * SPACING.sm - (hasFigures ? SPACING.lg : 0);
  const maxSize = getFontSize("title", layout);
  // A name takes the larger of its sizes on one line and on two.
  const getNameSize = (name) =>
    Math.max(
      fitFontSize(name, {
        width: nameWidth,
        maxSize: Math.min(maxSize, rowHeight * COUNT_SIZE_RATIO * 0.85),
      }),
      fitFontSize(name, {
        width: nameWidth,
        maxSize: Math.min(maxSize, rowHeight * NAME_SIZE_RATIO),
        lineCount: 2,
      }),
    );
  return {
    rowWidth,
    rowHeight,
    amountSize,
    amountWidth,
    figureWidth,
    nameSize: Math.min(...names.map(getNameSize)),
  };
}

/** All items of `listPhase` at once, as large as the box allows. A small phone scrolls them. */
export const ItemList = memo(function ItemList({ width, height, phase, listPhase }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const layout = useLayout();
  const { scale } = layout;
  const { block, items } = listPhase;
  const color = PHASE_COLORS[phase.kind].text;
  const amounts = items.map((item) => formatAmount(block, item));
  const names = items.map((item) => getItemName(t, item));
  const sizes = fitRows({ width, height, amounts, names }, layout);
  const isTwoColumns = sizes.figureWidth === 0;

  // The items run down the first column and then down the second.
  const rowCount = isTwoColumns ? Math.ceil(items.length / 2) : items.length;
  const indexes = [...items.keys()];
  const columns = isTwoColumns ? [indexes.slice(0, rowCount), indexes.slice(rowCount)] : [indexes];

  const renderRow = (index) => (
    <Row
      key={index}
      accessible
      testID="list-item"
      gap={SPACING.sm}
      style={[
        styles.row,
        !isTwoColumns && styles.wideRow,
        { width: sizes.rowWidth * scale, height: sizes.rowHeight * scale },
      ]}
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
      {!isTwoColumns && (
        <Pictogram
          figureId={items[index].exerciseId}
          width={sizes.figureWidth}
          height={sizes.rowHeight * FIGURE_RATIO.height}
          color={color}
        />
      )}
    </Row>
  );

  const Frame = layout.isTV ? View : ScrollView;
  return (
    <Frame
      style={styles.frame}
      {...(!layout.isTV && { contentContainerStyle: styles.scrollContent })}
    >
      <View style={styles.columns}>
        {columns.map((columnIndexes, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {columnIndexes.map(renderRow)}
          </View>
        ))}
      </View>
    </Frame>
  );
});

const useStyles = createStyles((layout) => ({
  frame: { flex: 1, ...(layout.isTV && { justifyContent: "center" }) },
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  columns: { flexDirection: "row", gap: GAP },
  column: { gap: GAP },
  row: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: COLORS.playerInset,
  },
  wideRow: { paddingHorizontal: SPACING.lg },
  name: { flex: 1 },
}));
