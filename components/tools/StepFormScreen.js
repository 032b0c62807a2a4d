import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { DraftNotice } from "../ui/DraftNotice";
import { IconButton } from "../ui/IconButton";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { StepProgress } from "../ui/StepProgress";
import { Typography } from "../ui/Typography";

function StepButtons({ stepForm, submitLabel }) {
  const { t } = useTranslation();
  const { stepIndex, stepCount, canSaveEarly, goToNextStep, save } = stepForm;
  if (stepIndex === stepCount - 1)
    return <Button label={submitLabel ?? t("save")} onPress={save} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      {canSaveEarly && (
        <Button variant="secondary" label={t("save")} className="grow" onPress={save} />
      )}
      <Button label={t("continue")} className="grow" onPress={goToNextStep} />
    </View>
  );
}

/** One step of the useStepForm `stepForm`. `preface` is shown above the `question`. */
export function StepFormScreen({
  stepForm,
  title,
  preface,
  question,
  hint,
  submitLabel,
  children,
}) {
  const { t } = useTranslation();
  const { stepIndex, stepCount, goToPreviousStep, leave } = stepForm;
  return (
    <ScreenLayout
      scrollKey={stepIndex}
      header={
        <StackHeader title={title} onBack={goToPreviousStep}>
          {stepIndex > 0 && <IconButton icon={X} label={t("close")} onPress={leave} />}
        </StackHeader>
      }
      footer={<StepButtons stepForm={stepForm} submitLabel={submitLabel} />}
    >
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      <DraftNotice {...stepForm} />
      {preface}
      <Typography variant="prompt" role="heading" aria-live="polite">
        {question}
      </Typography>
      {hint && <Typography>{hint}</Typography>}
      {children}
    </ScreenLayout>
  );
}
