import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { ActivityHeatmapCard } from "../../../components/insights/ActivityHeatmapCard";
import { CorrelationCard } from "../../../components/insights/CorrelationCard";
import { DistortionsCard } from "../../../components/insights/DistortionsCard";
import { InsightsIntroduction } from "../../../components/insights/InsightsIntroduction";
import { ScreenerTrendCards } from "../../../components/insights/ScreenerTrendCards";
import { TimeSeriesCard } from "../../../components/insights/TimeSeriesCard";
import { VotesCard } from "../../../components/insights/VotesCard";
import { WeekSummaryCard } from "../../../components/insights/WeekSummaryCard";
import { Button } from "../../../components/ui/Button";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { TabHeader } from "../../../components/ui/TabHeader";
import { useInsightsScreen } from "../../../hooks/insights/useInsightsScreen";

const PERIOD_DAY_COUNTS = [30, 90, 365];

function SummaryCards({ insights, options, updateOptions }) {
  return (
    <>
      <TimeSeriesCard correlation={insights.correlation} />
      <VotesCard
        votes={insights.votes}
        monthsAgo={options.monthsAgo}
        onChange={(monthsAgo) => updateOptions({ monthsAgo })}
      />
      <WeekSummaryCard
        review={insights.weeklyReview}
        firstActiveDate={insights.heatmap.firstActiveDate}
        weeksAgo={options.weeksAgo}
        onChange={(weeksAgo) => updateOptions({ weeksAgo })}
      />
      <ActivityHeatmapCard heatmap={insights.heatmap} />
      <ScreenerTrendCards trends={insights.screenerTrends} />
      <DistortionsCard distortions={insights.distortions} dayCount={options.dayCount} />
    </>
  );
}

export default function InsightsScreen() {
  const { t } = useTranslation("insights");
  const { insights, options, updateOptions, selectSeries } = useInsightsScreen();
  // The cards below the fold render in a background pass, so the tab opens sooner.
  const isFirstRenderDone = useDeferredValue(true, false);

  return (
    <ScreenLayout isTab>
      <TabHeader title={t("common:tabs.insights")}>
        <Button
          isPill
          variant="outline"
          icon={FileText}
          label={t("report")}
          onPress={() => router.navigate("/report")}
        />
      </TabHeader>
      {insights.hasRecords ? (
        <>
          <SegmentedControl
            label={t("period.label")}
            options={PERIOD_DAY_COUNTS.map((value) => ({ value, label: t(`period.${value}`) }))}
            value={options.dayCount}
            onChange={(dayCount) => updateOptions({ dayCount })}
          />
          <CorrelationCard
            correlation={insights.correlation}
            onSelectSeries={selectSeries}
            onChangeLag={(lagDays) => updateOptions({ lagDays })}
          />
          {isFirstRenderDone && (
            <SummaryCards insights={insights} options={options} updateOptions={updateOptions} />
          )}
        </>
      ) : (
        <InsightsIntroduction />
      )}
    </ScreenLayout>
  );
}
