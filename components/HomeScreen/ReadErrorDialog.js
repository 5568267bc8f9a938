import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { Dialog } from "../../ui/Dialog";

/** Says what could not be read, and why. `readErrors` maps a collection's name to its error. */
export function ReadErrorDialog({ readErrors }) {
  const t = useTranslate();
  const { dismissReadErrors } = useServices().userData;

  const sentences = [...new Set(Object.values(readErrors))].map((readError) => {
    const names = Object.keys(readErrors).filter((name) => readErrors[name] === readError);
    return t(`storage.readErrors.${readError}`, {
      names: names.map((name) => t(`storage.names.${name}`)).join(", "),
    });
  });

  return (
    <Dialog
      icon="warning"
      tone="warning"
      title={t("storage.readTitle")}
      message={sentences.join(" ")}
      actions={[
        {
          focusId: "continue",
          label: t("common.continue"),
          variant: "primary",
          onPress: dismissReadErrors,
        },
      ]}
      onDismiss={dismissReadErrors}
    />
  );
}
