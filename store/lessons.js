import { updateSettings } from "./settings";

export function markLessonRead(store, lessonId) {
  const { readLessonIds } = store.getState().settings;
  if (readLessonIds.includes(lessonId)) return store.flush();
  return updateSettings(store, { readLessonIds: [...readLessonIds, lessonId] });
}
