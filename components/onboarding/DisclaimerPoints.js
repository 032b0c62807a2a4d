import LifeBuoy from "lucide-react-native/icons/life-buoy";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useTranslation } from "react-i18next";
import { Card } from "../ui/Card";
import { FeatureRow } from "../ui/FeatureRow";

const POINTS = [
  { name: "selfHelp", icon: NotebookPen, tone: "therapy" },
  { name: "care", icon: Stethoscope, tone: "calm" },
  { name: "crisis", icon: LifeBuoy, tone: "danger" },
];

/** The not-a-medical-device notice. */
export function DisclaimerPoints() {
  const { t } = useTranslation("onboarding");
  return (
    <Card className="gap-5">
      {POINTS.map(({ name, icon, tone }) => (
        <FeatureRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`notice.${name}.title`)}
          message={t(`notice.${name}.message`)}
        />
      ))}
    </Card>
  );
}
