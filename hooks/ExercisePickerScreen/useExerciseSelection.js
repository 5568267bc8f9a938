import { useState } from "react";
import { addKey } from "../../domain/draft/keys";
import { createObservable } from "../../utils/createObservable";
import { useLatestCallback } from "../shared/useLatestCallback";
import { useShowLimit } from "../shared/useShowLimit";

/**
 * Returns the ordered items as an observable, so that a toggle renders only changed tiles.
 * `findLimit(items)` returns the name of a limit that `items` would exceed, or null.
 */
export function useExerciseSelection(initialItems, findLimit) {
  const showLimit = useShowLimit();
  const [selection] = useState(() => createObservable(initialItems));

  const addExercise = useLatestCallback((exerciseId) => {
    const items = selection.getValue();
    // An item that was toggled off returns with its own time, reps and side.
    const removedItem = initialItems.find(
      (item) => item.exerciseId === exerciseId && !items.includes(item),
    );
    const nextItems = [...items, removedItem ?? addKey({ exerciseId })];
    const limitName = findLimit(nextItems);
    if (limitName) showLimit(limitName);
    else selection.setValue(nextItems);
  });

  /** Removes the last item of the exercise, or adds one if it has none. */
  const toggleExercise = useLatestCallback((exerciseId) => {
    const items = selection.getValue();
    const lastItem = items.findLast((item) => item.exerciseId === exerciseId);
    if (lastItem) selection.setValue(items.filter((item) => item !== lastItem));
    else addExercise(exerciseId);
  });

  return { selection, addExercise, toggleExercise };
}
