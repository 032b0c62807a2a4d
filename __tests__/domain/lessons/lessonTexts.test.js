import { LANGUAGES } from "../../../constants/languages";
import { LESSON_IDS } from "../../../constants/lessons";
import { computeReadingMinutes, countWords } from "../../../domain/lessons/readingTime";
import { resources } from "../../../locales/resources";

test("countWords counts the words of nested strings", () => {
  expect(countWords({ title: "Two words", sections: [{ paragraphs: ["Three more words"] }] })).toBe(
    5,
  );
});

test("computeReadingMinutes rounds 261 words up to 3 minutes", () => {
  expect(computeReadingMinutes(Array(261).fill("word"))).toBe(3);
});

test("there are 18 lessons", () => {
  expect(LESSON_IDS).toHaveLength(18);
});

describe.each(LANGUAGES)("%s", (language) => {
  const { lessonTexts } = resources[language];

  test("lessonTexts has exactly the lessons of LESSON_IDS", () => {
    expect(Object.keys(lessonTexts)).toEqual(LESSON_IDS);
  });

  test.each(LESSON_IDS)("%s has 250 to 400 words without its title and labels", (lessonId) => {
    const { title, summary, actionLabel, ...body } = lessonTexts[lessonId];

    expect(countWords(body)).toBeGreaterThanOrEqual(250);
    expect(countWords(body)).toBeLessThanOrEqual(400);
  });

  test("regularEating names calories, weight and portions in one sentence only", () => {
    const sentences = JSON.stringify(lessonTexts.regularEating).split(".");
    const quantityPattern = /[ck]alor|weigh|peso|poids|gewicht|por[tcç]i?[oóõ]/i;

    expect(sentences.filter((sentence) => quantityPattern.test(sentence))).toHaveLength(1);
  });
});

test.each(LESSON_IDS)("%s has an example, three key points and a button label", (lessonId) => {
  expect(resources.en.lessonTexts[lessonId]).toMatchObject({
    example: expect.any(String),
    keyPoints: [expect.any(String), expect.any(String), expect.any(String)],
    actionLabel: expect.any(String),
  });
});
