import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

// The picker runs in UTC on a fixed date, so no clock change or stale time zone moves the value.
function createPickerProps(time, onChange) {
  return {
    mode: "time",
    timeZoneName: "UTC",
    value: new Date(`2000-01-01T${time}:00.000Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };
}

// The library's Android component resets its dialog whenever a handler prop changes identity, so
// the dialog is opened once, imperatively.
function DialogPicker({ time, uses24HourClock, onChange, onDismiss }) {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...createPickerProps(time, (selectedTime) => handleChange(selectedTime)),
      is24Hour: uses24HourClock,
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss("time");
  }, [time, uses24HourClock]);

  return null;
}

function InlinePicker({ time, colorScheme, onChange }) {
  return (
    <DateTimePicker
      {...createPickerProps(time, onChange)}
      display="spinner"
      themeVariant={colorScheme}
    />
  );
}

/** With `isDialog`, Picker opens its own dialog and calls onChange once; otherwise it is inline. */
export const timePicker =
  Platform.OS === "android"
    ? { isDialog: true, Picker: DialogPicker }
    : { isDialog: false, Picker: InlinePicker };
