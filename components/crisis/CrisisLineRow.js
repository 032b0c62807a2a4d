import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCrisisLine } from "../../hooks/crisis/useCrisisLine";
import { FieldError } from "../ui/FieldError";
import { IconButton } from "../ui/IconButton";
import { Typography } from "../ui/Typography";

/** A secondary line. Only the button calls, so that the number can be selected. */
export function CrisisLineRow({ line }) {
  const { t } = useTranslation("crisis");
  const { name, actionLabel, details, error, contact } = useCrisisLine(line);
  const description = [name, ...details, line.isOpen24Hours && t("dayOrNight")]
    .filter(Boolean)
    .join(" · ");
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Typography selectable variant="heading">
            {line.number}
          </Typography>
          <Typography variant="detail">{description}</Typography>
        </View>
        <IconButton
          variant="inset"
          icon={line.isText ? MessageSquareText : Phone}
          label={actionLabel}
          onPress={contact}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
