import * as limits from "../../constants/limits";
import { useServices } from "../../context/ServicesContext";
import { useCurrentToast } from "../../context/ToastContext";
import { useTranslate } from "../../context/TranslationContext";

const COUNTS_BY_LIMIT = {
  blocks: limits.MAX_BLOCK_COUNT,
  blockItems: limits.MAX_BLOCK_ITEM_COUNT,
  listItems: limits.MAX_LIST_ITEM_COUNT,
  routineItems: limits.MAX_ROUTINE_ITEM_COUNT,
  routines: limits.MAX_ROUTINE_COUNT,
};

/** Returns showLimit(name, values), which sounds the limit tone and says why, from "limits" in the locale. */
export function useShowLimit() {
  const t = useTranslate();
  const { audio } = useServices();
  const currentToast = useCurrentToast();

  return function showLimit(name, values) {
    audio.playLimitTone();
    const title = t(`limits.${name}.title`, { max: COUNTS_BY_LIMIT[name], ...values });
    // A held key reaches the same limit again and again.
    if (currentToast.getValue()?.title === title) return;
    const message = t(`limits.${name}.message`, { defaultValue: "" }) || undefined;
    currentToast.setValue({ icon: "information-circle", tone: "warning", title, message });
  };
}
