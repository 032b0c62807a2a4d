import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector, useServices } from "../../context/RuntimeContext";
import { useTheme } from "../../context/ThemeContext";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** Picks an HH:mm time with the system's picker. */
export function TimePickerSheet({ title, value, onChange, onClose }) {
  const { t } = useTranslation();
  const { isDialog, Picker } = useServices().timePicker;
  const { colorScheme } = useTheme();
  const uses24HourClock = useSelector((state) => state.deviceLocale.uses24HourClock);
  const [time, setTime] = useState(value);
  const pickerProps = { time, uses24HourClock, colorScheme };

  function confirm(confirmedTime) {
    onClose();
    onChange(confirmedTime);
  }

  if (isDialog) return <Picker {...pickerProps} onChange={confirm} onDismiss={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="items-center">
        <Picker {...pickerProps} onChange={setTime} />
      </View>
      <Button label={t("done")} onPress={() => confirm(time)} />
    </Sheet>
  );
}
