import { router } from "expo-router";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { useObsessionNotice } from "../../hooks/thoughts/useObsessionNotice";
import { useThoughtForm } from "../../hooks/thoughts/useThoughtForm";
import { StepFormScreen } from "../tools/StepFormScreen";
import { Notice } from "../ui/Notice";
import { THOUGHT_STEP_COMPONENTS } from "./thoughtSteps";

export function ThoughtFormView({ record }) {
  const { t } = useTranslation("thoughts");
  const stepForm = useThoughtForm(record);
  const isObsessionNoticeVisible = useObsessionNotice();
  const { form, stepName, stepIndex, isDraftRestored } = stepForm;
  const Step = THOUGHT_STEP_COMPONENTS[stepName];
  const question = t(`steps.${stepName}.question`);

  return (
    <StepFormScreen
      stepForm={stepForm}
      title={t("tools:tiles.thoughts.title")}
      preface={
        isObsessionNoticeVisible &&
        (stepIndex === 0 || isDraftRestored) && (
          <Notice
            tone="therapy"
            icon={Info}
            message={t("obsessionNotice.message")}
            actionLabel={t("obsessionNotice.action")}
            onAction={() => router.navigate("/exposures")}
          />
        )
      }
      question={question}
      hint={t(`steps.${stepName}.hint`)}
    >
      <Step form={form} question={question} />
    </StepFormScreen>
  );
}
