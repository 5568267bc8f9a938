import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { i18n } from "../i18n";

const TranslationContext = createContext(null);

/** Subscribes to i18next once for the app, since `useTranslation` copies the instance on every mount. */
export function TranslationProvider({ children }) {
  const { t } = useTranslation(undefined, { i18n });
  return <TranslationContext value={t}>{children}</TranslationContext>;
}

/** Returns i18next's `t` for the current language. */
export function useTranslate() {
  return useContext(TranslationContext);
}
