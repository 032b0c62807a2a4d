import { CRISIS_LINES_BY_COUNTRY } from "../../constants/crisisLines";
import { normalizeSearchText } from "../searchText";

/** Returns the bundled countries with a name in `listNames(country)` that contains `query`. */
export function searchCountries(query, listNames) {
  const normalizedQuery = normalizeSearchText(query.trim());
  return Object.keys(CRISIS_LINES_BY_COUNTRY).filter((country) =>
    listNames(country).some((name) => normalizeSearchText(name).includes(normalizedQuery)),
  );
}
