import { useDeferredValue } from "react";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { VALUE_STEPS } from "../../../domain/draft/steps";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { createStyles } from "../../../ui/createStyles";
import { HORIZONTAL_DIRECTIONS } from "../../../ui/FocusGroup";
import { FocusHints } from "../../../ui/FocusHints";
import { Screen } from "../../../ui/Screen";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { DiscardDialog } from "../DiscardDialog";
import { ExercisesStep } from "../items/ExercisesStep";
import { ItemMenu } from "../items/ItemMenu";
import { ItemSheet } from "../items/ItemSheet";
import { BuilderFooter } from "./BuilderFooter";
import { CombinedStep } from "./CombinedStep";
import { NameStep } from "./NameStep";
import { StepTabs } from "./StepTabs";
import { ValueStep } from "./ValueStep";

const STEP_COMPONENTS = { exercises: ExercisesStep, isCombined: CombinedStep, name: NameStep };
const DIALOGS = { discard: DiscardDialog, itemMenu: ItemMenu, itemValue: ItemSheet };

function StepLayout({ builder }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isPortrait } = useLayout();
  const { scope, view, isWizard, block, blockIndex } = builder;
  const Step = STEP_COMPONENTS[view.step] ?? ValueStep;
  const OpenDialog = DIALOGS[builder.dialog?.name];
  const stepTabs = block && <StepTabs builder={builder} />;
  const blockTitle = block ? t("builder.blockTitle", { number: blockIndex + 1 }) : t("fields.name");

  /*
   * Up and Down turn a word wheel. Android moves focus before it reports the key, so a native move
   * into a wheel would also turn it. The footer traps that move and makes it on the key.
   */
  const wheelEntry = view.step === "name" && {
    traps: [...HORIZONTAL_DIRECTIONS, "up"],
    onKey: ({ key }) => key === "up" && scope.moveFocus(FOCUS_IDS.getWordWheel(0)),
  };

  return (
    <Screen
      scope={scope}
      dialog={OpenDialog && <OpenDialog builder={builder} />}
      onBack={builder.goBack}
      style={styles.screen}
    >
      <ScreenHeader
        title={isWizard ? t("builder.newTitle") : blockTitle}
        hasControls={!isWizard && Boolean(block)}
        onBack={builder.goBack}
      >
        {!isPortrait && stepTabs}
      </ScreenHeader>
      {isPortrait && stepTabs}
      <Step builder={builder} />
      <BuilderFooter builder={builder} {...wheelEntry} />
      <FocusHints
        defaultHints={{ ok: "select" }}
        extraHints={{ back: isWizard ? "goBack" : "overview" }}
      />
    </Screen>
  );
}

/** One step of the wizard or of a block, between the step tabs and the live total. */
export function StepScreen({ builder }) {
  // A value reads the draft itself, so the rest of its step can follow in a deferred render.
  const deferredBuilder = useDeferredValue(builder);
  const isSameValueStep =
    builder.view.step in VALUE_STEPS &&
    builder.view === deferredBuilder.view &&
    builder.dialog === deferredBuilder.dialog;
  return <StepLayout builder={isSameValueStep ? deferredBuilder : builder} />;
}

const useStyles = createStyles((layout) => ({
  screen: { gap: layout.select({ tv: SPACING.md, phone: SPACING.sm }) },
}));
