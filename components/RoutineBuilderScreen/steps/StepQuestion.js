import { View } from "react-native";
import { COLORS } from "../../../constants/colors";
import { SPACING } from "../../../constants/spacing";
import { useLayout } from "../../../context/LayoutContext";
import { useTranslate } from "../../../context/TranslationContext";
import { AppText } from "../../../ui/AppText";
import { createStyles } from "../../../ui/createStyles";

/** The title and description of `step`, and a `note` on when its value does not apply. */
export function StepQuestion({ step, format, note }) {
  const styles = useStyles();
  const t = useTranslate();
  const { isTV } = useLayout();

  return (
    <View style={styles.question}>
      <AppText variant={isTV ? "title" : "heading"} role="heading" align="center">
        {t(`builder.steps.${step}.title`)}
      </AppText>
      <AppText color={COLORS.textSecondary} align="center">
        {t(`builder.steps.${step}.description`, { context: format })}
      </AppText>
      {note && (
        <AppText variant="caption" color={COLORS.warning} align="center">
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((layout) => ({
  question: { gap: layout.isPhoneLandscape ? 0 : SPACING.xs },
}));
