import { useCallback } from "react";
import { SIZES } from "../../constants/sizes";
import { useLayout } from "../../context/LayoutContext";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { RecyclingList } from "../../ui/RecyclingList";
import { ExerciseTile, TILE_MARGIN } from "./ExerciseTile";

const TV_COLUMN_COUNT = 6;

export function ExerciseGrid({ exercises, selection, onToggle }) {
  const styles = useStyles();
  const { isTV, width, fontScale } = useLayout();
  const columnCount = isTV
    ? TV_COLUMN_COUNT
    : Math.floor(width / (SIZES.exerciseColumnMinWidth * fontScale));

  const renderItem = useCallback(
    ({ item }) => <ExerciseTile exercise={item} selection={selection} onToggle={onToggle} />,
    [selection, onToggle],
  );

  return (
    <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} style={styles.grid}>
      <RecyclingList data={exercises} numColumns={columnCount} renderItem={renderItem} />
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  grid: { flex: 1, marginHorizontal: -layout.select(TILE_MARGIN) },
}));
