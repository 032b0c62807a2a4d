import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGES } from "../../constants/languages";
import { searchCountries } from "../../domain/crisis/countrySearch";

/** Returns the matching `countries` as `{ code, name }`, sorted by name in the app's language. */
export function useCountrySearch() {
  const { t, i18n } = useTranslation("crisis");
  const [query, setQuery] = useState("");
  const collator = useMemo(() => new Intl.Collator(i18n.language), [i18n.language]);

  function listNames(code) {
    const names = LANGUAGES.map((language) => t(`countries.${code}`, { lng: language }));
    return [code, ...names, t(`countryAliases.${code}`, { defaultValue: code })];
  }

  const countries = searchCountries(query, listNames)
    .map((code) => ({ code, name: t(`countries.${code}`) }))
    .sort((first, second) => collator.compare(first.name, second.name));
  return { query, setQuery, countries };
}
