import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { NoDataView } from "../../../components/ui/NoDataView";
import { RowGroupItem } from "../../../components/ui/RowGroup";
import { ListScreenLayout } from "../../../components/ui/ScreenLayout";
import { Section } from "../../../components/ui/Section";
import { StackHeader } from "../../../components/ui/StackHeader";
import { Typography } from "../../../components/ui/Typography";
import { UrgeChangeChart } from "../../../components/urges/UrgeChangeChart";
import { UrgeSessionRow } from "../../../components/urges/UrgeSessionRow";
import { useUrgeHistory } from "../../../hooks/urges/useUrgeHistory";

export default function UrgeHistoryScreen() {
  const { t } = useTranslation("urges");
  const { newestFirstSessions, summary, requestDelete } = useUrgeHistory();
  const sessionCount = newestFirstSessions.length;

  return (
    <ListScreenLayout
      header={<StackHeader title={t("history.title")} />}
      data={newestFirstSessions}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === sessionCount - 1}>
          <UrgeSessionRow session={item} onDelete={requestDelete} />
        </RowGroupItem>
      )}
    >
      {sessionCount === 0 ? (
        <NoDataView
          drawing="waves"
          tone="calm"
          title={t("history.empty.title")}
          message={t("history.empty.message")}
          actionLabel={t("history.empty.action")}
          onAction={() => router.dismissTo("/urges")}
        />
      ) : (
        <>
          {summary ? <UrgeChangeChart {...summary} /> : <Typography>{t("chart.empty")}</Typography>}
          <Section title={t("history.sessionCount", { count: sessionCount })} />
        </>
      )}
    </ListScreenLayout>
  );
}
