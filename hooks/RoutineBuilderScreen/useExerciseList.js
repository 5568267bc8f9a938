import { useState } from "react";
import {
  clearWorkOverride,
  moveExercise,
  removeExercise,
  stepWorkOverride,
} from "../../domain/routineDraft";
import { FOCUS_IDS } from "./steps";

/** The ordered exercise list: move mode, removal, a row's own time and its menu. */
export function useExerciseList({ scope, draft, updateDraft }) {
  const [movingId, setMovingId] = useState(null);
  const [menuId, setMenuId] = useState(null);

  function remove(exerciseId) {
    const lastRemainingIndex = draft.exerciseIds.length - 2;
    const neighbourIndex = Math.min(draft.exerciseIds.indexOf(exerciseId), lastRemainingIndex);
    updateDraft((current) => removeExercise(current, exerciseId));
    scope.moveFocus(
      neighbourIndex < 0 ? FOCUS_IDS.chooseExercises : FOCUS_IDS.getExerciseRow(neighbourIndex),
    );
  }

  return {
    movingId,
    startMoving: setMovingId,
    stopMoving: () => setMovingId(null),
    menuId,
    openMenu: setMenuId,
    closeMenu: () => setMenuId(null),
    remove,
    moveTo: (exerciseId, index) =>
      updateDraft((current) => moveExercise(current, exerciseId, index)),
    stepOwnTime: (exerciseId, stepCount) =>
      updateDraft((current) => stepWorkOverride(current, exerciseId, stepCount)),
    clearOwnTime: (exerciseId) => updateDraft((current) => clearWorkOverride(current, exerciseId)),
  };
}
