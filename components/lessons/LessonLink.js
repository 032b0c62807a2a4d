import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import { useTranslation } from "react-i18next";
import { useLessonText } from "../../hooks/lessons/useLessonText";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

/** A card of one row that opens the lesson `lessonId` from a tool or diary. */
export function LessonLink({ lessonId }) {
  const { t } = useTranslation("lessons");
  const { title, readingMinutes } = useLessonText(lessonId);
  return (
    <RowGroup>
      <ListRow
        icon={BookOpen}
        title={title}
        subtitle={t("lessonLength", { minutes: readingMinutes })}
        onPress={() => router.navigate(`/lessons/${lessonId}`)}
      />
    </RowGroup>
  );
}
