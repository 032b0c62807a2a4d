import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { mealEntrySchema } from "../../domain/meals/schemas";
import { useMealForm } from "../../hooks/meals/useMealForm";
import { DateTimeRows } from "../track/DateTimeRows";
import { DiaryFormLayout } from "../track/DiaryFormLayout";
import { FaceScale } from "../track/FaceScale";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { RatingSlider } from "../ui/RatingSlider";
import { SegmentedControl } from "../ui/SegmentedControl";
import { TextField } from "../ui/TextField";

const KINDS = mealEntrySchema.shape.kind.options;
const SATIETY_FIELD_NAMES = ["satietyBefore", "satietyAfter"];

export function MealForm({ entry }) {
  const { t } = useTranslation("meals");
  const mealForm = useMealForm(entry);
  const { form } = mealForm;
  return (
    <DiaryFormLayout title={t("form.title")} diaryForm={mealForm}>
      <FormField
        as={SegmentedControl}
        form={form}
        name="kind"
        label={t("fields.kind")}
        options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <DateTimeRows form={form} />
      <Card>
        <View className="gap-6">
          {SATIETY_FIELD_NAMES.map((name) => (
            <FormField
              key={name}
              as={RatingSlider}
              form={form}
              name={name}
              label={t(`fields.${name}`)}
              maximum={10}
              minimumLabel={t("form.hungry")}
              maximumLabel={t("form.full")}
            />
          ))}
        </View>
      </Card>
      <Card>
        <FormField
          as={FaceScale}
          form={form}
          name="mood"
          label={t("fields.mood")}
          getValueLabel={(mood) => t(`common:moods.${mood}`)}
        />
      </Card>
      <FormField
        as={TextField}
        form={form}
        name="note"
        multiline
        label={t("fields.note")}
        placeholder={t("form.notePlaceholder")}
      />
    </DiaryFormLayout>
  );
}
