import { CRISIS_LINES_BY_COUNTRY } from "../../constants/crisisLines";

function removeCaseAndAccents(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns the bundled countries with a name in `listNames(country)` that contains `query`. */
export function searchCountries(query, listNames) {
  const normalizedQuery = removeCaseAndAccents(query.trim());
  return Object.keys(CRISIS_LINES_BY_COUNTRY).filter((country) =>
    listNames(country).some((name) => removeCaseAndAccents(name).includes(normalizedQuery)),
  );
}
