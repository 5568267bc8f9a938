import { useState } from "react";
import { useTranslate } from "../../context/TranslationContext";
import { useEntryPlan } from "../../hooks/HistoryScreen/useEntryPlan";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Menu } from "../../ui/Menu";
import { describeEntryDate } from "./HistoryCard";

export function EntryMenu({ entry, today, onStart, onDelete, onClose }) {
  const t = useTranslate();
  const plan = useEntryPlan(entry);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  if (isConfirmingDelete) {
    return (
      <ConfirmDialog
        title={t("history.deleteTitle")}
        message={t("history.deleteMessage", { name: entry.name })}
        confirmLabel={t("common.delete")}
        onCancel={onClose}
        onConfirm={onDelete}
      />
    );
  }

  const actions = [
    plan && {
      focusId: "repeat",
      label: t("history.repeat"),
      icon: "repeat",
      variant: "primary",
      onPress: () => onStart(plan),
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
  const message = [describeEntryDate(t, entry, today), !plan && t("history.sourceDeleted")]
    .filter(Boolean)
    .join(". ");
  return (
    <Menu
      icon={entry.icon}
      title={entry.name}
      message={message}
      actions={actions}
      onClose={onClose}
    />
  );
}
