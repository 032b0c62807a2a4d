import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TIMER_PATHS } from "../../constants/timerPaths";
import { useFormatters } from "../../context/FormattersContext";
import { getDurationMinutes, getPeakSuds } from "../../domain/exposures/exposureMetrics";
import { useLadderItemDetail } from "../../hooks/exposures/useLadderItemDetail";
import { DeleteRow, RecordHeader } from "../tools/RecordScreen";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { NoDataView } from "../ui/NoDataView";
import { RowGroup, RowGroupItem } from "../ui/RowGroup";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { Section } from "../ui/Section";
import { SwitchRow } from "../ui/SwitchRow";
import { Typography } from "../ui/Typography";
import { HabituationChartCard } from "./ExposureCharts";

export function LadderItemView({ item }) {
  const { t } = useTranslation("exposures");
  const { formatTimestamp, formatDuration } = useFormatters();
  const { exposures, newestFirstExposures, hasOpenExposure, toggleDone, requestDelete } =
    useLadderItemDetail(item);
  const itemPath = `/exposures/ladder/${item.id}`;

  const renderExposure = ({ item: exposure, index }) => (
    <RowGroupItem isFirst={index === 0} isLast={index === exposures.length - 1}>
      <ListRow
        title={formatTimestamp(exposure.startAt)}
        subtitle={t("item.exposureSummary", {
          duration: formatDuration(getDurationMinutes(exposure)),
          peak: getPeakSuds(exposure),
        })}
        onPress={() => router.navigate(`/exposures/${exposure.id}`)}
      />
    </RowGroupItem>
  );

  return (
    <ListScreenLayout
      header={<RecordHeader title={t("item.title")} editPath={`${itemPath}/edit`} />}
      footer={
        <Button
          label={hasOpenExposure ? t("tools:timers.returnTo.exposure") : t("item.start")}
          onPress={() =>
            router.navigate(hasOpenExposure ? TIMER_PATHS.exposure : `${itemPath}/start`)
          }
        />
      }
      data={newestFirstExposures}
      renderItem={renderExposure}
      listFooter={<DeleteRow label={t("item.delete")} onPress={requestDelete} />}
    >
      <View className="gap-1">
        <Typography variant="prompt" role="heading">
          {item.text}
        </Typography>
        <Typography>{t("item.anticipated", { suds: item.anticipatedSuds })}</Typography>
      </View>
      <RowGroup>
        <SwitchRow
          title={t("item.done")}
          subtitle={t("item.doneHint")}
          isOn={item.done}
          onChange={toggleDone}
        />
      </RowGroup>
      {exposures.length === 0 ? (
        <NoDataView tone="therapy" title={t("ladder.noExposures")} message={t("item.empty")} />
      ) : (
        <>
          <HabituationChartCard exposures={exposures} />
          <Section title={t("common:history")} />
        </>
      )}
    </ListScreenLayout>
  );
}
