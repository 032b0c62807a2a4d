import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleMinus from "lucide-react-native/icons/circle-minus";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../context/FormattersContext";
import { useRecord } from "../../hooks/useRecords";
import { DaySection } from "../track/DaySection";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { RowGroup } from "../ui/RowGroup";

function DoseLogRow({ log, isNameHidden }) {
  const { t } = useTranslation("medications");
  const { formatTimestampTime } = useFormatters();
  const name = useRecord("medications", log.medicationId)?.name;
  const status = t(log.taken ? "dose.takenAt" : "dose.skippedAt", {
    time: formatTimestampTime(log.at),
  });
  const [title, ...details] = [!isNameHidden && name, status, log.sideEffects].filter(Boolean);
  const subtitle = details.join(" · ");
  return (
    <ListRow
      leading={
        <Icon
          icon={log.taken ? CircleCheck : CircleMinus}
          tone={log.taken ? "progress" : "textSubtle"}
        />
      }
      title={title}
      subtitle={subtitle}
      maxLineCount={3}
      onPress={() => router.navigate(`/doses/${log.id}`)}
    />
  );
}

export function DoseDay({ date, logs, isNameHidden = false }) {
  return (
    <DaySection date={date}>
      <RowGroup>
        {logs.map((log) => (
          <DoseLogRow key={log.id} log={log} isNameHidden={isNameHidden} />
        ))}
      </RowGroup>
    </DaySection>
  );
}
