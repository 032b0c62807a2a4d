import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { useSetting } from "../../hooks/useSetting";
import { HabitFields } from "../habits/HabitFields";
import { TemplateList } from "../habits/TemplateList";
import { OnboardingPinRow } from "../pin/OnboardingPinRow";
import { DailyReminderRows } from "../settings/DailyReminderRows";
import { FocusAreaPicker } from "../settings/FocusAreaPicker";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { OptionCard } from "../ui/OptionCard";
import { DisclaimerPoints } from "./DisclaimerPoints";
import { OnboardingStep } from "./OnboardingStep";

export function FocusStep({ onboarding }) {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      onboarding={onboarding}
      footer={<Button label={t("continue")} onPress={() => onboarding.goToStep("notice")} />}
    >
      <FocusAreaPicker />
    </OnboardingStep>
  );
}

export function NoticeStep({ onboarding }) {
  const { t } = useTranslation("onboarding");
  const { value: isAccepted, onChange } = useSettingControl("disclaimerAccepted");
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const handleContinue = () =>
    isAccepted ? onboarding.goToStep("template") : setHasTriedToContinue(true);
  return (
    <OnboardingStep
      onboarding={onboarding}
      footer={
        <>
          {hasTriedToContinue && !isAccepted && <FieldError message={t("notice.required")} />}
          <Button label={t("common:continue")} onPress={handleContinue} />
        </>
      }
    >
      <DisclaimerPoints />
      <OptionCard
        role="checkbox"
        title={t("notice.acknowledge")}
        isSelected={isAccepted}
        onPress={() => onChange(!isAccepted)}
      />
    </OnboardingStep>
  );
}

export function TemplateStep({ onboarding }) {
  const { t } = useTranslation("onboarding");
  const focusAreas = useSetting("focusAreas");
  return (
    <OnboardingStep
      onboarding={onboarding}
      footer={
        <Button
          variant="secondary"
          label={t("template.custom")}
          onPress={() => onboarding.goToStep("habit")}
        />
      }
    >
      <TemplateList focusAreas={focusAreas} onSelect={onboarding.selectTemplate} />
      <Button variant="plain" label={t("template.skip")} onPress={onboarding.skipHabit} />
    </OnboardingStep>
  );
}

export function HabitStep({ onboarding }) {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      onboarding={onboarding}
      footer={<Button label={t("continue")} onPress={onboarding.submitHabit} />}
    >
      <HabitFields form={onboarding.habitForm} hasReminder={false} />
    </OnboardingStep>
  );
}

export function ReminderStep({ onboarding }) {
  const { t } = useTranslation("onboarding");
  return (
    <OnboardingStep
      onboarding={onboarding}
      footer={<Button label={t("reminder.finish")} onPress={onboarding.finish} />}
    >
      <DailyReminderRows />
      <OnboardingPinRow />
    </OnboardingStep>
  );
}
