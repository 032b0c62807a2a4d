import { FOCUS_AREAS } from "../../../constants/focusAreas";
import { LESSON_IDS } from "../../../constants/lessons";
import { findNextLessonId, listLessonGroups } from "../../../domain/lessons/lessonOrder";

describe("listLessonGroups", () => {
  test("returns the five topics without a focus area", () => {
    expect(listLessonGroups([]).map(({ id }) => id)).toEqual([
      "thinking",
      "habits",
      "anxiety",
      "body",
      "stayingWell",
    ]);
  });

  test("puts the group of a focus area first", () => {
    expect(listLessonGroups(["insomnia"])[0]).toEqual({
      id: "insomnia",
      isFocusArea: true,
      lessonIds: ["sleep", "breathing"],
    });
  });

  test("keeps a lesson of two focus areas in the first one", () => {
    expect(listLessonGroups(["anxiety", "ocd"])[1].lessonIds).toEqual(["erp"]);
  });

  test("lists each lesson once with every focus area chosen", () => {
    const lessonIds = listLessonGroups(FOCUS_AREAS).flatMap((group) => group.lessonIds);

    expect(lessonIds.sort()).toEqual([...LESSON_IDS].sort());
  });
});

describe("findNextLessonId", () => {
  test("returns the first unread lesson of the focus area", () => {
    expect(findNextLessonId({ focusAreas: ["cravings"], readLessonIds: ["urgeSurfing"] })).toBe(
      "relapse",
    );
  });

  test("continues after currentLessonId", () => {
    expect(findNextLessonId({ focusAreas: [], readLessonIds: [], currentLessonId: "panic" })).toBe(
      "breathing",
    );
  });

  test("wraps around after the last lesson", () => {
    expect(
      findNextLessonId({ focusAreas: [], readLessonIds: [], currentLessonId: "relapse" }),
    ).toBe("cbt");
  });

  test("returns undefined when only currentLessonId is unread", () => {
    const readLessonIds = LESSON_IDS.slice(1);

    expect(
      findNextLessonId({ focusAreas: [], readLessonIds, currentLessonId: "cbt" }),
    ).toBeUndefined();
  });
});
