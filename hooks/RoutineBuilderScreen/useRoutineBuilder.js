import { useState } from "react";
import { useShowToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";
import { countItems } from "../../domain/blocks";
import { createRoutinePlan } from "../../domain/routines";
import { useLatestCallback } from "../shared/useLatestCallback";
import { useNewFocusScope } from "../shared/useNewFocusScope";
import { FOCUS_IDS } from "./focusIds";
import { useBuilderViews } from "./useBuilderViews";
import { useMoveMode } from "./useMoveMode";
import { useRoutineDraft } from "./useRoutineDraft";

/** The builder's draft, view and open `dialog`, and the ways forward, back and out. */
export function useRoutineBuilder({ routineId, defaultFocusId, onSaved, onStart, onLeave }) {
  const t = useTranslate();
  const showToast = useShowToast();
  const scope = useNewFocusScope(defaultFocusId);
  const draft = useRoutineDraft(routineId, onLeave);
  const views = useBuilderViews({ scope, draft, isNewRoutine: routineId === null });
  const moveMode = useMoveMode({ scope, draft });
  /** { name, key }, where `key` is that of the block or item that the dialog is about. */
  const [dialog, setDialog] = useState(null);
  const { view, isWizard, block, steps } = views;
  const stepIndex = steps.indexOf(view.step);

  /** Returns `action`, replaced by a notice while the open block or the routine has no exercise. */
  function requireExercise(action) {
    if (countItems(block ? [block] : draft.blocks) > 0) return action;
    return () => {
      showToast({ icon: "information-circle", tone: "warning", title: t("builder.needsExercise") });
      if (block) views.openStep("exercises");
      else scope.moveFocus(FOCUS_IDS.addBlock);
    };
  }

  // The actions of a step's buttons have stable identities, so that a value step renders none.
  const goBack = useLatestCallback(() => {
    if (moveMode.movingKey) moveMode.cancel();
    else if (!isWizard && view.name === "step") views.openOverview();
    else if (stepIndex > 0) views.openStep(steps[stepIndex - 1]);
    else if (draft.hasChanges) setDialog({ name: "discard" });
    else onLeave();
  });

  function leavePicker(items, tabId) {
    const isUntouched = items.length === 0 && view.step === undefined;
    if (!isUntouched) views.closePicker(items, tabId);
    else if (isWizard) onLeave();
    else views.openOverview();
  }

  const save = requireExercise(() => onSaved(draft.save().id));
  const finish = useLatestCallback(isWizard ? save : () => views.openOverview());
  const isLastStep = stepIndex === steps.length - 1;
  const advance = useLatestCallback(
    isLastStep ? finish : requireExercise(() => views.openStep(steps[stepIndex + 1])),
  );
  const leaveWizard = useLatestCallback(
    requireExercise(() => {
      views.openOverview(FOCUS_IDS.addBlock);
      setDialog({ name: "addBlock" });
    }),
  );

  return {
    ...views,
    scope,
    draft,
    moveMode,
    dialog,
    openDialog: (name, key) => setDialog({ name, key }),
    closeDialog: () => setDialog(null),
    isLastStep,
    goBack,
    leave: onLeave,
    leavePicker,
    save,
    finish,
    advance,
    leaveWizard,
    start: requireExercise(() =>
      onStart(createRoutinePlan(draft.hasChanges ? draft.save() : draft)),
    ),
  };
}
