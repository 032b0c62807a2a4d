import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector, useServices } from "../../context/RuntimeContext";
import { useTheme } from "../../context/ThemeContext";
import { useLockState } from "../../hooks/pin/useLockState";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

/** Picks an HH:mm time with the system's picker. */
export function TimePickerSheet({ title, value, onChange, onClose }) {
  const { t } = useTranslation();
  const { isDialog, Picker } = useServices().timePicker;
  const { colorScheme } = useTheme();
  const uses24HourClock = useSelector((state) => state.deviceLocale.uses24HourClock);
  const isLocked = useLockState((state) => state.isLocked);
  const [time, setTime] = useState(value);
  const pickerProps = { time, uses24HourClock, colorScheme };

  function confirm(confirmedTime) {
    onClose();
    onChange(confirmedTime);
  }

  // A system dialog is drawn above the lock screen.
  if (isDialog && isLocked) return null;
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
