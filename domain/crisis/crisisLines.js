import { CRISIS_LINES_BY_COUNTRY, OTHER_COUNTRY } from "../../constants/crisisLines";
import { countryField } from "./schemas";

/** Returns the chosen country, else the device's region, else OTHER_COUNTRY. Never the language. */
export function resolveCountry({ chosenCountry, regionCode }) {
  return countryField.safeParse(chosenCountry ?? regionCode).data ?? OTHER_COUNTRY;
}

function removeSeparators(number) {
  return number.replace(/[ -]/g, "");
}

export function createContactUrl({ number, isText, keyword }) {
  if (!isText) return `tel:${removeSeparators(number)}`;
  return `sms:${removeSeparators(number)}${keyword ? `?body=${keyword}` : ""}`;
}

/** A phone may refuse a tel: link that contains an asterisk. */
export function isManualDialNumber(number) {
  return number.includes("*");
}

/**
 * Returns `{ mainLine, otherLines, emergencyLine }` for `country`; a missing line is null.
 * `cachedCrisis` is added only for its own country, and never in place of a bundled line.
 */
export function getCrisisLines(country, cachedCrisis) {
  const cachedLine = cachedCrisis?.country === country ? cachedCrisis : null;
  const entry = CRISIS_LINES_BY_COUNTRY[country];
  if (!entry) return { mainLine: cachedLine, otherLines: [], emergencyLine: null };

  const { mainLine, otherLines = [], emergencyNumber, emergencyNote, isAmbulance } = entry;
  const bundledUrls = [mainLine, ...otherLines].map(createContactUrl);
  const hasNewLine = cachedLine !== null && !bundledUrls.includes(createContactUrl(cachedLine));
  return {
    mainLine,
    otherLines: hasNewLine ? [cachedLine, ...otherLines] : otherLines,
    emergencyLine: { number: emergencyNumber, note: emergencyNote, isAmbulance },
  };
}
