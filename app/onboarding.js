import {
  FocusStep,
  HabitStep,
  NoticeStep,
  ReminderStep,
  TemplateStep,
} from "../components/onboarding/setupSteps";
import { WelcomeStep } from "../components/onboarding/WelcomeStep";
import { useOnboarding } from "../hooks/onboarding/useOnboarding";

const STEP_COMPONENTS = {
  welcome: WelcomeStep,
  focus: FocusStep,
  notice: NoticeStep,
  template: TemplateStep,
  habit: HabitStep,
  reminder: ReminderStep,
};

export default function OnboardingScreen() {
  const onboarding = useOnboarding();
  const Step = STEP_COMPONENTS[onboarding.step];
  return <Step onboarding={onboarding} />;
}
