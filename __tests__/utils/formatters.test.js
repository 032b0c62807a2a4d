import { createI18n } from "../../runtime/createI18n";
import { createFormatters, formatTimerValue } from "../../utils/formatters";

function createTestFormatters({ language = "en", ...overrides } = {}) {
  const { t } = createI18n(language);
  const defaults = {
    uses24HourClock: true,
    timeZone: "UTC",
    dayStartTime: "00:00",
    today: "2027-01-11",
  };
  return createFormatters({ t, languageTag: language, ...defaults, ...overrides });
}

test("formatTimestamp puts 01:30 on the previous day when the day starts at 04:00", () => {
  const { formatTimestamp } = createTestFormatters({ dayStartTime: "04:00" });

  expect(formatTimestamp("2027-01-11T01:30:00.000Z")).toBe("Yesterday, 01:30");
});

test("formatTime follows a 12-hour clock", () => {
  expect(createTestFormatters({ uses24HourClock: false }).formatTime("19:05")).toMatch(
    /^7:05\sPM$/,
  );
});

test("formatNumber uses the separators of the language", () => {
  expect(createTestFormatters({ language: "de" }).formatNumber(1234.5, 1)).toBe("1.234,5");
});

test("formatTimerValue adds hours from 3600 seconds", () => {
  expect(formatTimerValue(3605)).toBe("1:00:05");
});
