import Check from "lucide-react-native/icons/check";
import FileCheck from "lucide-react-native/icons/file-check";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_ACTIVE_HABIT_COUNT } from "../../constants/limits";
import { useFormatters } from "../../context/FormattersContext";
import { goBack } from "../../hooks/goBack";
import { FileSummary } from "../backup/FileSummary";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { OptionCard } from "../ui/OptionCard";
import { RowGroup } from "../ui/RowGroup";
import { ListScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";
import { LoopOmissions } from "./LoopOmissions";

function describeDays(logs, { t, formatDate }) {
  if (logs.length === 0) return t("noDays");
  const start = formatDate(logs[0].date);
  const end = formatDate(logs.at(-1).date);
  const period = start === end ? start : t("common:dateRange", { start, end });
  return `${t("dayCount", { count: logs.length })} · ${period}`;
}

function describePlan({ newLogs, existingHabit, archived }, { t, formatDate }) {
  const days = describeDays(newLogs, { t, formatDate });
  if (existingHabit) return `${days} · ${t("addsTo", { name: existingHabit.name })}`;
  return archived ? `${days} · ${t("archived")}` : days;
}

function PlanItem({ plan, isSelected, onPress }) {
  const { t } = useTranslation("loop");
  const { formatDate } = useFormatters();
  return (
    <View className="pb-2">
      {plan.isUpToDate ? (
        <RowGroup>
          <ListRow
            title={plan.name}
            subtitle={t("upToDate")}
            trailing={<Icon icon={Check} tone="progress" />}
          />
        </RowGroup>
      ) : (
        <OptionCard
          role="checkbox"
          title={plan.name}
          description={describePlan(plan, { t, formatDate })}
          isSelected={isSelected}
          onPress={onPress}
        />
      )}
    </View>
  );
}

function PreviewActions({ loopImport }) {
  const { t } = useTranslation("loop");
  const { selectedPlans, excessCount, stepCount, submitSelection } = loopImport;
  return (
    <>
      {excessCount > 0 && (
        <FieldError
          message={t("limit", { maximum: MAX_ACTIVE_HABIT_COUNT, excess: excessCount })}
        />
      )}
      <Button
        label={t(stepCount > 0 ? "common:continue" : "import")}
        disabled={selectedPlans.length === 0 || excessCount > 0}
        onPress={submitSelection}
      />
    </>
  );
}

export function LoopPreview({ fileImport, loopImport }) {
  const { t } = useTranslation("loop");
  const { plans, selectedPlans, togglePlan } = loopImport;
  const isUpToDate = plans.every((plan) => plan.isUpToDate);
  return (
    <ListScreenLayout
      header={<StackHeader title={t("title")} />}
      footer={
        isUpToDate ? (
          <Button label={t("common:done")} onPress={goBack} />
        ) : (
          <PreviewActions loopImport={loopImport} />
        )
      }
      data={plans}
      extraData={selectedPlans}
      renderItem={({ item }) => (
        <PlanItem
          plan={item}
          isSelected={selectedPlans.includes(item)}
          onPress={() => togglePlan(item.id)}
        />
      )}
      listFooter={
        <>
          {!isUpToDate && <LoopOmissions plans={selectedPlans} />}
          <RowGroup>
            <ListRow
              icon={FolderOpen}
              title={t("backup:chooseAnother")}
              onPress={fileImport.chooseFile}
            />
          </RowGroup>
        </>
      }
    >
      <FileSummary
        icon={FileCheck}
        tone="progress"
        title={t("found", { count: plans.length })}
        fileName={fileImport.fileName}
      />
      <Typography>{t(isUpToDate ? "nothingNew" : "tiers")}</Typography>
      {!isUpToDate && (
        <Typography variant="overline" role="heading" className="pt-2">
          {t("keep")}
        </Typography>
      )}
    </ListScreenLayout>
  );
}
