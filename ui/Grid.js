import { useCallback } from "react";
import { View } from "react-native";
import { FOCUS_OUTLINE } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { useLayout } from "../context/LayoutContext";
import { createStyles } from "./createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "./FocusGroup";
import { RecyclingList } from "./RecyclingList";

const CELL_PADDING = { tv: FOCUS_OUTLINE.width + FOCUS_OUTLINE.offset, phone: SPACING.xs };

/**
 * A scrolling grid of `items`, drawn by the stable function `renderCell(item)`. tvOS never moves
 * focus diagonally, so the last cell is a focus guide as wide as the rest of its row.
 */
export function Grid({ items, columnCount, renderCell, style, ...listProps }) {
  const styles = useStyles();
  const lastItem = useLayout().isTV ? items.at(-1) : null;
  const lastSpan = columnCount - ((items.length - 1) % columnCount);

  const renderItem = useCallback(
    ({ item }) => {
      if (item !== lastItem) return <View style={styles.cell}>{renderCell(item)}</View>;
      return (
        <FocusGroup autoFocus style={styles.fill}>
          <View style={[styles.cell, { width: `${100 / lastSpan}%` }]}>{renderCell(item)}</View>
        </FocusGroup>
      );
    },
    [lastItem, lastSpan, renderCell, styles],
  );

  return (
    <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={[styles.grid, style]}>
      <RecyclingList
        key={columnCount}
        data={items}
        numColumns={columnCount}
        renderItem={renderItem}
        getItemType={(item) => (item === lastItem ? "last" : "cell")}
        overrideItemLayout={(itemLayout, item) => {
          itemLayout.span = item === lastItem ? lastSpan : 1;
        }}
        {...listProps}
      />
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  grid: { flex: 1, marginHorizontal: -layout.select(CELL_PADDING) },
  fill: { flexGrow: 1 },
  cell: { flexGrow: 1, padding: layout.select(CELL_PADDING) },
}));
