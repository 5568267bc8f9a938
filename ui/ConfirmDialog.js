import { useTranslate } from "../context/TranslationContext";
import { Dialog } from "./Dialog";

/** Asks before a destructive action, with focus on the button that cancels. */
export function ConfirmDialog({
  icon = "trash",
  cancelLabel,
  confirmLabel,
  onCancel,
  onConfirm,
  ...dialogProps
}) {
  const t = useTranslate();
  const actions = [
    { focusId: "cancel", label: cancelLabel ?? t("common.cancel"), onPress: onCancel },
    { focusId: "confirm", label: confirmLabel, variant: "danger", onPress: onConfirm },
  ];
  return (
    <Dialog icon={icon} tone="danger" actions={actions} onDismiss={onCancel} {...dialogProps} />
  );
}
