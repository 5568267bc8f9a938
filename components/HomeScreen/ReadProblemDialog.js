import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { Dialog } from "../../ui/Dialog";

/** Says which stored values were damaged or unreadable. `problems` maps a value's name to either. */
export function ReadProblemDialog({ problems }) {
  const { t } = useTranslation();
  const { userData } = useServices();
  const dismiss = () => userData.readProblems.setValue({});

  const sentences = [...new Set(Object.values(problems))].map((problem) => {
    const names = Object.keys(problems).filter((name) => problems[name] === problem);
    return t(`storage.${problem}`, {
      names: names.map((name) => t(`storage.names.${name}`)).join(", "),
    });
  });

  return (
    <Dialog
      icon="warning"
      tone="warning"
      title={t("storage.readTitle")}
      message={sentences.join(" ")}
      actions={[{ label: t("common.continue"), variant: "primary", onPress: dismiss }]}
      onDismiss={dismiss}
    />
  );
}
