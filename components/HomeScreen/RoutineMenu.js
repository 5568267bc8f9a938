import { useState } from "react";
import { MAX_ROUTINE_COUNT } from "../../constants/limits";
import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { createRoutinePlan } from "../../domain/routines";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Menu } from "../../ui/Menu";
import { RenameDialog } from "./RenameDialog";

export function RoutineMenu({ routine, routineList, onStart, onEdit, onClose }) {
  const t = useTranslate();
  const { isTV } = useLayout();
  const [dialogName, setDialogName] = useState(null);
  const { limitName, duplicateRoutine, renameRoutine, removeRoutine } = routineList;
  const plan = createRoutinePlan(routine);

  function confirmDelete() {
    onClose();
    removeRoutine(routine);
  }

  function confirmRename(name) {
    onClose();
    renameRoutine(routine, name);
  }

  if (dialogName === "rename") {
    return <RenameDialog routine={routine} onRename={confirmRename} onClose={onClose} />;
  }
  if (dialogName === "delete") {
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
    !isTV && {
      focusId: "rename",
      label: t("rename.action"),
      icon: "text",
      keepsMenuOpen: true,
      onPress: () => setDialogName("rename"),
    },
    {
      focusId: "duplicate",
      label: t("common.duplicate"),
      icon: "copy",
      isDisabled: Boolean(limitName),
      onPress: () => duplicateRoutine(routine),
    },
    {
      focusId: "delete",
      label: t("common.delete"),
      icon: "trash",
      variant: "danger",
      keepsMenuOpen: true,
      onPress: () => setDialogName("delete"),
    },
  ];
  const limitHint = limitName && t(`home.limitHints.${limitName}`, { count: MAX_ROUTINE_COUNT });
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
