import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useSetting } from "../../hooks/useSetting";
import { ScreenerHistoryChart } from "../screeners/ScreenerHistoryChart";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";

function ScreenerTrendCard({ type, results }) {
  const { t } = useTranslation("insights");
  const { formatTimestamp } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  const latestResult = results.at(-1);
  const title = t("screeners.cardTitle", {
    topic: t(`screeners:topics.${type}`),
    name: t(`screeners:names.${type}`),
  });
  return (
    <Card title={title} detail={formatTimestamp(latestResult.at)}>
      <Typography>
        {t("screeners.latest", { band: t(`screeners:bands.${latestResult.band}`) })}
      </Typography>
      {!areScoresHidden && <ScreenerHistoryChart type={type} results={results} />}
    </Card>
  );
}

export function ScreenerTrendCards({ trends }) {
  const { t } = useTranslation("insights");
  if (trends.length > 0) {
    return trends.map((trend) => <ScreenerTrendCard key={trend.type} {...trend} />);
  }
  return (
    <Card title={t("screeners.title")}>
      <Typography>{t("screeners.empty")}</Typography>
      <Button
        variant="secondary"
        label={t("screeners.action")}
        onPress={() => router.navigate("/screeners")}
      />
    </Card>
  );
}
