import { useEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { useObservable } from "../../context/useObservable";
import { useRoutines } from "../../context/userData";
import { normalizeBlock } from "../../domain/blocks";
import { createEmptyBlock, findExceededLimit } from "../../domain/draft/blocks";
import { addBlockKeys, replaceEntry } from "../../domain/draft/keys";
import { listWords, NO_WORD_INDEXES } from "../../domain/nameWords";
import { findRecord } from "../../domain/records";
import { generateName } from "../../domain/routines";
import { createObservable } from "../../utils/createObservable";
import { useLatestCallback } from "../shared/useLatestCallback";
import { useShowLimit } from "../shared/useShowLimit";

function serializeBlocks(blocks) {
  return JSON.stringify(blocks.map(normalizeBlock));
}

/** Holds the unsaved copy of routine `routineId`, or of a new routine when that is null. */
export function useRoutineDraft(routineId, onRoutineDeleted) {
  const t = useTranslate();
  const { userData, createId } = useServices();
  const showLimit = useShowLimit();
  const savedRoutine = useRoutines((routines) => findRecord(routines, routineId));
  const [original] = useState(() => {
    if (savedRoutine) return { ...savedRoutine, blocks: savedRoutine.blocks.map(addBlockKeys) };
    const formatName = (number) => t("builder.generatedName", { number });
    const name = generateName(userData.routines.getValue(), formatName);
    return { id: createId(), name, blocks: [createEmptyBlock()] };
  });
  // An observable renders synchronously, so that a quick second key press sees the first's value.
  const [blockStore] = useState(() => createObservable(original.blocks));
  const blocks = useObservable(blockStore);
  const [wordIndexes, setWordIndexes] = useState(NO_WORD_INDEXES);
  const words = listWords(wordIndexes).map((word) => t(`nameWords.${word}`));
  const name = words.join(" ") || original.name;

  const isDeleted = routineId !== null && !savedRoutine;
  const handleDeleted = useLatestCallback(onRoutineDeleted);
  useEffect(() => {
    if (isDeleted) handleDeleted();
  }, [isDeleted, handleDeleted]);

  /** Applies the change, unless it would exceed a limit. Returns whether it was applied. */
  const changeBlocks = useLatestCallback((applyChange) => {
    const nextBlocks = applyChange(blockStore.getValue());
    const limitName = findExceededLimit(nextBlocks);
    if (limitName) showLimit(limitName);
    else blockStore.setValue(nextBlocks);
    return limitName === null;
  });

  const changeBlock = useLatestCallback((blockKey, applyChange) =>
    changeBlocks((current) => replaceEntry(current, blockKey, applyChange)),
  );

  return {
    id: original.id,
    originalName: original.name,
    name,
    wordIndexes,
    setWordIndexes,
    blocks,
    blockStore,
    changeBlocks,
    changeBlock,
    hasChanges:
      name !== original.name ||
      (blocks !== original.blocks && serializeBlocks(blocks) !== serializeBlocks(original.blocks)),
    save: () => userData.saveRoutine({ id: original.id, name, blocks }),
  };
}
