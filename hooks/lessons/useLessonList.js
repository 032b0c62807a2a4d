import { LESSON_IDS } from "../../constants/lessons";
import { findNextLessonId, listLessonGroups } from "../../domain/lessons/lessonOrder";
import { useSetting } from "../useSetting";

export function useLessonList() {
  const focusAreas = useSetting("focusAreas");
  const readLessonIds = useSetting("readLessonIds");
  return {
    groups: listLessonGroups(focusAreas),
    readLessonIds,
    // A backup from another version can name a lesson that this version does not have.
    readCount: LESSON_IDS.filter((lessonId) => readLessonIds.includes(lessonId)).length,
    nextLessonId: findNextLessonId({ focusAreas, readLessonIds }),
  };
}
