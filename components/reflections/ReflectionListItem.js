import { useFormatters } from "../../context/FormattersContext";
import { CARD_SURFACE_CLASS } from "../ui/Card";
import { Touchable } from "../ui/Touchable";
import { Typography } from "../ui/Typography";

export function ReflectionListItem({ reflection: { date, prompt, answer }, onPress }) {
  const dateText = useFormatters().formatRelativeDate(date);
  return (
    <Touchable
      aria-label={[dateText, prompt, answer].join(", ")}
      className={`mb-2 gap-1 p-4 ${CARD_SURFACE_CLASS}`}
      onPress={onPress}
    >
      <Typography variant="overline">{dateText}</Typography>
      <Typography variant="control" tone="therapy" numberOfLines={3}>
        {prompt}
      </Typography>
      <Typography tone="textStrong" numberOfLines={4}>
        {answer}
      </Typography>
    </Touchable>
  );
}
