import { COLORS } from "../../constants/colors";
import { MAX_ROUTINE_COUNT } from "../../constants/limits";
import { ICON_SIZES, SIZES } from "../../constants/sizes";
import { SPACING } from "../../constants/spacing";
import { useServices } from "../../context/ServicesContext";
import { useTranslate } from "../../context/TranslationContext";
import { NEW_ROUTINE_FOCUS_ID } from "../../hooks/HomeScreen/useRoutineList";
import { AppText } from "../../ui/AppText";
import { createStyles } from "../../ui/createStyles";
import { Focusable } from "../../ui/Focusable";
import { Icon } from "../../ui/Icon";

export function NewRoutineCard({ limitName, onPress }) {
  const styles = useStyles();
  const t = useTranslate();
  const { audio } = useServices();
  const title = t("home.newRoutine");
  const isDisabled = Boolean(limitName);
  const limitHint = limitName && t(`home.limitHints.${limitName}`, { count: MAX_ROUTINE_COUNT });

  return (
    <Focusable
      focusId={NEW_ROUTINE_FOCUS_ID}
      label={isDisabled ? `${title}, ${limitHint}` : title}
      style={styles.card}
      focusedStyle={styles.focusedCard}
      onPress={isDisabled ? audio.playLimitTone : onPress}
    >
      {(isFocused) => {
        const color = isDisabled && !isFocused ? COLORS.textSecondary : COLORS.text;
        return (
          <>
            <Icon
              name={isDisabled ? "lock-closed" : "add"}
              size={isDisabled ? ICON_SIZES.md : ICON_SIZES.xl}
              color={color}
            />
            <AppText variant="label" align="center" color={color}>
              {title}
            </AppText>
            {isDisabled && (
              <AppText variant="caption" align="center" color={color}>
                {limitHint}
              </AppText>
            )}
          </>
        );
      }}
    </Focusable>
  );
}

const useStyles = createStyles(() => ({
  card: {
    width: SIZES.newRoutineCardWidth,
    height: SIZES.routineCardHeight,
    marginVertical: SPACING.sm,
    padding: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
    borderColor: COLORS.border,
  },
  focusedCard: {
    borderWidth: 0,
    padding: SPACING.xs + SIZES.border,
    backgroundColor: COLORS.surfaceFocused,
  },
}));
