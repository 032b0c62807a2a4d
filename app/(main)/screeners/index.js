import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LessonLink } from "../../../components/lessons/LessonLink";
import { NextDateRow } from "../../../components/screeners/NextDateRow";
import { ScreenerHistoryChart } from "../../../components/screeners/ScreenerHistoryChart";
import { ScreenerResultRow } from "../../../components/screeners/ScreenerResultRow";
import { SelfHarmSupport } from "../../../components/screeners/SelfHarmSupport";
import { ToolIntro } from "../../../components/tools/ToolIntroScreen";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { RowGroupItem } from "../../../components/ui/RowGroup";
import { ListScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { StackHeader } from "../../../components/ui/StackHeader";
import { Typography } from "../../../components/ui/Typography";
import { SCREENER_TYPES } from "../../../domain/screeners/schemas";
import { useScreenerList } from "../../../hooks/screeners/useScreenerList";

export default function ScreenerListScreen() {
  const { t } = useTranslation("screeners");
  const { type, setType, history, newestFirstResults, hasDraft, hasSelfHarmDraft } =
    useScreenerList();
  const hasResults = newestFirstResults.length > 0;

  const renderResult = ({ item: result, index }) => (
    <RowGroupItem isFirst={index === 0} isLast={index === newestFirstResults.length - 1}>
      <ScreenerResultRow result={result} />
    </RowGroupItem>
  );

  return (
    <ListScreenLayout
      header={<StackHeader title={t("tools:tiles.screeners.title")} />}
      footer={
        <Button
          label={t(hasDraft ? "list.resume" : "list.start", { name: t(`names.${type}`) })}
          onPress={() => router.navigate(`/screeners/new?type=${type}`)}
        />
      }
      data={newestFirstResults}
      renderItem={renderResult}
      listFooter={
        <Typography variant="detail" className="pt-3">
          {t("credit")}
        </Typography>
      }
    >
      <SegmentedControl
        label={t("tools:tiles.screeners.title")}
        options={SCREENER_TYPES.map((value) => ({ value, label: t(`list.tabs.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {hasSelfHarmDraft && <SelfHarmSupport />}
      {hasResults ? (
        <>
          <Card title={t(`topics.${type}`)}>
            <ScreenerHistoryChart type={type} results={history.results} />
            <NextDateRow history={history} />
          </Card>
          <LessonLink lessonId="screeners" />
          <Section title={t("common:history")} />
        </>
      ) : (
        <ToolIntro namespace="screeners" lessonId="screeners" />
      )}
    </ListScreenLayout>
  );
}
