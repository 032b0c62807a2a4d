import { useTranslation } from "react-i18next";
import { CYCLE_FIELDS } from "../../domain/analyses/schemas";
import { useAnalysisForm } from "../../hooks/analyses/useAnalysisForm";
import { QuotedText } from "../tools/QuotedText";
import { StepFormScreen } from "../tools/StepFormScreen";
import { TextAnswerField } from "../tools/TextAnswerField";

export function AnalysisFormView({ analysis }) {
  const { t } = useTranslation("analyses");
  const stepForm = useAnalysisForm(analysis);
  const { form, stepName, stepIndex } = stepForm;
  const question = t(`fields.${stepName}.question`);
  const previousFieldName = CYCLE_FIELDS[stepIndex - 1];
  return (
    <StepFormScreen
      stepForm={stepForm}
      title={t("tools:tiles.analyses.title")}
      question={question}
      hint={t(`fields.${stepName}.hint`)}
    >
      {previousFieldName && <QuotedText text={form.getValues(previousFieldName)} />}
      <TextAnswerField
        autoFocus={stepIndex > 0}
        form={form}
        name={stepName}
        label={question}
        placeholder={t(`fields.${stepName}.placeholder`)}
      />
    </StepFormScreen>
  );
}
