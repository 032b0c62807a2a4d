import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { IconButton } from "../ui/IconButton";
import { Typography } from "../ui/Typography";

/** A card heading that steps through periods. `offset` is 0 for the current period. */
export function PeriodStepper({
  title,
  subtitle,
  offset,
  hasPrevious,
  previousLabel,
  nextLabel,
  onChange,
}) {
  return (
    <View className="-my-2 -mr-3 flex-row flex-wrap items-center justify-end">
      <View className="shrink grow basis-40 py-2">
        <Typography variant="heading" role="heading" aria-live="polite">
          {title}
        </Typography>
        {subtitle && <Typography variant="detail">{subtitle}</Typography>}
      </View>
      <View className="flex-row">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={previousLabel}
          disabled={!hasPrevious}
          onPress={() => onChange(offset + 1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={nextLabel}
          disabled={offset === 0}
          onPress={() => onChange(offset - 1)}
        />
      </View>
    </View>
  );
}
