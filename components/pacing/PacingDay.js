import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { usePacingDay } from "../../hooks/pacing/usePacingDay";
import { DaySection } from "../track/DaySection";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";
import { BoomFlag } from "./BoomFlag";

export function PacingDay({ date, entries }) {
  const { t } = useTranslation("pacing");
  const { formatDuration } = useFormatters();
  const day = usePacingDay(date);
  const formatTitle = (activity, minutes) => [activity, formatDuration(minutes)].join(" · ");
  return (
    <DaySection date={date}>
      <RowGroup>
        {entries.map(({ id, activity, minutes, effort, fatigueAfter, pain }) => (
          <ListRow
            key={id}
            title={formatTitle(activity, minutes)}
            subtitle={t("entryRatings", { effort, fatigue: fatigueAfter, pain })}
            onPress={() => router.navigate(`/pacing/${id}`)}
          />
        ))}
      </RowGroup>
      <BoomFlag day={day} />
    </DaySection>
  );
}
