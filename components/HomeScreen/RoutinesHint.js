import { COLORS } from "../../constants/colors";
import { useTranslate } from "../../context/TranslationContext";
import { AppText } from "../../ui/AppText";

/** What shows in place of the routines: the first-run hint, or why they cannot be read. */
export function RoutinesHint({ readError, align }) {
  const t = useTranslate();
  return (
    <>
      <AppText variant="label" align={align} color={readError ? COLORS.warning : COLORS.text}>
        {t(readError ? `storage.states.${readError}.title` : "home.emptyTitle")}
      </AppText>
      <AppText variant="caption" align={align} color={COLORS.textSecondary}>
        {t(readError ? `storage.states.${readError}.message` : "home.emptyHint")}
      </AppText>
    </>
  );
}
