import DateTimePicker from "@react-native-community/datetimepicker";
import { useMemo } from "react";
import { Platform } from "react-native";

// The picker runs in UTC on a fixed date, so no clock change or stale time zone moves the value.
function Picker({ time, uses24HourClock, colorScheme, onChange, onDismiss }) {
  // Android reopens its dialog whenever the `value` object changes.
  const value = useMemo(() => new Date(`2000-01-01T${time}:00.000Z`), [time]);
  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === "ios" ? "spinner" : "default"}
      value={value}
      timeZoneName="UTC"
      is24Hour={uses24HourClock}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date.toISOString().slice(11, 16))}
      onDismiss={onDismiss}
    />
  );
}

/** With `isDialog`, Picker opens its own dialog and calls onChange once; otherwise it is inline. */
export const timePicker = { isDialog: Platform.OS === "android", Picker };
