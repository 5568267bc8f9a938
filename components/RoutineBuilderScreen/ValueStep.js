import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radii";
import { SPACING } from "../../constants/spacing";
import { useLayout } from "../../context/LayoutContext";
import { stepDraftValue } from "../../domain/routineDraft";
import { FOCUS_IDS } from "../../hooks/RoutineBuilderScreen/steps";
import { useValueControl } from "../../hooks/shared/useValueControl";
import { Adjustable } from "../../ui/Adjustable";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { FocusGroup } from "../../ui/FocusGroup";
import { Stepper } from "../../ui/Stepper";

export function ValueStep({ builder }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isTV, isPhoneLandscape } = useLayout();
  const { step: field, draft, updateDraft } = builder;
  const control = useValueControl({
    field,
    label: t(`fields.${field}`),
    value: draft.values[field],
    onStep: (stepCount) => updateDraft((current) => stepDraftValue(current, field, stepCount)),
  });
  const align = isPhoneLandscape ? "left" : "center";

  return (
    <FocusGroup autoFocus style={styles.step}>
      <View style={styles.question}>
        <AppText variant={isTV ? "title" : "heading"} role="heading" align={align}>
          {t(`builder.steps.${field}.title`)}
        </AppText>
        <AppText color={COLORS.textSecondary} align={align}>
          {t(`builder.steps.${field}.description`)}
        </AppText>
      </View>
      <Adjustable
        focusId={FOCUS_IDS.value}
        isSequence
        radius={RADII.xl}
        style={styles.card}
        onPress={isTV ? builder.advance : undefined}
        {...control}
      >
        {(isFocused) => <Stepper isLarge isFocused={isFocused} {...control} />}
      </Adjustable>
    </FocusGroup>
  );
}

const useStyles = createStyles((layout) => ({
  step: {
    flex: 1,
    flexDirection: layout.isPhoneLandscape ? "row" : "column",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
  },
  question: { flexShrink: 1, gap: SPACING.xs },
  card: {
    paddingHorizontal: layout.select({ tv: SPACING.xl, phone: SPACING.lg }),
    paddingVertical: layout.select({ tv: SPACING.xs, phone: SPACING.xl }),
    backgroundColor: COLORS.surface,
  },
}));
