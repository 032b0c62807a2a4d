import EyeOff from "lucide-react-native/icons/eye-off";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { ReportIntroduction } from "../../components/report/ReportIntroduction";
import { SectionPicker } from "../../components/report/SectionPicker";
import { Button } from "../../components/ui/Button";
import { FormField } from "../../components/ui/FormField";
import { Notice } from "../../components/ui/Notice";
import { DateRow } from "../../components/ui/PickerRows";
import { RowGroup } from "../../components/ui/RowGroup";
import { ScreenLayout } from "../../components/ui/ScreenLayout";
import { Section } from "../../components/ui/Section";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { StackHeader } from "../../components/ui/StackHeader";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { TextField } from "../../components/ui/TextField";
import { useReportForm } from "../../hooks/report/useReportForm";
import { useSetting } from "../../hooks/useSetting";

const DAY_COUNTS = [14, 30, 90];
const YEAR_DAY_COUNT = 365;

function FreeTextRow({ value, onChange }) {
  const { t } = useTranslation("report");
  return (
    <SwitchRow
      title={t("freeText")}
      subtitle={t("freeTextHint")}
      isOn={value}
      onChange={onChange}
    />
  );
}

export default function ReportScreen() {
  const { t } = useTranslation("report");
  const areScoresHidden = useSetting("areScoresHidden");
  const { form, submit, isExporting, period, today, ...report } = useReportForm();
  const periodOptions = [
    ...DAY_COUNTS.map((dayCount) => ({ value: dayCount, label: t("days", { dayCount }) })),
    { value: YEAR_DAY_COUNT, label: t("year") },
  ];
  return (
    <ScreenLayout
      header={<StackHeader title={t("title")} />}
      footer={
        <Button
          icon={Share}
          label={t(isExporting ? "backup:preparing" : "create")}
          isBusy={isExporting}
          onPress={submit}
        />
      }
    >
      <ReportIntroduction />
      {areScoresHidden && <Notice icon={EyeOff} message={t("hiddenFigures")} />}
      <Section title={t("period")}>
        <SegmentedControl
          label={t("period")}
          options={periodOptions}
          value={report.recentDayCount}
          onChange={report.selectRecentDays}
        />
        <RowGroup>
          <FormField
            as={DateRow}
            form={form}
            name="startDate"
            label={t("from")}
            maxDate={period.endDate}
          />
          <FormField
            as={DateRow}
            form={form}
            name="endDate"
            label={t("to")}
            minDate={period.startDate}
            maxDate={today}
          />
        </RowGroup>
      </Section>
      <FormField as={TextField} form={form} name="name" label={t("name")} autoCapitalize="words" />
      <Section title={t("include")}>
        <FormField
          as={SectionPicker}
          form={form}
          name="sections"
          countBySection={report.countBySection}
          requiredMessage={t("chooseSection")}
        />
        <RowGroup>
          <FormField as={FreeTextRow} form={form} name="hasFreeText" />
        </RowGroup>
      </Section>
    </ScreenLayout>
  );
}
