import "intl-pluralrules";
import { createInstance } from "i18next";
import { DEFAULT_LANGUAGE } from "../constants/languages";
import { resources } from "../locales/resources";

/** Each locale file is a namespace: `t("habits:editor.title")`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: "common",
    initAsync: false,
    // React Native does not interpret markup. The therapist report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
