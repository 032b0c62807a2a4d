import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { FeatureRow } from "../ui/FeatureRow";

/** `points` is `[{ name, icon, tone }]`; `<keyPrefix>.<name>` has a `title` and a `message`. */
export function PointList({ keyPrefix, points }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-5">
      {points.map(({ name, ...iconProps }) => (
        <FeatureRow
          key={name}
          {...iconProps}
          title={t(`${keyPrefix}.${name}.title`)}
          message={t(`${keyPrefix}.${name}.message`)}
        />
      ))}
    </Card>
  );
}
