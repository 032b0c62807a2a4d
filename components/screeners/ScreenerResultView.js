import Equal from "lucide-react-native/icons/equal";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  compareScreenerResults,
  hasSelfHarmAnswer,
  isModerateOrAbove,
} from "../../domain/screeners/interpretation";
import { useScreenerHistory } from "../../hooks/screeners/useScreenerHistory";
import { useRecordDeletion } from "../../hooks/tools/useRecordDeletion";
import { useSetting } from "../../hooks/useSetting";
import { RecordScreen } from "../tools/RecordScreen";
import { Card } from "../ui/Card";
import { FeatureRow } from "../ui/FeatureRow";
import { Notice } from "../ui/Notice";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { Typography } from "../ui/Typography";
import { NextDateRow } from "./NextDateRow";
import { ScreenerScoreCard } from "./ScreenerScoreCard";
import { SelfHarmSupport } from "./SelfHarmSupport";

const ICON_BY_DIRECTION = { lower: TrendingDown, higher: TrendingUp, same: Equal };

function ChangeRow({ previousResult, result }) {
  const { t } = useTranslation("screeners");
  const areScoresHidden = useSetting("areScoresHidden");
  const { direction, pointCount, isReliable } = compareScreenerResults(previousResult, result);
  const hasPointCount = !areScoresHidden && direction !== "same";
  return (
    <FeatureRow
      icon={ICON_BY_DIRECTION[direction]}
      tone="therapy"
      title={
        hasPointCount
          ? t(`change.points.${direction}`, { count: pointCount })
          : t(`change.${direction}`)
      }
      message={t(isReliable ? "change.reliable" : "change.withinVariation")}
    />
  );
}

function AnswerList({ result: { type, answers } }) {
  const { t } = useTranslation("screeners");
  return (
    <Section title={t("result.answers")} footnote={t("credit")}>
      <RowGroup>
        {answers.map((answer, index) => (
          <View key={index} accessible className="gap-1 px-4 py-3">
            <Typography variant="detail">{t(`published.${type}.items.${index + 1}`)}</Typography>
            <Typography variant="control">{t(`published.answers.${answer}`)}</Typography>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

export function ScreenerResultView({ result }) {
  const { t } = useTranslation("screeners");
  const history = useScreenerHistory(result.type);
  const deletion = useRecordDeletion({
    namespace: "screeners",
    collectionName: "screenerResults",
    record: result,
  });
  const previousResult = history.results[history.results.indexOf(result) - 1];
  const isLatest = history.results.at(-1) === result;

  return (
    <RecordScreen
      {...deletion}
      title={t(`names.${result.type}`)}
      editPath={`/screeners/${result.id}/edit`}
    >
      {hasSelfHarmAnswer(result) && <SelfHarmSupport />}
      <ScreenerScoreCard result={result} />
      {isModerateOrAbove(result.band) && (
        <Notice tone="therapy" icon={Stethoscope} message={t("result.talkToSomeone")} />
      )}
      {(previousResult || isLatest) && (
        <Card>
          {previousResult && <ChangeRow previousResult={previousResult} result={result} />}
          {isLatest && <NextDateRow history={history} />}
        </Card>
      )}
      <AnswerList result={result} />
    </RecordScreen>
  );
}
