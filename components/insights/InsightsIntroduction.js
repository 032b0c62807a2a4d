import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ChartScatter from "lucide-react-native/icons/chart-scatter";
import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { FeatureRow } from "../ui/FeatureRow";
import { NoDataView } from "../ui/NoDataView";

export function InsightsIntroduction() {
  const { t } = useTranslation("insights");
  return (
    <NoDataView
      tone="progress"
      title={t("empty.title")}
      message={t("empty.message")}
      actionLabel={t("empty.action")}
      onAction={() => router.navigate("/")}
    >
      <Card>
        <FeatureRow
          icon={CalendarCheck}
          tone="progress"
          title={t("empty.reviewTitle")}
          message={t("empty.reviewMessage")}
        />
        <FeatureRow
          icon={ChartScatter}
          tone="therapy"
          title={t("empty.correlationTitle")}
          message={t("empty.correlationMessage")}
        />
      </Card>
    </NoDataView>
  );
}
