import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LadderRung } from "../../../components/exposures/LadderRung";
import { SafetyNotice } from "../../../components/exposures/SafetyNotice";
import { LessonLink } from "../../../components/lessons/LessonLink";
import { OpenExposureRow } from "../../../components/tools/RunningTimers";
import { ToolIntroScreen } from "../../../components/tools/ToolIntroScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { ProgressBar } from "../../../components/ui/ProgressBar";
import { ListScreenLayout } from "../../../components/ui/ScreenLayout";
import { StackHeader } from "../../../components/ui/StackHeader";
import { Typography } from "../../../components/ui/Typography";
import { useItemExposures, useLadder, useToggleDone } from "../../../hooks/exposures/useLadder";
import { useOpenExposure } from "../../../hooks/exposures/useOpenExposure";

const openForm = () => router.navigate("/exposures/ladder/new");

export default function LadderScreen() {
  const { t } = useTranslation("exposures");
  const { hardestFirstItems, nextItem, doneCount } = useLadder();
  const getExposures = useItemExposures();
  const toggleDone = useToggleDone();
  const openExposure = useOpenExposure();
  const itemCount = hardestFirstItems.length;
  const progressText = t("ladder.progress", { doneCount, count: itemCount });

  if (itemCount === 0) {
    return (
      <ToolIntroScreen
        namespace="exposures"
        lessonId="erp"
        actionLabel={t("ladder.add")}
        onAction={openForm}
      >
        <SafetyNotice />
      </ToolIntroScreen>
    );
  }
  return (
    <ListScreenLayout
      header={<StackHeader title={t("tools:tiles.exposures.title")} />}
      footer={<Button label={t("ladder.add")} onPress={openForm} />}
      data={hardestFirstItems}
      renderItem={({ item, index }) => (
        <LadderRung
          item={item}
          exposureCount={getExposures(item.id).length}
          isNext={item === nextItem}
          isFirst={index === 0}
          isLast={index === itemCount - 1}
          onToggleDone={toggleDone}
        />
      )}
      listFooter={
        <View className="gap-3 pt-4">
          <SafetyNotice />
          <LessonLink lessonId="suds" />
          <LessonLink lessonId="erp" />
        </View>
      }
    >
      {openExposure && <OpenExposureRow exposure={openExposure} />}
      <Card title={progressText}>
        <ProgressBar progress={doneCount / itemCount} label={progressText} tone="therapy" />
        <Typography variant="detail">{t("ladder.hint")}</Typography>
      </Card>
    </ListScreenLayout>
  );
}
