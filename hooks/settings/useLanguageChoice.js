import { useTranslation } from "react-i18next";
import { LANGUAGES } from "../../constants/languages";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { selectLanguage, updateSettings } from "../../store/settings";

/** Returns the props of an OptionSheet or OptionRow that changes the language. */
export function useLanguageChoice() {
  const { t } = useTranslation("settings");
  const store = useStore();
  return {
    title: t("language"),
    options: LANGUAGES.map((language) => ({
      value: language,
      label: t("languageName", { lng: language }),
    })),
    value: useSelector(selectLanguage),
    onChange: (locale) => updateSettings(store, { locale }),
  };
}
