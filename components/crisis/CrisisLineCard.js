import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isManualDialNumber } from "../../domain/crisis/crisisLines";
import { useCrisisLine } from "../../hooks/crisis/useCrisisLine";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FieldError } from "../ui/FieldError";
import { Typography } from "../ui/Typography";

/** A line with a full-width call button. The number is also selectable text, to copy or dial. */
export function CrisisLineCard({ title, line, icon, buttonVariant, children }) {
  const { t } = useTranslation("crisis");
  const { name, actionLabel, details, error, contact } = useCrisisLine(line);
  const detailText = details.join(" · ");
  return (
    <Card>
      <View className="gap-1">
        <Typography variant="overline" role="heading">
          {title}
        </Typography>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Typography variant="heading" className="shrink">
            {name}
          </Typography>
          <Typography selectable variant="heading" tone="textBody" weight={500}>
            {line.number}
          </Typography>
        </View>
        {Boolean(detailText) && <Typography variant="detail">{detailText}</Typography>}
      </View>
      <Button variant={buttonVariant} icon={icon} label={actionLabel} onPress={contact} />
      <FieldError message={error} />
      {isManualDialNumber(line.number) && (
        <Typography variant="detail">{t("dialByHand", { number: line.number })}</Typography>
      )}
      {children}
    </Card>
  );
}
