import { router } from "expo-router";
import Signpost from "lucide-react-native/icons/signpost";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TOOL_STEP_ROUTES } from "../../constants/suggestions";
import { isLessonId } from "../../domain/lessons/lessonOrder";
import { REQUIRED_ENTRY_COUNT } from "../../domain/sleep/sleepWindow";
import { useLessonText } from "../../hooks/lessons/useLessonText";
import { useSuggestion } from "../../hooks/suggestions/useSuggestion";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { ProgressBar } from "../ui/ProgressBar";
import { Typography } from "../ui/Typography";

function StepContent({ title, message, actionLabel, route, children }) {
  return (
    <>
      <View className="gap-1">
        <Typography variant="heading">{title}</Typography>
        <Typography>{message}</Typography>
      </View>
      {children}
      <Button variant="secondary" label={actionLabel} onPress={() => router.navigate(route)} />
    </>
  );
}

function LessonStep({ lessonId }) {
  const { t } = useTranslation("suggestions");
  const { title, summary, readingMinutes } = useLessonText(lessonId);
  return (
    <StepContent
      title={title}
      message={summary}
      actionLabel={t("readLesson", { minutes: readingMinutes })}
      route={`/lessons/${lessonId}`}
    />
  );
}

function SleepDiaryProgress({ entryCount }) {
  const { t } = useTranslation("suggestions");
  const label = t("sleepProgress", { logged: entryCount, required: REQUIRED_ENTRY_COUNT });
  return (
    <View className="gap-1.5">
      <ProgressBar progress={entryCount / REQUIRED_ENTRY_COUNT} label={label} tone="therapy" />
      <Typography variant="detail">{label}</Typography>
    </View>
  );
}

function ToolStep({ stepId, sleepEntryCount }) {
  const { t } = useTranslation("suggestions");
  return (
    <StepContent
      title={t(`steps.${stepId}.title`)}
      message={t(`steps.${stepId}.message`)}
      actionLabel={t(`steps.${stepId}.action`)}
      route={TOOL_STEP_ROUTES[stepId]}
    >
      {stepId === "keepSleepDiary" && <SleepDiaryProgress entryCount={sleepEntryCount} />}
    </StepContent>
  );
}

export function NextStepCard() {
  const { t } = useTranslation("suggestions");
  const { suggestion, handleDismiss } = useSuggestion();
  if (!suggestion) return null;
  const { stepId, sleepEntryCount } = suggestion;
  return (
    <Card>
      <View className="-my-3 -mr-3 flex-row items-center gap-2">
        <Icon icon={Signpost} size={16} tone="textSubtle" />
        <Typography variant="overline" role="heading" className="flex-1 py-2">
          {t("title")}
        </Typography>
        <IconButton
          variant="plain"
          icon={X}
          tone="textSubtle"
          label={t("dismiss")}
          onPress={handleDismiss}
        />
      </View>
      {isLessonId(stepId) ? (
        <LessonStep lessonId={stepId} />
      ) : (
        <ToolStep stepId={stepId} sleepEntryCount={sleepEntryCount} />
      )}
    </Card>
  );
}
