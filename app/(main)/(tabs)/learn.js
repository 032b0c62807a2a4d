import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { AdSlot } from "../../../components/ads/AdSlot";
import { LessonRow } from "../../../components/lessons/LessonRow";
import { NextLessonCard } from "../../../components/lessons/NextLessonCard";
import { Notice } from "../../../components/ui/Notice";
import { RowGroup } from "../../../components/ui/RowGroup";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { TabHeader } from "../../../components/ui/TabHeader";
import { Typography } from "../../../components/ui/Typography";
import { LESSON_IDS } from "../../../constants/lessons";
import { useLessonList } from "../../../hooks/lessons/useLessonList";

function openLesson(lessonId) {
  router.navigate(`/lessons/${lessonId}`);
}

export default function LearnScreen() {
  const { t } = useTranslation("lessons");
  const { groups, readLessonIds, readCount, nextLessonId } = useLessonList();
  const getGroupTitle = ({ id, isFocusArea }) =>
    isFocusArea ? t("list.forYou", { focusArea: t(`common:focusAreas.${id}`) }) : t(`topics.${id}`);

  return (
    <ScreenLayout isTab>
      <TabHeader
        title={t("common:tabs.learn")}
        subtitle={t(readCount > 0 ? "list.progress" : "list.subtitle", {
          read: readCount,
          total: LESSON_IDS.length,
        })}
      />
      {nextLessonId ? (
        <NextLessonCard
          lessonId={nextLessonId}
          isFirst={readCount === 0}
          onPress={() => openLesson(nextLessonId)}
        />
      ) : (
        <Notice
          tone="progress"
          icon={CircleCheck}
          title={t("list.allRead.title")}
          message={t("list.allRead.message")}
        />
      )}
      {groups.map((group) => (
        <Section key={group.lessonIds[0]} title={getGroupTitle(group)}>
          <RowGroup>
            {group.lessonIds.map((lessonId) => (
              <LessonRow
                key={lessonId}
                lessonId={lessonId}
                isRead={readLessonIds.includes(lessonId)}
                onPress={() => openLesson(lessonId)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Typography variant="detail">{t("list.disclaimer")}</Typography>
      <AdSlot />
    </ScreenLayout>
  );
}
