import { HABIT_TEMPLATES } from "../../../constants/habitTemplates";
import { LANGUAGES } from "../../../constants/languages";
import { countResumptions, isReturningAfterAbsence } from "../../../domain/habits/history";
import { habitFormSchema } from "../../../domain/habits/schemas";
import { createTemplateValues, groupTemplates } from "../../../domain/habits/templates";
import { createI18n } from "../../../runtime/createI18n";
import { TODAY } from "../../support/clock";
import { createHabitFixture } from "../../support/fixtures";

function createInput({ loggedDates, freezes = [], ...habitOverrides }) {
  return {
    habit: createHabitFixture({ startDate: "2027-01-01", ...habitOverrides }),
    tierByDate: new Map(loggedDates.map((date) => [date, "bronze"])),
    freezes,
    today: TODAY,
  };
}

describe("countResumptions", () => {
  test("counts each log that follows a missed day", () => {
    const loggedDates = ["2027-01-01", "2027-01-03", "2027-01-04", "2027-01-09"];

    expect(countResumptions(createInput({ loggedDates }))).toBe(2);
  });

  test("does not count a log that follows a freeze", () => {
    const freezes = [{ startDate: "2027-01-02", endDate: "2027-01-05" }];

    expect(
      countResumptions(createInput({ loggedDates: ["2027-01-01", "2027-01-06"], freezes })),
    ).toBe(0);
  });
});

describe("isReturningAfterAbsence", () => {
  test("is true after three missed days", () => {
    expect(isReturningAfterAbsence([createInput({ loggedDates: ["2027-01-07"] })])).toBe(true);
  });

  test("is false after two missed days", () => {
    expect(isReturningAfterAbsence([createInput({ loggedDates: ["2027-01-08"] })])).toBe(false);
  });

  test("is false between the days of a weekly habit", () => {
    expect(
      isReturningAfterAbsence([createInput({ loggedDates: ["2027-01-04"], scheduleDays: [1] })]),
    ).toBe(false);
  });
});

describe("habit templates", () => {
  test.each(LANGUAGES)("every template is a valid habit in %s", (language) => {
    const { t } = createI18n(language);

    const invalidTemplates = HABIT_TEMPLATES.filter(
      (template) => !habitFormSchema.safeParse(createTemplateValues(template, t)).success,
    );

    expect(invalidTemplates).toEqual([]);
  });

  test("groupTemplates suggests the template that matches most focus areas first", () => {
    expect(groupTemplates(["adhd", "insomnia"]).suggested[0].id).toBe("windDown");
  });
});
