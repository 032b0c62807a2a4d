import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LessonLink } from "../../../components/lessons/LessonLink";
import { TierContent } from "../../../components/relapse/TierContent";
import { TierPicker } from "../../../components/relapse/TierPicker";
import { DeleteRow, RecordHeader } from "../../../components/tools/RecordScreen";
import { ToolIntroScreen } from "../../../components/tools/ToolIntroScreen";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { Typography } from "../../../components/ui/Typography";
import { useFormatters } from "../../../context/FormattersContext";
import { PLAN_SECTIONS } from "../../../domain/relapse/plan";
import { useRelapsePlan } from "../../../hooks/relapse/useRelapsePlan";

export default function RelapsePlanScreen() {
  const { t } = useTranslation("relapse");
  const { formatTimestamp } = useFormatters();
  const { plan, hasDraft, tier, setTier, requestDelete } = useRelapsePlan();

  if (!plan) {
    return (
      <ToolIntroScreen
        namespace="relapse"
        lessonId="relapse"
        actionLabel={hasDraft ? t("tools:continueDraft") : t("create")}
        onAction={() => router.navigate("/relapse/edit")}
      />
    );
  }
  const firstSection = PLAN_SECTIONS.find((section) => section.tier === tier);
  return (
    <ScreenLayout
      header={
        <RecordHeader
          title={t("tools:tiles.relapse.title")}
          editPath={`/relapse/edit?section=${firstSection.name}`}
        />
      }
    >
      <Typography variant="prompt" role="heading">
        {t("question")}
      </Typography>
      <TierPicker label={t("question")} value={tier} onChange={setTier} />
      <TierContent plan={plan} tier={tier} />
      {/* Yellow and Red are read on a bad day, so they hold nothing but the plan. */}
      {tier === "green" && (
        <>
          <LessonLink lessonId="relapse" />
          <Typography variant="detail">
            {t("updated", { date: formatTimestamp(plan.updatedAt) })}
          </Typography>
          <DeleteRow label={t("delete.action")} onPress={requestDelete} />
        </>
      )}
    </ScreenLayout>
  );
}
