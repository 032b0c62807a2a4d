import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LESSON_DIAGRAMS } from "../../constants/lessonDiagrams";
import { useFormatters } from "../../context/FormattersContext";
import { DISTORTIONS } from "../../domain/thoughts/schemas";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { Typography } from "../ui/Typography";
import { CurveDiagram } from "./CurveDiagram";
import { CycleDiagram } from "./CycleDiagram";

function BarDiagram({ bars, labels, tone }) {
  const { formatNumber } = useFormatters();
  return bars.map(({ id, value }) => (
    <View key={id} className="gap-1.5">
      <View className="flex-row items-end justify-between gap-3">
        <Typography tone="textStrong" className="flex-1">
          {labels.bars[id]}
        </Typography>
        <Typography variant="control" tone={tone}>
          {formatNumber(value)}
        </Typography>
      </View>
      <View aria-hidden>
        <ProgressBar progress={value / 100} tone={tone} />
      </View>
    </View>
  ));
}

// The names and examples are those of the thought record, so the two always agree.
function DistortionList({ tone }) {
  const { t } = useTranslation("thoughts");
  return DISTORTIONS.map((distortion) => (
    <View key={distortion} accessible className="gap-0.5 border-t border-divider pt-3">
      <Typography variant="control" tone={tone}>
        {t(`distortions.${distortion}.name`)}
      </Typography>
      <Typography>{t(`distortions.${distortion}.example`)}</Typography>
    </View>
  ));
}

/** Renders the diagram of `lessonId`, or nothing for a lesson without one. */
export function LessonDiagram({ lessonId, tone }) {
  const { t } = useTranslation("lessons");
  const diagram = LESSON_DIAGRAMS[lessonId];
  if (!diagram) return null;
  const labels = t(`diagrams.${lessonId}`, { returnObjects: true });
  return (
    <Card title={labels.title} className="mt-2">
      {diagram.type === "cycle" && <CycleDiagram steps={Object.values(labels.steps)} tone={tone} />}
      {diagram.type === "curves" && (
        <CurveDiagram curves={diagram.curves} labels={labels} tone={tone} />
      )}
      {diagram.type === "bars" && <BarDiagram bars={diagram.bars} labels={labels} tone={tone} />}
      {diagram.type === "distortions" && <DistortionList tone={tone} />}
      {labels.caption && <Typography variant="detail">{labels.caption}</Typography>}
    </Card>
  );
}
