import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LESSONS } from "../../constants/lessons";
import { useLessonReader } from "../../hooks/lessons/useLessonReader";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/RowGroup";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { Section } from "../ui/Section";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";
import { LESSON_APPEARANCE } from "./lessonAppearance";
import { LessonBanner } from "./LessonBanner";
import { ExampleCallout, HelpCallout, KeyPointsCallout } from "./LessonCallouts";
import { LessonDiagram } from "./LessonDiagram";
import { LessonRow } from "./LessonRow";
import { ReadingText } from "./ReadingText";

// A lesson is read once less than this share of the viewport height is left to scroll.
const READ_THRESHOLD = 0.5;

export function LessonReader({ lessonId }) {
  const { t } = useTranslation("lessons");
  const { text, isRead, nextLessonId, markRead, openTool } = useLessonReader(lessonId);
  const isCompact = useIsCompactLayout();
  const { tone } = LESSON_APPEARANCE[lessonId];

  const renderSection = ({ item: { heading, paragraphs }, index }) => (
    <View className="gap-4 py-3">
      <Typography variant="prompt" role="heading">
        {heading}
      </Typography>
      {paragraphs.map((paragraph) => (
        <ReadingText key={paragraph}>{paragraph}</ReadingText>
      ))}
      {index === 0 && <LessonDiagram lessonId={lessonId} tone={tone} />}
    </View>
  );

  return (
    <ListScreenLayout
      header={<StackHeader title={t(`topics.${LESSONS[lessonId].topic}`)} />}
      data={text.sections}
      keyExtractor={(section) => section.heading}
      renderItem={renderSection}
      onEndReached={markRead}
      onEndReachedThreshold={READ_THRESHOLD}
      listFooter={
        <View className="gap-3 pt-3">
          <ExampleCallout example={text.example} tone={tone} />
          <KeyPointsCallout keyPoints={text.keyPoints} tone={tone} />
          {text.helpAdvice && <HelpCallout advice={text.helpAdvice} />}
          <Button label={text.actionLabel} className="mt-2" onPress={openTool} />
          {nextLessonId && (
            <Section title={t("reader.nextLesson")}>
              <RowGroup>
                <LessonRow
                  lessonId={nextLessonId}
                  onPress={() => router.replace(`/lessons/${nextLessonId}`)}
                />
              </RowGroup>
            </Section>
          )}
        </View>
      }
    >
      <LessonBanner lessonId={lessonId} className="rounded-card" />
      <View className="gap-2 py-2">
        <Typography variant="overline" tone={tone}>
          {t(isRead ? "readingTimeRead" : "readingTime", { minutes: text.readingMinutes })}
        </Typography>
        <Typography variant={isCompact ? "prompt" : "title"} role="heading">
          {text.title}
        </Typography>
      </View>
      <ReadingText tone="textStrong">{text.introduction}</ReadingText>
    </ListScreenLayout>
  );
}
