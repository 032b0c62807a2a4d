import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { useLessonText } from "../../hooks/lessons/useLessonText";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Icon } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ListRow } from "../ui/ListRow";
import { LESSON_APPEARANCE } from "./lessonAppearance";

export function LessonRow({ lessonId, isRead = false, onPress }) {
  const { t } = useTranslation("lessons");
  const { title, readingMinutes } = useLessonText(lessonId);
  const isCompact = useIsCompactLayout();
  return (
    <ListRow
      leading={<IconTile {...LESSON_APPEARANCE[lessonId]} size={isCompact ? 32 : 44} />}
      title={title}
      subtitle={t(isRead ? "readingTimeRead" : "readingTime", { minutes: readingMinutes })}
      trailing={isRead ? <Icon icon={CircleCheck} tone="progress" /> : undefined}
      onPress={onPress}
    />
  );
}
