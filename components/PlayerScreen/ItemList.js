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
import { clamp } from "../../utils/clamp";
import { fitFontSize } from "../../utils/fitFontSize";
import { formatDuration } from "../../utils/formatDuration";
import { Pictogram } from "../shared/Pictogram";

// A row below `minWithFigure` has only its text.
const ROW_HEIGHT = { min: 24, minWithFigure: 36, max: 88 };
const MAX_SPACED_ITEM_COUNT = 6;
const MAX_AMOUNT_SIZE = 56;
/* These are fractions of a row's height. */
const AMOUNT_SIZE_RATIO = 0.8;
const NAME_SIZE_RATIOS = { oneLine: 0.72, twoLines: 0.4 };
const FIGURE_HEIGHT_RATIO = 0.78;
// The advance of a digit of Barlow Condensed Bold, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.5;

function formatAmount(block, item) {
  if (item.repCount) return String(item.repCount);
  return block.format === "emom" ? "" : formatDuration(getWorkSec(block, item));
}

/** Returns the sizes of the rows that show `amounts` and `names` in a box of `width` and `height`. */
function fitRows({ width, height, amounts, names }, maxNameSize) {
  const gap = names.length > MAX_SPACED_ITEM_COUNT ? SPACING.xxs : SPACING.xs + SPACING.xxs;
  const rowHeight = Math.floor(
    clamp((height + gap) / names.length - gap, ROW_HEIGHT.min, ROW_HEIGHT.max),
  );
  const amountSize = Math.min(rowHeight * AMOUNT_SIZE_RATIO, MAX_AMOUNT_SIZE, width / 7);
  const amountWidth =
    amountSize * DIGIT_WIDTH_RATIO * Math.max(...amounts.map(({ length }) => length));
  const figureWidth = rowHeight < ROW_HEIGHT.minWithFigure ? 0 : Math.min(rowHeight, width / 5);
  const nameWidth = width - amountWidth - figureWidth - 2 * SPACING.lg - 2 * SPACING.md;
  const fitName = (name, ratio, lineCount) =>
    fitFontSize(name, {
      width: nameWidth,
      maxSize: Math.min(maxNameSize, rowHeight * ratio),
      lineCount,
    });
  const nameSizes = names.map((name) =>
    Math.max(
      fitName(name, NAME_SIZE_RATIOS.oneLine, 1),
      fitName(name, NAME_SIZE_RATIOS.twoLines, 2),
    ),
  );
  return { gap, rowHeight, amountSize, amountWidth, figureWidth, nameSize: Math.min(...nameSizes) };
}

/** All items of `listPhase` at once, as large as the box allows. A small phone scrolls them. */
export const ItemList = memo(function ItemList({ width, height, phase, listPhase }) {
  const styles = useStyles();
  const t = useTranslate();
  const layout = useLayout();
  const { scale } = layout;
  const { block, items } = listPhase;
  const color = PHASE_COLORS[phase.kind].text;
  const amounts = items.map((item) => formatAmount(block, item));
  const names = items.map((item) => getItemName(t, item));
  const sizes = fitRows({ width, height, amounts, names }, getFontSize("title", layout));

  const rows = items.map(({ exerciseId }, index) => (
    <Row
      key={index}
      accessible
      testID="list-item"
      style={[styles.row, { height: sizes.rowHeight * scale }]}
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
  content: { flexGrow: 1, justifyContent: "center" },
  row: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: COLORS.playerInset,
  },
  name: { flex: 1 },
}));
