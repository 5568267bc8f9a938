import { SPACING } from "../../constants/spacing";
import { clamp } from "../../utils/clamp";
import { fitFontSize } from "../../utils/fitFontSize";

// A row below `minWithFigure` has only its text.
const ROW_HEIGHT = { min: 24, minWithFigure: 36, max: 88 };
const MAX_SPACED_ROW_COUNT = 6;
const MAX_AMOUNT_SIZE = 56;
const MIN_TWO_COLUMN_NAME_SIZE = 14;
/* These are fractions of a row's height. */
const AMOUNT_SIZE_RATIO = 0.8;
const NAME_SIZE_RATIOS = { oneLine: 0.72, twoLines: 0.4 };
// The advance of a digit of Barlow Condensed Bold, as a fraction of the font size.
const DIGIT_WIDTH_RATIO = 0.5;

function fitColumns({ width: boxWidth, height, amounts, names, maxNameSize }, columnCount) {
  const rowCount = Math.ceil(names.length / columnCount);
  const gap = rowCount > MAX_SPACED_ROW_COUNT ? SPACING.xxs : SPACING.xs + SPACING.xxs;
  const width = (boxWidth + gap) / columnCount - gap;
  const availableRowHeight = (height + gap) / rowCount - gap;
  const rowHeight = Math.floor(clamp(availableRowHeight, ROW_HEIGHT.min, ROW_HEIGHT.max));
  const amountSize = Math.min(rowHeight * AMOUNT_SIZE_RATIO, MAX_AMOUNT_SIZE, width / 7);
  const amountWidth =
    amountSize * DIGIT_WIDTH_RATIO * Math.max(...amounts.map(({ length }) => length));
  const hasFigure = columnCount === 1 && rowHeight >= ROW_HEIGHT.minWithFigure;
  const figureWidth = hasFigure ? Math.min(rowHeight, width / 5) : 0;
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

  return {
    columnCount,
    isOverflowing: availableRowHeight < ROW_HEIGHT.min,
    gap,
    rowHeight,
    amountSize,
    amountWidth,
    figureWidth,
    nameSize: Math.min(...nameSizes),
  };
}

/**
 * Returns the sizes of the rows that show `list.amounts` and `list.names` in a box of `list.width`
 * and `list.height`. Rows that overflow one column take two, if their names stay legible.
 */
export function fitItemList(list) {
  const oneColumn = fitColumns(list, 1);
  if (!oneColumn.isOverflowing) return oneColumn;
  const twoColumns = fitColumns(list, 2);
  return twoColumns.nameSize >= MIN_TWO_COLUMN_NAME_SIZE ? twoColumns : oneColumn;
}
