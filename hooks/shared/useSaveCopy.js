import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { canAddRoutine } from "../../domain/routines";
import { useShowLimit } from "./useShowLimit";

/** Returns saveCopy({ name, blocks }), which adds a routine and shows it on Home. */
export function useSaveCopy() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId, userData } = useServices();
  const showToast = useShowToast();
  const showLimit = useShowLimit();

  return function saveCopy({ name, blocks }) {
    if (!canAddRoutine(userData.routines.getValue())) {
      showLimit("routines");
      return;
    }
    const routine = userData.saveRoutine({ id: createId(), name, blocks });
    navigation.popTo("Home", { routineId: routine.id });
    showToast({ icon: "checkmark-circle", title: t("home.copyAdded") });
  };
}
