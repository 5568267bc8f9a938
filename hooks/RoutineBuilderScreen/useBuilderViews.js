import { useState } from "react";
import { useLayout } from "../../context/LayoutContext";
import { removeBlock, setFormat, setItems } from "../../domain/draft/blocks";
import { findKeyIndex } from "../../domain/draft/keys";
import { listBlockSteps } from "../../domain/draft/steps";
import { useLatestCallback } from "../shared/useLatestCallback";
import { FOCUS_IDS } from "./focusIds";

const OVERVIEW = { name: "overview" };

/**
 * Tracks what the builder shows. A `view` is { name, blockKey, step, isNewBlock }, where `name` is
 * "overview", "step", "picker" or "format". A new routine starts in the wizard: the steps of its
 * one block and then its name, with no overview.
 */
export function useBuilderViews({ scope, draft, isNewRoutine }) {
  const [isWizard, setIsWizard] = useState(isNewRoutine);
  const [view, setView] = useState(() =>
    isNewRoutine ? { name: "picker", blockKey: draft.blocks[0].key, isNewBlock: true } : OVERVIEW,
  );
  const { isTV } = useLayout();
  const [pickerTabId, setPickerTabId] = useState();
  const blockIndex = findKeyIndex(draft.blocks, view.blockKey);
  const block = draft.blocks[blockIndex];
  const steps = [...(block ? listBlockSteps(block) : []), ...(isWizard || !block ? ["name"] : [])];

  function getStepFocusId(step, itemCount) {
    if (step === "name") return FOCUS_IDS.getWordWheel(0);
    if (step !== "exercises") return FOCUS_IDS.value;
    if (itemCount === 0) return FOCUS_IDS.addExercises;
    return view.isNewBlock ? FOCUS_IDS.next : FOCUS_IDS.getItemRow(0);
  }

  const openStep = useLatestCallback((step, itemCount) => {
    setView({ ...view, name: "step", step });
    scope.moveFocus(getStepFocusId(step, itemCount ?? block?.items.length));
  });

  /** A block that was left without items is dropped. */
  function openOverview(focusId) {
    const isEmpty = block?.items.length === 0;
    if (isEmpty) draft.changeBlocks((blocks) => removeBlock(blocks, block.key));
    setIsWizard(false);
    setView(OVERVIEW);
    if (focusId) scope.moveFocus(focusId);
    else if (!block) scope.moveFocus(FOCUS_IDS.name);
    else {
      scope.moveFocus(
        isEmpty || view.isNewBlock ? FOCUS_IDS.addBlock : FOCUS_IDS.getBlockRow(blockIndex),
      );
    }
  }

  return {
    view,
    isWizard,
    block,
    blockIndex,
    steps,
    pickerTabId,
    openStep,
    openOverview,
    openPicker: () => setView({ ...view, name: "picker" }),
    openFormatChooser: () => setView({ ...view, name: "format" }),
    openNewBlock: (blockKey) => setView({ name: "picker", blockKey, isNewBlock: true }),

    openBlock(blockKey) {
      setView({ name: "step", blockKey, step: "exercises" });
      scope.moveFocus(FOCUS_IDS.getItemRow(0));
    },

    closePicker(items, tabId) {
      // The next block's exercises are likely to be of the same kind. A phone's tab may be off screen.
      if (isTV) setPickerTabId(tabId);
      draft.changeBlock(block.key, (current) => setItems(current, items));
      openStep("exercises", items.length);
    },

    /** The chooser stays open if the block's items exceed the limit of `format`. */
    closeFormatChooser(format) {
      if (!draft.changeBlock(block.key, (current) => setFormat(current, format))) return;
      setView({ ...view, name: "step" });
      scope.moveFocus(FOCUS_IDS.format);
    },
  };
}
