import { useTranslate } from "../../context/TranslationContext";
import { ConfirmDialog } from "../../ui/ConfirmDialog";

export function DiscardDialog({ builder }) {
  const t = useTranslate();
  return (
    <ConfirmDialog
      title={t("builder.discardTitle")}
      message={t("builder.discardMessage")}
      cancelLabel={t("builder.keepEditing")}
      confirmLabel={t("builder.discard")}
      onCancel={builder.closeDialog}
      onConfirm={builder.leave}
    />
  );
}
