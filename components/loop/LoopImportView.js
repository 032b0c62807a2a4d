import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { useLoopImport } from "../../hooks/loop/useLoopImport";
import { BusyScreen } from "../backup/BusyScreen";
import { LoopHabitStep } from "./LoopHabitStep";
import { LoopPreview } from "./LoopPreview";

export function LoopImportView({ fileImport }) {
  const { t } = useTranslation("loop");
  const { colors } = useTheme();
  const loopImport = useLoopImport(fileImport.result);
  const { isImporting, stepPlan } = loopImport;

  if (isImporting) {
    return (
      <BusyScreen title={t("importing")}>
        <ActivityIndicator aria-label={t("importing")} color={colors.progress} />
      </BusyScreen>
    );
  }
  if (stepPlan) return <LoopHabitStep key={stepPlan.id} loopImport={loopImport} />;
  return <LoopPreview fileImport={fileImport} loopImport={loopImport} />;
}
