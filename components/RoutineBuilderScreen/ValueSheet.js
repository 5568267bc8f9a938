import { useLayout } from "../../context/LayoutContext";
import { useTranslate } from "../../context/TranslationContext";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { ValueEditor } from "./ValueEditor";

/** The sheet that edits a tapped value, under `children`. Each change applies at once. */
export function ValueSheet({ valueProps, isEditable = true, onClose, children }) {
  const t = useTranslate();
  const { isPortrait } = useLayout();

  return (
    <Sheet title={valueProps.label} onClose={onClose}>
      {children}
      {isEditable && <ValueEditor {...valueProps} />}
      {isPortrait && (
        <Button focusId="done" variant="primary" label={t("common.done")} onPress={onClose} />
      )}
    </Sheet>
  );
}
