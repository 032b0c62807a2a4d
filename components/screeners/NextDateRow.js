import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { FeatureRow } from "../ui/FeatureRow";

export function NextDateRow({ history: { nextDate, isRetakeEarly } }) {
  const { t } = useTranslation("screeners");
  const { formatDate } = useFormatters();
  return (
    <FeatureRow
      icon={CalendarClock}
      tone="therapy"
      title={isRetakeEarly ? t("next.date", { date: formatDate(nextDate, "long") }) : t("next.due")}
      message={t("next.reason")}
    />
  );
}
