import { useTranslate } from "../../context/TranslationContext";
import {
  addBlock,
  BLOCK_TEMPLATES,
  createEmptyBlock,
  insertBlock,
  moveBlock,
  removeBlock,
} from "../../domain/draft/blocks";
import { addBlockKeys, findKeyIndex } from "../../domain/draft/keys";
import { getBlockTitle } from "../../i18n/describeWorkout";
import { FOCUS_IDS } from "./focusIds";
import { useUndoableRemoval } from "./useUndoableRemoval";

/** The overview's changes to the list of blocks. Each leaves focus on the block that it concerns. */
export function useBlockActions({ scope, draft, openNewBlock }) {
  const t = useTranslate();
  const removeWithUndo = useUndoableRemoval(draft);

  function focusBlock({ key }) {
    scope.moveFocus(FOCUS_IDS.getBlockRow(findKeyIndex(draft.blockStore.getValue(), key)));
  }

  return {
    addExerciseBlock() {
      const block = createEmptyBlock(draft.blocks);
      if (draft.changeBlocks((blocks) => addBlock(blocks, block))) openNewBlock(block.key);
    },

    addTemplateBlock(templateId) {
      const block = addBlockKeys(BLOCK_TEMPLATES[templateId]);
      if (draft.changeBlocks((blocks) => addBlock(blocks, block))) focusBlock(block);
    },

    duplicateBlock(index) {
      const copy = addBlockKeys(draft.blocks[index]);
      if (draft.changeBlocks((blocks) => insertBlock(blocks, copy, index + 1))) focusBlock(copy);
    },

    moveBlock: (key, targetIndex) =>
      draft.changeBlocks((blocks) => moveBlock(blocks, key, targetIndex)),

    removeBlock(index) {
      const block = draft.blocks[index];
      const neighbour = draft.blocks[index + 1] ?? draft.blocks[index - 1];
      removeWithUndo(getBlockTitle(t, block), (blocks) => removeBlock(blocks, block.key));
      if (neighbour) focusBlock(neighbour);
      else scope.moveFocus(FOCUS_IDS.addBlock);
    },
  };
}
