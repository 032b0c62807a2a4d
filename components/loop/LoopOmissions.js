import Minus from "lucide-react-native/icons/minus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { sum } from "simple-statistics";
import { MAX_TEXT_LENGTH } from "../../constants/limits";
import { useSetting } from "../../hooks/useSetting";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Section } from "../ui/Section";
import { Typography } from "../ui/Typography";

const COUNT_FIELDS = [
  "omittedNoteCount",
  "skippedDayCount",
  "futureDayCount",
  "shortenedNoteCount",
];

/** Lists what importing `plans` leaves behind. */
export function LoopOmissions({ plans }) {
  const { t } = useTranslation("loop");
  const areScoresHidden = useSetting("areScoresHidden");
  const countedItems = COUNT_FIELDS.flatMap((field) => {
    const count = sum(plans.map((plan) => plan[field]));
    return count > 0 ? [t(`omitted.${field}`, { count, maximum: MAX_TEXT_LENGTH })] : [];
  });
  const items = [
    ...countedItems,
    t("omitted.details"),
    ...(areScoresHidden ? [] : [t("omitted.scores")]),
  ];
  return (
    <Section title={t("omitted.title")}>
      <Card>
        {items.map((item) => (
          <View key={item} className="flex-row gap-3">
            <Icon icon={Minus} tone="textSubtle" />
            <Typography className="flex-1">{item}</Typography>
          </View>
        ))}
      </Card>
    </Section>
  );
}
