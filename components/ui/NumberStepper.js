import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

/** A row of a RowGroup that changes an integer by `step`. `formatValue` adds its unit. */
export function NumberStepper({
  label,
  hint,
  value,
  minimum = 0,
  maximum,
  step = 1,
  formatValue,
  error,
  onChange,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="shrink grow basis-28 gap-0.5">
          <Typography variant="control">{label}</Typography>
          {hint && <Typography variant="detail">{hint}</Typography>}
        </View>
        <View className="max-w-full flex-row items-center gap-1">
          <IconButton
            variant="inset"
            icon={Minus}
            label={t("decrease", { label })}
            disabled={value <= minimum}
            onPress={() => onChange(Math.max(value - step, minimum))}
          />
          <Typography variant="control" aria-live="polite" className="min-w-14 shrink text-center">
            {(formatValue ?? formatNumber)(value)}
          </Typography>
          <IconButton
            variant="inset"
            icon={Plus}
            label={t("increase", { label })}
            disabled={value >= maximum}
            onPress={() => onChange(Math.min(value + step, maximum))}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
