import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../context/ServicesContext";
import { useShowToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";
import { useRoutineLimit } from "./useRoutineLimit";
import { useShowLimit } from "./useShowLimit";

/** Returns saveCopy({ name, blocks }), which adds a routine and shows it on Home. */
export function useSaveCopy() {
  const t = useTranslate();
  const navigation = useNavigation();
  const { createId, userData } = useServices();
  const showToast = useShowToast();
  const showLimit = useShowLimit();
  const limitName = useRoutineLimit();

  return function saveCopy({ name, blocks }) {
    if (limitName) {
      showLimit(limitName);
      return;
    }
    const routine = userData.saveRoutine({ id: createId(), name, blocks });
    navigation.popTo("Home", { routineId: routine.id });
    showToast({ icon: "checkmark-circle", title: t("home.copyAdded") });
  };
}
