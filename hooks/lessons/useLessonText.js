import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { computeReadingMinutes } from "../../domain/lessons/readingTime";

/** Returns the lesson's entry of lessonTexts.json in the app's language, plus `readingMinutes`. */
export function useLessonText(lessonId) {
  const { t } = useTranslation("lessonTexts");
  return useMemo(() => {
    const lessonText = t(lessonId, { returnObjects: true });
    return { ...lessonText, readingMinutes: computeReadingMinutes(lessonText) };
  }, [t, lessonId]);
}
