import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { RatingSlider } from "../ui/RatingSlider";
import { Typography } from "../ui/Typography";

export function UrgeRatingCard({ label, value, footnote, onChange }) {
  const { t } = useTranslation("urges");
  return (
    <Card>
      <RatingSlider
        label={label}
        value={value}
        maximum={10}
        minimumLabel={t("rating.minimum")}
        maximumLabel={t("rating.maximum")}
        tone="calm"
        onChange={onChange}
      />
      {footnote && <Typography aria-live="polite">{footnote}</Typography>}
    </Card>
  );
}
