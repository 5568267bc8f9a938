import { useTranslation } from "react-i18next";
import { getExercise } from "../../domain/exercises";
import { Menu } from "../../ui/Menu";
import { formatDuration } from "../../utils/formatDuration";

export function ExerciseMenu({ draft, exerciseList }) {
  const { t } = useTranslation();
  const exerciseId = exerciseList.menuId;

  const actions = [
    {
      label: t("builder.move"),
      icon: "swap-vertical",
      onPress: () => exerciseList.startMoving(exerciseId),
    },
    exerciseId in draft.workSecByExerciseId && {
      label: t("builder.sharedTime", { time: formatDuration(draft.values.workSec) }),
      icon: "refresh",
      onPress: () => exerciseList.clearOwnTime(exerciseId),
    },
    {
      label: t("builder.remove"),
      icon: "trash",
      variant: "danger",
      onPress: () => exerciseList.remove(exerciseId),
    },
  ];
  return (
    <Menu
      icon="barbell"
      title={getExercise(exerciseId).name}
      actions={actions.filter(Boolean)}
      onClose={exerciseList.closeMenu}
    />
  );
}
