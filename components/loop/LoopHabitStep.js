import Info from "lucide-react-native/icons/info";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLoopHabitForm } from "../../hooks/loop/useLoopHabitForm";
import { HabitFields } from "../habits/HabitFields";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { Notice } from "../ui/Notice";
import { ProgressBar } from "../ui/ProgressBar";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";

export function LoopHabitStep({ loopImport }) {
  const { t } = useTranslation("loop");
  const { stepPlan, stepIndex, stepCount, submitStep, goToPreviousStep } = loopImport;
  const { form, submit, isDaily } = useLoopHabitForm(stepPlan, submitStep);
  const { errors } = useFormState({ control: form.control, name: "scheduleDays" });
  const title = t("step", { step: stepIndex + 1, total: stepCount });
  const hints = [t("stepHint"), ...(isDaily ? [] : [t("frequency", stepPlan.frequency)])];
  return (
    <ScreenLayout
      header={<StackHeader title={title} onBack={goToPreviousStep} />}
      footer={
        <>
          {/* The weekdays start empty and below the visible area, and only a text field scrolls to its error. */}
          <FieldError message={errors.scheduleDays && t("habits:editor.required.days")} />
          <Button label={t(stepIndex + 1 < stepCount ? "next" : "import")} onPress={submit} />
        </>
      }
    >
      {stepCount > 1 && <ProgressBar progress={(stepIndex + 1) / stepCount} label={title} />}
      <Notice icon={Info} message={hints.join(" ")} />
      <HabitFields form={form} hasReminder={false} />
    </ScreenLayout>
  );
}
