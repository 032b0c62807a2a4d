import BedDouble from "lucide-react-native/icons/bed-double";
import Calendar from "lucide-react-native/icons/calendar";
import Eye from "lucide-react-native/icons/eye";
import Moon from "lucide-react-native/icons/moon";
import Pencil from "lucide-react-native/icons/pencil";
import Sunrise from "lucide-react-native/icons/sunrise";
import { useTranslation } from "react-i18next";
import { useSleepForm } from "../../hooks/sleep/useSleepForm";
import { useToday } from "../../hooks/useToday";
import { DiaryFormLayout } from "../track/DiaryFormLayout";
import { FaceScale } from "../track/FaceScale";
import { NumberInputRow } from "../track/NumberInputRow";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { ListRow } from "../ui/ListRow";
import { DateRow, TimeRow } from "../ui/PickerRows";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { SleepPreview } from "./SleepPreview";

const MINUTE_STEP = 5;

function SleepField({ name, ...fieldProps }) {
  const { t } = useTranslation("sleep");
  return <FormField {...fieldProps} name={name} label={t(`fields.${name}`)} />;
}

function DefaultedTimeRow({ value, defaultTime, ...rowProps }) {
  return <TimeRow {...rowProps} value={value ?? defaultTime} />;
}

export function SleepForm({ entry }) {
  const { t } = useTranslation("sleep");
  const today = useToday();
  const sleepForm = useSleepForm(entry);
  const { form, values, preview, hasOtherEntry, openOtherEntry } = sleepForm;
  const numberProps = { as: NumberInputRow, requiredMessage: t("track:form.numberRequired") };

  return (
    <DiaryFormLayout
      title={t("form.title")}
      diaryForm={sleepForm}
      preview={<SleepPreview metrics={preview} />}
    >
      <RowGroup>
        <SleepField
          as={DateRow}
          form={form}
          name="nightOf"
          icon={Calendar}
          subtitle={t("form.nightOfHint")}
          maxDate={today}
        />
        {hasOtherEntry && (
          <ListRow icon={Pencil} title={t("form.openOtherEntry")} onPress={openOtherEntry} />
        )}
      </RowGroup>
      <Section title={t("form.times")} footnote={t("form.timesHint")}>
        <RowGroup>
          <SleepField
            as={DefaultedTimeRow}
            form={form}
            name="bedTime"
            icon={BedDouble}
            defaultTime={values.lightsOut}
          />
          <SleepField as={TimeRow} form={form} name="lightsOut" icon={Moon} />
          <SleepField
            as={DefaultedTimeRow}
            form={form}
            name="finalWake"
            icon={Eye}
            defaultTime={values.outOfBed}
          />
          <SleepField as={TimeRow} form={form} name="outOfBed" icon={Sunrise} />
        </RowGroup>
      </Section>
      <Section title={t("form.awake")}>
        <RowGroup>
          <SleepField {...numberProps} form={form} name="latencyMin" step={MINUTE_STEP} />
          <SleepField {...numberProps} form={form} name="awakenings" />
          <SleepField
            {...numberProps}
            form={form}
            name="wasoMin"
            step={MINUTE_STEP}
            hint={t("form.wasoHint")}
          />
        </RowGroup>
      </Section>
      <Card>
        <SleepField
          as={FaceScale}
          form={form}
          name="quality"
          getValueLabel={(quality) => t(`qualities.${quality}`)}
        />
      </Card>
    </DiaryFormLayout>
  );
}
