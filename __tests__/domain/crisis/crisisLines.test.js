import { CRISIS_LINES_BY_COUNTRY } from "../../../constants/crisisLines";
import { getCrisisLines } from "../../../domain/crisis/crisisLines";
import { resources } from "../../../locales/resources";

const CACHED_LINE = { country: "JP", number: "0120 000 000", label: "Example Helpline" };

test("the table has 28 countries, each with a name", () => {
  const countries = Object.keys(CRISIS_LINES_BY_COUNTRY);

  expect(countries).toHaveLength(28);
  expect(Object.keys(resources.en.crisis.countries)).toEqual(countries);
});

test("getCrisisLines ignores the cached line of another country", () => {
  expect(getCrisisLines("FR", CACHED_LINE).otherLines).toEqual([]);
});

test("getCrisisLines omits a cached line that repeats a bundled number", () => {
  const cachedLine = { ...CACHED_LINE, country: "FR", number: "31 14" };

  expect(getCrisisLines("FR", cachedLine).otherLines).toEqual([]);
});

test("getCrisisLines uses the cached line for a country outside the table", () => {
  expect(getCrisisLines("JP", CACHED_LINE)).toEqual({
    mainLine: CACHED_LINE,
    otherLines: [],
    emergencyLine: null,
  });
});
