import TrendingUp from "lucide-react-native/icons/trending-up";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { FlagLabel } from "../track/FlagLabel";

/** The boom warning of a listPacingDays `day`. It renders nothing on other days. */
export function BoomFlag({ day, className }) {
  const { t } = useTranslation("pacing");
  const { formatDuration } = useFormatters();
  if (!day.isBoom) return null;
  return (
    <FlagLabel
      icon={TrendingUp}
      className={className}
      message={t("boom", {
        total: formatDuration(day.minutes),
        baseline: formatDuration(day.baselineMinutes),
      })}
    />
  );
}
