import { useCurrentToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";

/** Returns removeWithUndo(name, applyChange). Undo restores the blocks, until they change again. */
export function useUndoableRemoval(draft) {
  const t = useTranslate();
  const currentToast = useCurrentToast();

  return function removeWithUndo(name, applyChange) {
    const previousBlocks = draft.blockStore.getValue();
    draft.changeBlocks(applyChange);
    const toast = {
      icon: "trash",
      tone: "accent",
      title: t("builder.removed", { name }),
      onUndo: () => draft.changeBlocks(() => previousBlocks),
    };
    currentToast.setValue(toast);
    const unsubscribe = draft.blockStore.subscribe(() => {
      unsubscribe();
      if (currentToast.getValue() === toast) currentToast.setValue(null);
    });
  };
}
