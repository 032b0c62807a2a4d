import { View } from "react-native";
import { NumberStepper } from "../../components/ui/NumberStepper";
import { RowGroup } from "../../components/ui/RowGroup";
import { Typography } from "../../components/ui/Typography";
import { useFormatters } from "../../context/FormattersContext";
import { fromMinuteOfDay, toMinuteOfDay } from "../../utils/times";

// A browser has no system time picker. The steppers wrap around midnight.
function Picker({ time, onChange }) {
  const { formatTime } = useFormatters();
  const minuteOfDay = toMinuteOfDay(time);
  const stepperProps = {
    value: minuteOfDay,
    minimum: -Infinity,
    maximum: Infinity,
    onChange: (minuteCount) => onChange(fromMinuteOfDay(minuteCount)),
  };
  return (
    <View testID="time-picker" className="gap-3 self-stretch">
      <Typography variant="metric" className="text-center">
        {formatTime(time)}
      </Typography>
      <RowGroup>
        <NumberStepper
          {...stepperProps}
          label="Hour"
          step={60}
          formatValue={() => time.slice(0, 2)}
        />
        <NumberStepper
          {...stepperProps}
          label="Minute"
          step={5}
          formatValue={() => time.slice(3)}
        />
      </RowGroup>
    </View>
  );
}

export const timePickerStandIn = { isDialog: false, Picker };
