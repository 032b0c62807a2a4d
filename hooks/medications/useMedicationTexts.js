import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { computeDaysLeft } from "../../domain/medications/stock";

/** Returns the dose and times as `scheduleText`, and `stockText`, which is null without a count. */
export function useMedicationTexts(medication) {
  const { t } = useTranslation("medications");
  const { formatTime } = useFormatters();
  const { dose, times, pillsLeft } = medication;
  const daysLeft = computeDaysLeft(medication);
  const timesText = times.length > 0 ? times.map(formatTime).join(", ") : t("asNeeded");

  function getStockText() {
    if (pillsLeft === null) return null;
    if (pillsLeft === 0) return t("stock.none");
    const pillsText = t("stock.pillsLeft", { count: pillsLeft });
    if (daysLeft === null) return pillsText;
    if (daysLeft === 0) return t("stock.underOneDay", { pillsText });
    return t("stock.withDays", { pillsText, count: daysLeft });
  }

  return { scheduleText: [dose, timesText].filter(Boolean).join(" · "), stockText: getStockText() };
}
