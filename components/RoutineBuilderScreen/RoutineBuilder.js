import { useTranslation } from "react-i18next";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { FOCUS_IDS, getControlKind } from "../../hooks/RoutineBuilderScreen/steps";
import { useRoutineBuilder } from "../../hooks/RoutineBuilderScreen/useRoutineBuilder";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { createStyles } from "../../ui/createStyles";
import { HORIZONTAL_DIRECTIONS } from "../../ui/FocusGroup";
import { FocusHints } from "../../ui/FocusHints";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { isPlayKey } from "../../utils/isPlayKey";
import { ExercisePicker } from "../ExercisePickerScreen/ExercisePicker";
import { BuilderFooter } from "./BuilderFooter";
import { ExerciseMenu } from "./ExerciseMenu";
import { ExercisesStep } from "./ExercisesStep";
import { NameStep } from "./NameStep";
import { StepTabs } from "./StepTabs";
import { ValueStep } from "./ValueStep";

const STEP_COMPONENTS = { exercises: ExercisesStep, name: NameStep };

const HINTS = {
  exercise: { ok: "move", leftRight: "ownTime", holdOk: "removeAndMore" },
  moving: { upDown: "move", ok: "drop" },
  value: { leftRight: "change", ok: "next", back: "goBack" },
  word: { upDown: "changeWord", leftRight: "nextWord", ok: "save" },
  button: { ok: "select", back: "goBack" },
};

export function RoutineBuilder(props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isPortrait } = useLayout();
  const builder = useRoutineBuilder(props);
  const { scope, step, draft, exerciseList, isEditing } = builder;

  if (builder.isPickerOpen) {
    return (
      <ExercisePicker
        initialIds={draft.exerciseIds}
        onDone={builder.closePicker}
        onBack={builder.leavePicker}
      />
    );
  }

  function renderDialog() {
    if (exerciseList.menuId) return <ExerciseMenu draft={draft} exerciseList={exerciseList} />;
    if (!builder.isConfirmingDiscard) return null;
    return (
      <ConfirmDialog
        title={t("builder.discardTitle")}
        message={t("builder.discardMessage")}
        cancelLabel={t("builder.keepEditing")}
        confirmLabel={t("builder.discard")}
        onCancel={builder.cancelDiscard}
        onConfirm={props.onLeave}
      />
    );
  }

  /*
   * Up and Down turn a word wheel. Android moves focus before it reports the key, so a native move
   * into a wheel would also turn it. The header and footer trap that move and make it on the key.
   */
  function getWheelEntry(direction) {
    if (step !== "name") return { traps: HORIZONTAL_DIRECTIONS };
    return {
      traps: [...HORIZONTAL_DIRECTIONS, direction],
      onKey: ({ key }) => key === direction && scope.moveFocus(FOCUS_IDS.getWordWheel(0)),
    };
  }

  const Step = STEP_COMPONENTS[step] ?? ValueStep;
  const headerEntry = getWheelEntry("down");
  const stepTabs = <StepTabs builder={builder} onKey={headerEntry.onKey} />;

  return (
    <Screen
      scope={scope}
      dialog={renderDialog()}
      onBack={builder.goBack}
      onKey={({ key }) => isEditing && isPlayKey(key) && builder.saveAndStart()}
      style={styles.screen}
    >
      <ScreenHeader
        title={t(isEditing ? "builder.editTitle" : "builder.newTitle")}
        hasControls={isEditing}
        traps={headerEntry.traps}
        onBack={builder.goBack}
      >
        {!isPortrait && stepTabs}
      </ScreenHeader>
      {isPortrait && stepTabs}
      <Step builder={builder} />
      <BuilderFooter builder={builder} {...getWheelEntry("up")} />
      <FocusHints
        getHints={(focusId) =>
          exerciseList.movingId ? HINTS.moving : (HINTS[getControlKind(focusId)] ?? HINTS.button)
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((layout) => ({
  screen: { gap: layout.select({ tv: SPACING.md, phone: SPACING.sm }) },
}));
