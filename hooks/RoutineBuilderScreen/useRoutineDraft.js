import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { useRoutines } from "../../context/userData";
import { createDraft, hasDraftChanged } from "../../domain/routineDraft";
import { generateName } from "../../domain/routines";
import { useLatestCallback } from "../shared/useLatestCallback";

/** Holds the unsaved copy of routine `routineId`, or of a new routine when that is null. */
export function useRoutineDraft(routineId, onRoutineDeleted) {
  const { t } = useTranslation();
  const { userData, createId } = useServices();
  const savedRoutine = useRoutines((routines) => routines.find(({ id }) => id === routineId));
  const [initialDraft] = useState(() => {
    const formatName = (number) => t("builder.generatedName", { number });
    return (
      savedRoutine ??
      createDraft(createId(), generateName(userData.routines.getValue(), formatName))
    );
  });
  const [draft, updateDraft] = useState(initialDraft);

  const isDeleted = routineId !== null && !savedRoutine;
  const handleDeleted = useLatestCallback(onRoutineDeleted);
  useEffect(() => {
    if (isDeleted) handleDeleted();
  }, [isDeleted, handleDeleted]);

  const saveDraft = () => userData.saveRoutine(draft);

  return { draft, updateDraft, hasChanges: hasDraftChanged(draft, initialDraft), saveDraft };
}
