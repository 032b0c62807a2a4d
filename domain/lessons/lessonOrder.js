import { LESSON_IDS, LESSON_IDS_BY_FOCUS_AREA, LESSONS } from "../../constants/lessons";
import { groupBy } from "../../utils/collections";

export function isLessonId(id) {
  return LESSON_IDS.includes(id);
}

function listOrderedLessonIds(focusAreas) {
  const focusLessonIds = focusAreas.flatMap((focusArea) => LESSON_IDS_BY_FOCUS_AREA[focusArea]);
  return [...new Set([...focusLessonIds, ...LESSON_IDS])];
}

/**
 * Returns `{ id, isFocusArea, lessonIds }` for each of `focusAreas`, then for each topic.
 * A lesson is only in the first group that includes it, and a group with no lesson is omitted.
 */
export function listLessonGroups(focusAreas) {
  const findFocusArea = (lessonId) =>
    focusAreas.find((focusArea) => LESSON_IDS_BY_FOCUS_AREA[focusArea].includes(lessonId));
  const lessonIds = listOrderedLessonIds(focusAreas);
  const focusGroups = groupBy(lessonIds.filter(findFocusArea), findFocusArea);
  const topicGroups = groupBy(
    lessonIds.filter((lessonId) => !findFocusArea(lessonId)),
    (lessonId) => LESSONS[lessonId].topic,
  );
  return [
    ...[...focusGroups].map(([id, ids]) => ({ id, isFocusArea: true, lessonIds: ids })),
    ...[...topicGroups].map(([id, ids]) => ({ id, isFocusArea: false, lessonIds: ids })),
  ];
}

/**
 * Returns the first unread lesson in list order, or undefined when none is left.
 * With `currentLessonId`, the search starts after that lesson, wraps around and excludes it.
 */
export function findNextLessonId({ focusAreas, readLessonIds, currentLessonId }) {
  const lessonIds = listOrderedLessonIds(focusAreas);
  const startIndex = lessonIds.indexOf(currentLessonId) + 1;
  return [...lessonIds.slice(startIndex), ...lessonIds.slice(0, startIndex)].find(
    (lessonId) => lessonId !== currentLessonId && !readLessonIds.includes(lessonId),
  );
}
