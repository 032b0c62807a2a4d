import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SENSES } from "../../domain/grounding/senses";
import { useExerciseCue } from "../../hooks/calming/useExerciseCue";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { BackgroundGlow } from "../calming/BackgroundGlow";
import { ExerciseHeader } from "../calming/ExerciseHeader";
import { GuidanceText } from "../calming/GuidanceText";
import { useIllustrationSize } from "../calming/useIllustrationSize";
import { Button } from "../ui/Button";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StepProgress } from "../ui/StepProgress";
import { Typography } from "../ui/Typography";
import { SenseButton } from "./SenseButton";

export function GroundingSenseView({ sense, senseIndex, noticedCount, countItem, skip, close }) {
  const { t } = useTranslation("grounding");
  const size = useIllustrationSize(useIsCompactLayout() ? 0.27 : 0.35);
  const title = t(`senses.${sense.id}.title`);
  const message = t(`senses.${sense.id}.message`);
  useExerciseCue(`${title}. ${message}`, { isSpoken: true });

  return (
    <ScreenLayout
      background={<BackgroundGlow />}
      header={<ExerciseHeader title={t("title")} cue="voice" onClose={close} />}
      footer={<Button variant="plain" label={t("skip")} onPress={skip} />}
    >
      <StepProgress stepIndex={senseIndex} stepCount={SENSES.length} />
      <View className="grow items-center justify-evenly gap-3">
        <GuidanceText title={title} message={message} />
        <SenseButton sense={sense} noticedCount={noticedCount} size={size} onPress={countItem} />
        <Typography className="text-center">{t("tapHint")}</Typography>
      </View>
    </ScreenLayout>
  );
}
