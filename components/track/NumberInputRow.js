import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { RADIUS, TEXT_STYLES } from "../../design/theme";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { IsInsideSheetContext } from "../ui/Sheet";
import { Typography } from "../ui/Typography";

const INPUT_PATTERN = /^\d{0,4}$/;
const MAXIMUM = 9999;
const INPUT_WIDTH = 60;
const INPUT_STYLE = {
  fontFamily: TEXT_STYLES.control.fontFamily,
  fontSize: TEXT_STYLES.control.fontSize,
  minHeight: 48,
  flexShrink: 1,
  borderWidth: 1,
  borderRadius: RADIUS.control,
  textAlign: "center",
};

/**
 * A row of a RowGroup for an integer of up to four digits, typed or stepped to the next multiple
 * of `step`. An empty input is null.
 */
export function NumberInputRow({ ref, label, hint, value, step = 1, error, onChange }) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const stepCount = (value ?? 0) / step;
  const dynamicStyle = {
    width: INPUT_WIDTH * fontScale,
    flexGrow: isCompact ? 1 : 0,
    color: colors.textStrong,
    borderColor: error ? colors.danger : colors.controlBorder,
  };

  function handleChangeText(text) {
    if (INPUT_PATTERN.test(text)) onChange(text === "" ? null : Number(text));
  }

  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <Typography variant="control" className="shrink grow basis-32">
          {label}
        </Typography>
        <View className={`flex-row items-center gap-1.5 ${isCompact ? "w-full" : "max-w-full"}`}>
          <IconButton
            variant="inset"
            icon={Minus}
            label={t("decrease", { label })}
            disabled={!value}
            onPress={() => onChange((Math.ceil(stepCount) - 1) * step)}
          />
          <Input
            ref={ref}
            aria-label={label}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            keyboardAppearance={colorScheme}
            placeholder={t("noValue")}
            placeholderTextColor={colors.textSubtle}
            value={String(value ?? "")}
            style={[INPUT_STYLE, dynamicStyle]}
            onChangeText={handleChangeText}
          />
          <IconButton
            variant="inset"
            icon={Plus}
            label={t("increase", { label })}
            onPress={() => onChange(Math.min((Math.floor(stepCount) + 1) * step, MAXIMUM))}
          />
        </View>
      </View>
      {hint && <Typography variant="detail">{hint}</Typography>}
      <FieldError message={error} />
    </View>
  );
}
