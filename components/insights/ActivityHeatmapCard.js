import { useTranslation } from "react-i18next";
import { mapValues } from "../../utils/collections";
import { Heatmap } from "../charts/Heatmap";
import { DAY_LEVEL_STYLES } from "../habits/dayLevels";
import { Card } from "../ui/Card";

const LEVEL_STYLES = {
  low: { tone: "heatmapBronze", labelKey: "heatmap.low" },
  medium: { tone: "heatmapSilver", labelKey: "heatmap.medium" },
  high: { tone: "heatmapGold", labelKey: "heatmap.high" },
  frozen: DAY_LEVEL_STYLES.frozen,
};

export function ActivityHeatmapCard({ heatmap: { days, activeDayCount } }) {
  const { t } = useTranslation("insights");
  const levels = mapValues(LEVEL_STYLES, (style) => ({ ...style, label: t(style.labelKey) }));
  const summary =
    activeDayCount === 0
      ? t("habits:detail.heatmapEmpty")
      : t("habits:detail.heatmapSummary", { count: activeDayCount });
  return (
    <Card title={t("habits:detail.heatmap")} detail={t("heatmap.detail")}>
      <Heatmap days={days} levels={levels} summary={summary} />
    </Card>
  );
}
