import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLessonText } from "../../hooks/lessons/useLessonText";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";
import { LESSON_APPEARANCE } from "./lessonAppearance";
import { LessonBanner } from "./LessonBanner";

export function NextLessonCard({ lessonId, isFirst, onPress }) {
  const { t } = useTranslation("lessons");
  const { title, summary, readingMinutes } = useLessonText(lessonId);
  const overline = t(isFirst ? "list.startHere" : "list.upNext", { minutes: readingMinutes });
  return (
    <Touchable
      aria-label={[overline, title, summary].join(", ")}
      className={`overflow-hidden ${CARD_SURFACE_CLASS}`}
      onPress={onPress}
    >
      <LessonBanner lessonId={lessonId} />
      <View className="gap-1 p-4">
        <Typography variant="overline" tone={LESSON_APPEARANCE[lessonId].tone}>
          {overline}
        </Typography>
        <Typography variant="prompt">{title}</Typography>
        <Typography>{summary}</Typography>
      </View>
    </Touchable>
  );
}
