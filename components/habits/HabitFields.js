import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_COIN_VALUE } from "../../domain/habits/schemas";
import { TIERS } from "../../domain/habits/tiers";
import { useIsCompactLayout } from "../../hooks/useIsCompactLayout";
import { useSetting } from "../../hooks/useSetting";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { NumberStepper } from "../ui/NumberStepper";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { TextField } from "../ui/TextField";
import { Typography } from "../ui/Typography";
import { AnchorSentence } from "./AnchorSentence";
import { AppearancePicker } from "./AppearancePicker";
import { HabitReminderRows } from "./HabitReminderRows";
import { TierGlyph } from "./TierGlyph";
import { WeekdayPicker } from "./WeekdayPicker";

const ANCHOR_FIELD_NAMES = ["anchor", "microHabit", "location"];

function InlineTextField({ form, name, label, tier, ...fieldProps }) {
  const { t } = useTranslation("habits");
  const isCompact = useIsCompactLayout();
  return (
    <View className={isCompact ? "gap-1.5" : "flex-row items-start gap-2"}>
      <View className={`flex-row items-center gap-1.5 ${isCompact ? "" : "min-h-touch w-20"}`}>
        {tier && <TierGlyph tier={tier} />}
        <Typography variant="control" tone={tier} className="shrink">
          {label}
        </Typography>
      </View>
      <View className={isCompact ? "" : "flex-1"}>
        <FormField
          as={TextField}
          form={form}
          name={name}
          label={label}
          isLabelHidden
          placeholder={t(`habitTemplates:walk.${name}`)}
          {...fieldProps}
        />
      </View>
    </View>
  );
}

function AnchorPreview({ form }) {
  const [anchor, microHabit, location] = useWatch({
    control: form.control,
    name: ANCHOR_FIELD_NAMES,
  });
  if (!anchor && !microHabit && !location) return null;
  return (
    <View className="rounded-control bg-inset p-3">
      <AnchorSentence habit={{ anchor, microHabit, location }} />
    </View>
  );
}

/** Every field of habitFormSchema, bound to `form`. */
export function HabitFields({ form, hasReminder = true }) {
  const { t } = useTranslation("habits");
  const areScoresHidden = useSetting("areScoresHidden");
  return (
    <>
      <View className="flex-row items-start gap-3">
        <AppearancePicker form={form} />
        <View className="flex-1">
          <FormField
            as={TextField}
            form={form}
            name="name"
            label={t("editor.name")}
            isLabelHidden
            placeholder={t("editor.name")}
            requiredMessage={t("editor.required.name")}
          />
        </View>
      </View>
      <Section title={t("editor.tiers")} footnote={t("editor.tiersHint")}>
        <Card>
          {TIERS.map((tier) => (
            <InlineTextField
              key={tier}
              form={form}
              name={`${tier}Text`}
              tier={tier}
              label={t(`tiers.${tier}`)}
              requiredMessage={t("editor.required.tier")}
            />
          ))}
        </Card>
      </Section>
      <Section title={t("editor.anchor")}>
        <Card>
          {ANCHOR_FIELD_NAMES.map((name) => (
            <InlineTextField
              key={name}
              form={form}
              name={name}
              autoCapitalize="none"
              label={t(`editor.anchorLabels.${name}`)}
              requiredMessage={t(`editor.required.${name}`)}
            />
          ))}
          <AnchorPreview form={form} />
        </Card>
      </Section>
      <Section title={t("editor.days")}>
        <FormField
          as={WeekdayPicker}
          form={form}
          name="scheduleDays"
          requiredMessage={t("editor.required.days")}
        />
      </Section>
      <Section title={t("editor.identity")} footnote={t("editor.identityHint")}>
        <FormField
          as={TextField}
          form={form}
          name="identity"
          label={t("editor.identity")}
          isLabelHidden
          placeholder={t("habitTemplates:walk.identity")}
        />
      </Section>
      {hasReminder && <FormField as={HabitReminderRows} form={form} name="reminderTime" />}
      {!areScoresHidden && (
        <RowGroup>
          <FormField
            as={NumberStepper}
            form={form}
            name="coinValue"
            label={t("editor.coinValue")}
            hint={t("editor.coinValueHint")}
            maximum={MAX_COIN_VALUE}
          />
        </RowGroup>
      )}
    </>
  );
}
