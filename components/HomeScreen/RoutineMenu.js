import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_ROUTINE_COUNT } from "../../constants/limits";
import { createRoutinePlan } from "../../domain/routines";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Menu } from "../../ui/Menu";

export function RoutineMenu({ routine, routineList, onStart, onEdit, onClose }) {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { canAdd, duplicateRoutine, removeRoutine } = routineList;
  const plan = createRoutinePlan(routine);

  function confirmDelete() {
    onClose();
    removeRoutine(routine);
  }

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        title={t("home.deleteTitle")}
        message={t("home.deleteMessage", { name: routine.name })}
        confirmLabel={t("common.delete")}
        onCancel={onClose}
        onConfirm={confirmDelete}
      />
    );
  }

  const actions = [
    {
      focusId: "start",
      label: t("common.start"),
      icon: "play",
      variant: "primary",
      onPress: () => onStart(plan),
    },
    {
      focusId: "edit",
      label: t("common.edit"),
      icon: "options",
      onPress: () => onEdit(routine.id),
    },
    {
      focusId: "duplicate",
      label: t("common.duplicate"),
      icon: "copy",
      isDisabled: !canAdd,
      onPress: () => duplicateRoutine(routine),
    },
    {
      focusId: "delete",
      label: t("common.delete"),
      icon: "trash",
      variant: "danger",
      keepsMenuOpen: true,
      onPress: () => setIsConfirmingDelete(true),
    },
  ];
  const limitHint = canAdd ? undefined : t("home.limitHint", { count: MAX_ROUTINE_COUNT });
  return (
    <Menu
      icon={plan.icon}
      title={routine.name}
      message={limitHint}
      actions={actions}
      onClose={onClose}
    />
  );
}
