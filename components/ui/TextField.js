import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "../../constants/limits";
import { useTheme } from "../../context/ThemeContext";
import { RADIUS, TEXT_STYLES } from "../../design/theme";
import { FieldError } from "./FieldError";
import { IsInsideSheetContext } from "./Sheet";
import { Typography } from "./Typography";

const COUNTER_THRESHOLD = 0.85;

const INPUT_STYLE = {
  fontFamily: TEXT_STYLES.paragraph.fontFamily,
  fontSize: TEXT_STYLES.paragraph.fontSize,
  minHeight: 48,
  paddingHorizontal: 14,
  paddingVertical: 12,
  borderWidth: 1,
  borderRadius: RADIUS.control,
  outlineWidth: 0,
};
const MULTILINE_STYLE = { minHeight: 120, lineHeight: 22, textAlignVertical: "top" };

function getBorderTone({ error, isFocused }) {
  if (error) return "danger";
  return isFocused ? "textStrong" : "controlBorder";
}

/**
 * `characterLimit` only drives the counter. The input has no maxLength, which would cut pasted
 * text silently; the form's schema reports the error instead.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  value,
  onChange,
  multiline = false,
  characterLimit = multiline ? MAX_TEXT_LENGTH : MAX_NAME_LENGTH,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const colorStyle = {
    color: colors.textStrong,
    backgroundColor: colors.card,
    borderColor: colors[getBorderTone({ error, isFocused })],
  };

  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Typography variant="control">{label}</Typography>}
      {hint && <Typography variant="detail">{hint}</Typography>}
      <Input
        aria-label={label}
        {...inputProps}
        value={value}
        multiline={multiline}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSubtle}
        style={[INPUT_STYLE, multiline && MULTILINE_STYLE, colorStyle]}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <FieldError message={error} />
      {value.length >= characterLimit * COUNTER_THRESHOLD && (
        <Typography variant="detail" className="text-right">
          {t("characterCount", { length: value.length, maximum: characterLimit })}
        </Typography>
      )}
    </View>
  );
}
