import { router } from "expo-router";
import { LESSONS } from "../../constants/lessons";
import { useStore } from "../../context/RuntimeContext";
import { findNextLessonId } from "../../domain/lessons/lessonOrder";
import { markLessonRead } from "../../store/lessons";
import { useSetting } from "../useSetting";
import { useLessonText } from "./useLessonText";

export function useLessonReader(lessonId) {
  const store = useStore();
  const focusAreas = useSetting("focusAreas");
  const readLessonIds = useSetting("readLessonIds");
  const markRead = () => markLessonRead(store, lessonId);

  // dismissTo returns to the tool if it is already in the stack, and replaces the lesson otherwise.
  function openTool() {
    markRead();
    router.dismissTo(LESSONS[lessonId].toolRoute);
  }

  return {
    text: useLessonText(lessonId),
    isRead: readLessonIds.includes(lessonId),
    nextLessonId: findNextLessonId({ focusAreas, readLessonIds, currentLessonId: lessonId }),
    markRead,
    openTool,
  };
}
