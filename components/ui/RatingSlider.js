import Slider from "@react-native-community/slider";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

/**
 * An integer rating with its number and end labels. A null `value` is unset; the first tap on a
 * step button then selects the middle. `step` defaults to 5 on a scale to 100, and 1 otherwise.
 */
export function RatingSlider({
  label,
  value,
  minimum = 0,
  maximum,
  step = maximum >= 100 ? 5 : 1,
  minimumLabel,
  maximumLabel,
  tone = "therapy",
  error,
  onChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSet = value !== null;
  const position = value ?? Math.round((minimum + maximum) / 2);

  function stepBy(difference) {
    onChange(isSet ? Math.min(Math.max(value + difference, minimum), maximum) : position);
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Typography variant="heading" className="flex-1">
          {label}
        </Typography>
        <Typography variant="title" tone={isSet ? tone : "textSubtle"}>
          {value ?? t("noValue")}
        </Typography>
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="inset"
          icon={Minus}
          label={t("decrease", { label })}
          onPress={() => stepBy(-step)}
        />
        <Slider
          aria-label={label}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={position}
          aria-valuetext={isSet ? String(value) : t("notSet")}
          tapToSeek
          value={position}
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          minimumTrackTintColor={isSet ? colors[tone] : colors.divider}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={isSet ? colors.action : colors.controlBorder}
          thumbSize={26}
          style={{ flex: 1, height: 48 }}
          onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
          onSlidingComplete={(sliderValue) => onChange(Math.round(sliderValue))}
        />
        <IconButton
          variant="inset"
          icon={Plus}
          label={t("increase", { label })}
          onPress={() => stepBy(step)}
        />
      </View>
      <View className="flex-row justify-between gap-4">
        <Typography variant="detail" className="shrink">
          {t("scaleEnd", { value: minimum, label: minimumLabel })}
        </Typography>
        <Typography variant="detail" className="shrink text-right">
          {t("scaleEnd", { value: maximum, label: maximumLabel })}
        </Typography>
      </View>
      <FieldError message={error} />
    </View>
  );
}
