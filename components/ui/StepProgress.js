import { useTranslation } from "react-i18next";
import { View } from "react-native";

export function StepProgress({ stepIndex, stepCount }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("stepProgress", { step: stepIndex + 1, total: stepCount })}
      className="flex-row gap-1 pb-2"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index <= stepIndex ? "bg-action" : "bg-divider"}`}
        />
      ))}
    </View>
  );
}
