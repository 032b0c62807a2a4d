import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { SCREENERS } from "../../domain/screeners/scoring";
import { useSetting } from "../../hooks/useSetting";
import { Card } from "../ui/Card";
import { Typography } from "../ui/Typography";
import { BandScale } from "./BandScale";

export function ScreenerScoreCard({ result: { type, total, band, at } }) {
  const { t } = useTranslation("screeners");
  const { formatTimestamp } = useFormatters();
  const areScoresHidden = useSetting("areScoresHidden");
  return (
    <Card title={t(`topics.${type}`)} detail={formatTimestamp(at)}>
      <View>
        {!areScoresHidden && (
          <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
            <Typography variant="metric">{total}</Typography>
            <Typography>{t("result.outOf", { maximum: SCREENERS[type].maximumTotal })}</Typography>
          </View>
        )}
        <Typography variant="prompt" tone="therapy">
          {t(`bands.${band}`)}
        </Typography>
      </View>
      <BandScale type={type} band={band} />
      <Typography variant="detail">{t("result.notDiagnosis")}</Typography>
    </Card>
  );
}
