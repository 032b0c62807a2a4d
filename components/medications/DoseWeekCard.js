import { useTranslation } from "react-i18next";
import { useDerivedState } from "../../hooks/useDerivedState";
import { useSetting } from "../../hooks/useSetting";
import { deriveDoseWeek, DOSE_FIELDS } from "../../store/doses";
import { WeekDotsCard } from "../track/WeekDotsCard";

/** The week's doses of `medicationId`, or of every medication when it is omitted. */
export function DoseWeekCard({ medicationId }) {
  const { t } = useTranslation("medications");
  const dayStartTime = useSetting("dayStartTime");
  const days = useDerivedState(DOSE_FIELDS, deriveDoseWeek, medicationId);
  const logs = days.flatMap((day) => day.records);
  const takenCount = logs.filter((log) => log.taken).length;
  return (
    <WeekDotsCard
      days={days}
      dayStartTime={dayStartTime}
      isFilled={(log) => log.taken}
      tone="progress"
      filledLabel={t("dose.taken")}
      outlinedLabel={t("dose.skipped")}
      summary={t("weekSummary", { count: takenCount, skippedCount: logs.length - takenCount })}
    />
  );
}
