import { router } from "expo-router";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useLastTakenText } from "../../hooks/medications/useLastTakenText";
import { useMarkDose } from "../../hooks/medications/useMarkDose";
import { useToday } from "../../hooks/useToday";
import { Chip } from "../ui/Chip";
import { Typography } from "../ui/Typography";

function DoseStatus({ medication, logs }) {
  const { t } = useTranslation("medications");
  const { formatTimestampTime } = useFormatters();
  const lastTakenText = useLastTakenText(medication.id);
  const takenTimes = logs.filter((log) => log.taken).map((log) => formatTimestampTime(log.at));
  if (takenTimes.length > 0) {
    return (
      <Typography variant="detail" weight={600} tone="progress">
        {t("dose.takenAt", { time: takenTimes.join(", ") })}
      </Typography>
    );
  }
  const statusText = logs.length > 0 ? t("dose.skipped") : lastTakenText;
  return statusText && <Typography variant="detail">{statusText}</Typography>;
}

/** The one-tap buttons of a listOpenSlots `slot`, or of an as-needed `medication` without one. */
export function DoseRow({ medication, slot }) {
  const { t } = useTranslation("medications");
  const { formatTime } = useFormatters();
  const today = useToday();
  const markDose = useMarkDose(medication, slot);
  const title = [medication.name, medication.dose].filter(Boolean).join(" · ");
  const logs = slot?.logs ?? [];
  const isTaken = logs.some((log) => log.taken);
  const time = slot && formatTime(slot.scheduledTime);
  const timeText = slot?.date < today ? t("dose.yesterdayAt", { time }) : time;
  const getButtonProps = (label) => ({
    label,
    "aria-label": [label, medication.name, timeText].filter(Boolean).join(", "),
    className: "grow",
  });

  return (
    <View className="gap-3 p-4">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Typography variant="control" className="shrink">
            {title}
          </Typography>
          {slot && (
            <Typography variant="control" tone="textBody" className="shrink">
              {timeText}
            </Typography>
          )}
        </View>
        <DoseStatus medication={medication} logs={logs} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {slot && logs.length === 0 && (
          <Chip {...getButtonProps(t("dose.skip"))} onPress={() => markDose(false)} />
        )}
        {logs.length > 0 && (
          <Chip
            {...getButtonProps(t("dose.details"))}
            onPress={() => router.navigate(`/doses/${logs.at(-1).id}`)}
          />
        )}
        <Chip
          {...getButtonProps(t(slot ? "dose.taken" : "dose.takeNow"))}
          icon={isTaken ? CircleCheck : Circle}
          isSelected={isTaken}
          onPress={() => markDose(true)}
        />
      </View>
    </View>
  );
}
