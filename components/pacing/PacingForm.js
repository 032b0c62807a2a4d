import Calendar from "lucide-react-native/icons/calendar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePacingForm } from "../../hooks/pacing/usePacingForm";
import { useToday } from "../../hooks/useToday";
import { DiaryFormLayout } from "../track/DiaryFormLayout";
import { NumberInputRow } from "../track/NumberInputRow";
import { Card } from "../ui/Card";
import { Chip } from "../ui/Chip";
import { FormField } from "../ui/FormField";
import { DateRow } from "../ui/PickerRows";
import { RatingSlider } from "../ui/RatingSlider";
import { RowGroup } from "../ui/RowGroup";
import { TextField } from "../ui/TextField";
import { BoomFlag } from "./BoomFlag";

const RATING_FIELD_NAMES = ["effort", "fatigueAfter", "pain"];

export function PacingForm({ entry }) {
  const { t } = useTranslation("pacing");
  const today = useToday();
  const pacingForm = usePacingForm(entry);
  const { form, activity, recentEntries, applyRecentEntry, day } = pacingForm;
  return (
    <DiaryFormLayout title={t("form.title")} diaryForm={pacingForm}>
      <FormField
        as={TextField}
        form={form}
        name="activity"
        label={t("fields.activity")}
        placeholder={t("form.activityPlaceholder")}
        requiredMessage={t("form.activityRequired")}
      />
      {!entry && recentEntries.length > 0 && (
        <View role="radiogroup" aria-label={t("form.recent")} className="flex-row flex-wrap gap-2">
          {recentEntries.map((recentEntry) => (
            <Chip
              key={recentEntry.id}
              role="radio"
              className="grow"
              label={recentEntry.activity}
              isSelected={recentEntry.activity === activity}
              onPress={() => applyRecentEntry(recentEntry)}
            />
          ))}
        </View>
      )}
      <View>
        <RowGroup>
          <FormField
            as={DateRow}
            form={form}
            name="date"
            icon={Calendar}
            label={t("track:form.day")}
            maxDate={today}
          />
          <FormField
            as={NumberInputRow}
            form={form}
            name="minutes"
            step={5}
            label={t("fields.minutes")}
            requiredMessage={t("track:form.positiveNumberRequired")}
          />
        </RowGroup>
        <View aria-live="polite">
          <BoomFlag day={day} className="mt-3" />
        </View>
      </View>
      <Card>
        <View className="gap-6">
          {RATING_FIELD_NAMES.map((name) => (
            <FormField
              key={name}
              as={RatingSlider}
              form={form}
              name={name}
              label={t(`fields.${name}`)}
              maximum={10}
              minimumLabel={t(`scales.${name}.minimum`)}
              maximumLabel={t(`scales.${name}.maximum`)}
            />
          ))}
        </View>
      </Card>
    </DiaryFormLayout>
  );
}
