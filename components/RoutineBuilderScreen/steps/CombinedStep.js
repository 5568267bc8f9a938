import { SIZES } from "../../../constants/sizes";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { FOCUS_IDS } from "../../../hooks/RoutineBuilderScreen/focusIds";
import { createStyles } from "../../../ui/createStyles";
import { FocusGroup, HORIZONTAL_DIRECTIONS } from "../../../ui/FocusGroup";
import { ScrollArea } from "../../../ui/ScrollArea";
import { ChoiceCard } from "../ChoiceCard";
import { StepQuestion } from "./StepQuestion";

const OPTIONS = [
  { id: "one", icon: "swap-horizontal", isCombined: false },
  { id: "all", icon: "list", isCombined: true },
];

/** Whether each slot of an EMOM plays one item or all. On a TV, choosing also advances. */
export function CombinedStep({ builder }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();
  const { block, draft } = builder;

  function chooseOption(isCombined) {
    const isApplied = draft.changeBlock(block.key, (current) => ({ ...current, isCombined }));
    if (isApplied && isTV) builder.advance();
  }

  return (
    <ScrollArea contentStyle={styles.step}>
      <StepQuestion step="isCombined" />
      <FocusGroup autoFocus traps={HORIZONTAL_DIRECTIONS} role="radiogroup" style={styles.cards}>
        {OPTIONS.map(({ id, icon, isCombined }) => {
          const isSelected = isCombined === Boolean(block.isCombined);
          return (
            <ChoiceCard
              key={id}
              focusId={isSelected ? FOCUS_IDS.value : id}
              isSequence
              icon={icon}
              {...t(`builder.combined.${id}`, { returnObjects: true })}
              isSelected={isSelected}
              style={styles.card}
              onPress={() => chooseOption(isCombined)}
            />
          );
        })}
      </FocusGroup>
    </ScrollArea>
  );
}

const useStyles = createStyles((layout) => ({
  step: { justifyContent: "center", gap: SPACING.md },
  cards: {
    flexDirection: layout.isPortrait ? "column" : "row",
    justifyContent: "center",
    gap: SPACING.md,
  },
  card: layout.isPortrait ? {} : { flex: 1, maxWidth: SIZES.combinedCardWidth },
}));
