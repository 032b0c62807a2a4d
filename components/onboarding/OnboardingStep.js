import { useTranslation } from "react-i18next";
import { ONBOARDING_STEPS } from "../../hooks/onboarding/useOnboarding";
import { CrisisIconButton } from "../crisis/CrisisIconButton";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { StepProgress } from "../ui/StepProgress";
import { Typography } from "../ui/Typography";

/** The frame of every step after the welcome screen. */
export function OnboardingStep({ onboarding: { step, goToPreviousStep }, footer, children }) {
  const { t } = useTranslation("onboarding");
  return (
    <ScreenLayout
      header={
        <StackHeader onBack={goToPreviousStep}>
          <CrisisIconButton />
        </StackHeader>
      }
      footer={footer}
    >
      <StepProgress
        stepIndex={ONBOARDING_STEPS.indexOf(step) - 1}
        stepCount={ONBOARDING_STEPS.length - 1}
      />
      <Typography variant="title" role="heading">
        {t(`${step}.title`)}
      </Typography>
      <Typography className="pb-1">{t(`${step}.message`)}</Typography>
      {children}
    </ScreenLayout>
  );
}
