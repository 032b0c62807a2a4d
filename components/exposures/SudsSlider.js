import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { RatingSlider } from "../ui/RatingSlider";

export function SudsSlider(sliderProps) {
  const { t } = useTranslation("exposures");
  return (
    <RatingSlider
      {...sliderProps}
      maximum={100}
      minimumLabel={t("suds.minimum")}
      maximumLabel={t("suds.maximum")}
    />
  );
}

export function SudsField(fieldProps) {
  const { t } = useTranslation("tools");
  return (
    <Card>
      <FormField as={SudsSlider} requiredMessage={t("ratingRequired")} {...fieldProps} />
    </Card>
  );
}
