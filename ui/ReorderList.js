import { Pressable } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList, { useReorderableDrag } from "react-native-reorderable-list";
import { COLORS } from "../constants/colors";
import { SIZES } from "../constants/sizes";
import { SPACING } from "../constants/spacing";
import { createStyles } from "./createStyles";
import { Icon } from "./Icon";
import { INITIAL_ROW_COUNT } from "./RowContent";

/** Starts the drag of its row. A screen reader uses the row's move actions instead. */
export function DragHandle() {
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      focusable={false}
      testID="drag-handle"
      hitSlop={SPACING.xs}
      style={useStyles().handle}
      onPressIn={startDrag}
    >
      <Icon name="reorder-two" color={COLORS.textSecondary} />
    </Pressable>
  );
}

/** A phone's list of `entries`, each with a `key`. Dropping a row calls `onMove(key, targetIndex)`. */
export function ReorderList({ entries, renderEntry, onMove, header, footer }) {
  const styles = useStyles();

  return (
    <GestureHandlerRootView style={styles.root}>
      <ReorderableList
        data={entries}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item, index }) => renderEntry(item, index)}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        ListFooterComponent={footer}
        onReorder={({ from, to }) => onMove(entries[from].key, to)}
      />
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(() => ({
  root: { flex: 1 },
  header: { marginBottom: SPACING.md },
  handle: {
    width: SIZES.dragHandleWidth,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
}));
