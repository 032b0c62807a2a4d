import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { DEFAULT_DOSE_TIME } from "../../domain/medications/formSchemas";
import { fromMinuteOfDay, toMinuteOfDay } from "../../utils/times";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { TimeRow } from "../ui/PickerRows";
import { RowGroup } from "../ui/RowGroup";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TimePickerSheet } from "../ui/TimePickerSheet";

const SUGGESTED_INTERVAL_MINUTES = 4 * 60;

/** The daily times of a medication. An empty `value` means "as needed". */
export function DoseTimesField({ value: times, error, onChange }) {
  const { t } = useTranslation("medications");
  const { formatTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Switching to "as needed" and back restores the times.
  const [dailyTimes, setDailyTimes] = useState([DEFAULT_DOSE_TIME]);
  const isDaily = times.length > 0;

  function setIsDaily(isNowDaily) {
    if (isNowDaily === isDaily) return;
    if (isDaily) setDailyTimes(times);
    onChange(isNowDaily ? dailyTimes : []);
  }

  const renderTime = (time, index) => (
    <View key={index} className="flex-row items-center">
      <View className="flex-1">
        <TimeRow
          icon={Clock}
          label={t("form.doseNumber", { number: index + 1 })}
          value={time}
          onChange={(newTime) =>
            onChange(times.map((other, otherIndex) => (otherIndex === index ? newTime : other)))
          }
        />
      </View>
      {times.length > 1 && (
        <IconButton
          variant="plain"
          icon={X}
          label={t("form.removeTime", { time: formatTime(time) })}
          onPress={() => onChange(times.filter((_, otherIndex) => otherIndex !== index))}
        />
      )}
    </View>
  );

  return (
    <>
      <SegmentedControl
        label={t("fields.times")}
        options={[
          { value: true, label: t("form.daily") },
          { value: false, label: t("asNeeded") },
        ]}
        value={isDaily}
        onChange={setIsDaily}
      />
      {isDaily && (
        <RowGroup>
          {times.map(renderTime)}
          <ListRow icon={Plus} title={t("form.addTime")} onPress={() => setIsPickerOpen(true)} />
        </RowGroup>
      )}
      <FieldError message={error} />
      {isPickerOpen && (
        <TimePickerSheet
          title={t("form.addTime")}
          value={fromMinuteOfDay(toMinuteOfDay(times.at(-1)) + SUGGESTED_INTERVAL_MINUTES)}
          onChange={(time) => onChange([...times, time])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
