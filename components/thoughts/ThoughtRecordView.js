import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useRecordDeletion } from "../../hooks/tools/useRecordDeletion";
import { LabelledText } from "../tools/LabelledText";
import { RecordScreen } from "../tools/RecordScreen";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { Typography } from "../ui/Typography";

function RatingBar({ label, value, tone }) {
  return (
    <View className="gap-1">
      <View className="flex-row items-baseline justify-between gap-3">
        <Typography className="shrink">{label}</Typography>
        <Typography variant="title" tone={tone}>
          {value}
        </Typography>
      </View>
      <ProgressBar progress={value / 100} label={label} tone={tone} />
    </View>
  );
}

export function ThoughtRecordView({ record }) {
  const { t } = useTranslation("thoughts");
  const { formatTimestamp } = useFormatters();
  const deletion = useRecordDeletion({
    namespace: "thoughts",
    collectionName: "thoughtRecords",
    record,
  });
  const { emotionBefore, emotionAfter, distortion } = record;

  return (
    <RecordScreen
      {...deletion}
      title={t("tools:tiles.thoughts.title")}
      editPath={`/thoughts/${record.id}/edit`}
    >
      <Card title={record.emotionName} detail={formatTimestamp(record.at)}>
        <RatingBar label={t("tools:before")} value={emotionBefore} tone="textSubtle" />
        <RatingBar label={t("tools:after")} value={emotionAfter} tone="therapy" />
        <Typography className="pt-1">
          {t(emotionAfter < emotionBefore ? "result.lower" : "result.notLower")}
        </Typography>
      </Card>
      <View className="rounded-card bg-therapyTint p-4">
        <LabelledText label={t("fields.reframe")} labelTone="therapy" text={record.reframe} />
      </View>
      <Card>
        <LabelledText label={t("fields.situation")} text={record.situation} />
        <View className="h-px bg-divider" />
        <LabelledText label={t("fields.thought")} text={record.thought} />
        <View className="h-px bg-divider" />
        <LabelledText label={t("fields.distortion")} text={t(`distortions.${distortion}.name`)} />
      </Card>
    </RecordScreen>
  );
}
