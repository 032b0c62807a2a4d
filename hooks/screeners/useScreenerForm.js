import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import { hasSelfHarmAnswer } from "../../domain/screeners/interpretation";
import { createScreenerFormSchema } from "../../domain/screeners/schemas";
import { SCREENERS } from "../../domain/screeners/scoring";
import { getScreenerDraftKey } from "../../store/screeners";
import { goBack } from "../goBack";
import { useRecordSubmission } from "../tools/useRecordSubmission";
import { useStepForm } from "../tools/useStepForm";

function listSteps(type) {
  return Array.from({ length: SCREENERS[type].itemCount }, (_, index) => ({
    name: `answers.${index}`,
    fieldNames: [`answers.${index}`],
  }));
}

/** Edits the answers of `result`, or takes the screener `type` when `result` is undefined. */
export function useScreenerForm({ type, result }) {
  const steps = listSteps(type);
  const submission = useRecordSubmission({
    collectionName: "screenerResults",
    record: result,
    basePath: "/screeners",
  });
  // A saved result with this answer shows the crisis card itself.
  const hasUnsavedSelfHarmAnswer = (answers) =>
    hasSelfHarmAnswer({ type, answers }) && !(result && hasSelfHarmAnswer(result));

  const stepForm = useStepForm({
    ...submission,
    draftKey: result ? submission.draftKey : getScreenerDraftKey(type),
    steps,
    schema: createScreenerFormSchema(type),
    defaultValues: { answers: result?.answers ?? steps.map(() => null) },
    onLeave: ({ answers }) =>
      hasUnsavedSelfHarmAnswer(answers) ? router.replace("/crisis") : goBack(),
  });
  const answers = useWatch({ control: stepForm.form.control, name: "answers" });
  const isCrisisCardDue = hasUnsavedSelfHarmAnswer(answers);

  function discardDraft() {
    stepForm.discardDraft();
    if (isCrisisCardDue) router.navigate("/crisis");
  }

  return { stepForm: { ...stepForm, discardDraft }, isCrisisCardDue };
}
