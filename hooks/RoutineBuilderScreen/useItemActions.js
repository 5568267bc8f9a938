import { useTranslate } from "../../context/TranslationContext";
import { moveEntry, replaceEntry } from "../../domain/draft/keys";
import { getItemName } from "../../i18n/describeWorkout";
import { useLatestCallback } from "../shared/useLatestCallback";
import { FOCUS_IDS } from "./focusIds";
import { useUndoableRemoval } from "./useUndoableRemoval";

/** The changes to the items of the open block. */
export function useItemActions({ scope, draft, block }) {
  const t = useTranslate();
  const removeWithUndo = useUndoableRemoval(draft);
  const changeItems = (applyChange) => (blocks) =>
    replaceEntry(blocks, block.key, (current) => ({
      ...current,
      items: applyChange(current.items),
    }));

  return {
    /** Replaces the item that has `key` by `getItems(item)`: one item, or several. */
    changeItem: useLatestCallback((key, getItems) =>
      draft.changeBlocks(changeItems((items) => replaceEntry(items, key, getItems))),
    ),

    moveItem: useLatestCallback((key, targetIndex) =>
      draft.changeBlocks(changeItems((items) => moveEntry(items, key, targetIndex))),
    ),

    removeItem(index) {
      const item = block.items[index];
      const neighbourIndex = Math.min(index, block.items.length - 2);
      removeWithUndo(
        getItemName(t, item),
        changeItems((items) => replaceEntry(items, item.key, () => [])),
      );
      scope.moveFocus(
        neighbourIndex < 0 ? FOCUS_IDS.addExercises : FOCUS_IDS.getItemRow(neighbourIndex),
      );
    },
  };
}
