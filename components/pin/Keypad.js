import Delete from "lucide-react-native/icons/delete";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];
const ROW_CLASS = "flex-row justify-center gap-3";
const SHORT_WINDOW_HEIGHT = 720;

export function Keypad({ isDisabled, onDigit, onDelete }) {
  const { t } = useTranslation("pin");
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < SHORT_WINDOW_HEIGHT;
  const keyClass = `max-w-[96px] flex-1 items-center justify-center rounded-card ${isShortWindow ? "py-1.5" : "py-4"}`;

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      className={`${keyClass} border border-divider bg-card`}
      onPress={() => onDigit(digit)}
    >
      <Typography variant="title" weight={500}>
        {digit}
      </Typography>
    </Touchable>
  );

  return (
    <View className={isShortWindow ? "gap-2" : "gap-3"}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className={ROW_CLASS}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className={ROW_CLASS}>
        <View className={`${keyClass} border border-transparent`} />
        {renderDigit("0")}
        <Touchable
          aria-label={t("deleteDigit")}
          disabled={isDisabled}
          className={`${keyClass} border border-transparent`}
          onPress={onDelete}
        >
          <Icon icon={Delete} size={26} tone="textBody" />
        </Touchable>
      </View>
    </View>
  );
}
