import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useShowToast } from "../../context/ToastContext";
import { setExercises } from "../../domain/routineDraft";
import { createRoutinePlan } from "../../domain/routines";
import { useNewFocusScope } from "../shared/useNewFocusScope";
import { getStepFocusId, STEPS } from "./steps";
import { useExerciseList } from "./useExerciseList";
import { useRoutineDraft } from "./useRoutineDraft";

/** The wizard: its current step, and the ways forward, back and out. */
export function useRoutineBuilder({ routineId, onSaved, onStart, onLeave }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { draft, updateDraft, hasChanges, saveDraft } = useRoutineDraft(routineId, onLeave);
  const isEditing = routineId !== null;
  const exerciseCount = draft.exerciseIds.length;
  const [step, setStep] = useState(STEPS[0]);
  const [isPickerOpen, setIsPickerOpen] = useState(!isEditing);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const scope = useNewFocusScope(getStepFocusId(step, { isEditing, exerciseCount }));
  const exerciseList = useExerciseList({ scope, draft, updateDraft });
  const stepIndex = STEPS.indexOf(step);

  function openStep(nextStep) {
    exerciseList.stopMoving();
    setStep(nextStep);
    scope.moveFocus(getStepFocusId(nextStep, { isEditing, exerciseCount }));
  }

  /** Returns `action`, replaced by a notice while the routine has no exercise. */
  function requireExercise(action) {
    if (exerciseCount > 0) return action;
    return () => {
      showToast({ icon: "information-circle", tone: "warning", title: t("builder.needsExercise") });
      openStep("exercises");
    };
  }

  function closePicker(exerciseIds) {
    updateDraft((current) => setExercises(current, exerciseIds));
    setIsPickerOpen(false);
    scope.moveFocus(getStepFocusId("exercises", { isEditing, exerciseCount: exerciseIds.length }));
  }

  function leavePicker(exerciseIds) {
    if (!isEditing && !hasChanges && exerciseIds.length === 0) onLeave();
    else closePicker(exerciseIds);
  }

  function goBack() {
    if (exerciseList.movingId) exerciseList.stopMoving();
    else if (stepIndex > 0) openStep(STEPS[stepIndex - 1]);
    else if (hasChanges) setIsConfirmingDiscard(true);
    else onLeave();
  }

  const save = requireExercise(() => onSaved(saveDraft().id));

  return {
    scope,
    draft,
    updateDraft,
    exerciseList,
    isEditing,
    step,
    openStep,
    goBack,
    advance: step === STEPS.at(-1) ? save : requireExercise(() => openStep(STEPS[stepIndex + 1])),
    save,
    saveAndStart: requireExercise(() => onStart(createRoutinePlan(saveDraft()))),
    isPickerOpen,
    openPicker: () => setIsPickerOpen(true),
    closePicker,
    leavePicker,
    isConfirmingDiscard,
    cancelDiscard: () => setIsConfirmingDiscard(false),
  };
}
