import { COLORS } from "../../../constants/colors";
import { RADII } from "../../../constants/radii";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { useObservable } from "../../../context/useObservable";
import { hasWorkOverride } from "../../../domain/blocks";
import { getBlockValue, setBlockValue, VALUE_STEPS } from "../../../domain/draft/steps";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { useValueControl } from "../../../hooks/shared/useValueControl";
import { Adjustable } from "../../../ui/Adjustable";
import { createStyles } from "../../../ui/createStyles";
import { FocusGroup } from "../../../ui/FocusGroup";
import { ScrollArea } from "../../../ui/ScrollArea";
import { Stepper } from "../../../ui/Stepper";
import { ValueEditor } from "../ValueEditor";
import { StepQuestion } from "./StepQuestion";

const HINTS = { leftRight: "change", ok: "next" };

/** Says how many items of `block` ignore its shared work time. */
function getOverrideNote(t, block) {
  const count = block.items.filter((item) => item.repCount || hasWorkOverride(block, item)).length;
  if (count === 0) return null;
  return t(count === block.items.length ? "builder.allOverridden" : "builder.overridden", {
    count,
  });
}

/** Returns the props of the step's value, which is current even while `builder` is deferred. */
function useValueProps({ view, blockIndex, block, draft }) {
  const t = useTranslate();
  const { field, limits } = VALUE_STEPS[view.step];
  const value = useObservable(draft.blockStore, (blocks) =>
    getBlockValue(blocks[blockIndex], field),
  );
  return {
    focusId: FOCUS_IDS.value,
    label: t(`fields.${view.step}`),
    value,
    unit: field === "rounds" ? "count" : "seconds",
    limits,
    onChange: (nextValue) =>
      draft.changeBlock(block.key, (current) => setBlockValue(current, field, nextValue)),
  };
}

function TouchValue({ builder }) {
  return <ValueEditor {...useValueProps(builder)} />;
}

function RemoteValue({ builder }) {
  const styles = useStyles();
  const control = useValueControl(useValueProps(builder));

  return (
    <Adjustable
      isSequence
      hints={HINTS}
      radius={RADII.xl}
      style={styles.card}
      onPress={builder.advance}
      {...control}
    >
      {(isFocused) => <Stepper size="lg" isFocused={isFocused} {...control} />}
    </Adjustable>
  );
}

export function ValueStep({ builder }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const { view, block } = builder;
  const note = view.step === "workSec" && getOverrideNote(t, block);
  const question = <StepQuestion step={view.step} format={block.format} note={note} />;

  if (isTV) {
    return (
      <FocusGroup autoFocus style={styles.remoteStep}>
        {question}
        <RemoteValue builder={builder} />
      </FocusGroup>
    );
  }
  return (
    <ScrollArea contentStyle={styles.touchStep}>
      {question}
      <TouchValue builder={builder} />
    </ScrollArea>
  );
}

const useStyles = createStyles((layout) => ({
  remoteStep: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl },
  touchStep: { justifyContent: "center", gap: layout.isPortrait ? SPACING.xl : SPACING.md },
  card: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.surface,
  },
}));
