import { useState } from "react";
import { useDraftForm } from "../forms/useDraftForm";
import { goBack } from "../goBack";
import { useBackHandler } from "../useBackHandler";

/** Returns the index of the first of `steps` with an invalid field in `values`, or -1. */
function findInvalidStepIndex({ steps, schema, values }) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  const isInvalid = (fieldName) =>
    issues.some(({ path }) => `${path.join(".")}.`.startsWith(`${fieldName}.`));
  return steps.findIndex(({ fieldNames }) => fieldNames.some(isInvalid));
}

function findLastAnsweredStepIndex(options) {
  const invalidStepIndex = findInvalidStepIndex(options);
  return invalidStepIndex === -1 ? options.steps.length - 1 : Math.max(invalidStepIndex - 1, 0);
}

/**
 * useDraftForm with one of `steps` (`[{ name, fieldNames }]`) on screen at a time. A new record's
 * draft reopens on its last answered step. With `canSaveEarly`, any step can submit the form.
 * `onLeave(values)` runs when the user leaves without submitting.
 */
export function useStepForm({
  steps,
  canSaveEarly = false,
  initialStepIndex = 0,
  onLeave = goBack,
  ...formOptions
}) {
  const { schema } = formOptions;
  const { form, submit, isDraftRestored, discardDraft } = useDraftForm(formOptions);
  const [openingStepIndex] = useState(() =>
    isDraftRestored && !canSaveEarly
      ? findLastAnsweredStepIndex({ steps, schema, values: form.getValues() })
      : initialStepIndex,
  );
  const [stepIndex, setStepIndex] = useState(openingStepIndex);

  function save() {
    const invalidStepIndex = findInvalidStepIndex({ steps, schema, values: form.getValues() });
    if (invalidStepIndex !== -1) setStepIndex(invalidStepIndex);
    submit();
  }

  async function goToNextStep() {
    const isValid = await form.trigger(steps[stepIndex].fieldNames, { shouldFocus: true });
    if (isValid) setStepIndex(stepIndex + 1);
  }

  const leave = () => onLeave(form.getValues());
  const goToPreviousStep = () => (stepIndex === 0 ? leave() : setStepIndex(stepIndex - 1));
  useBackHandler(true, goToPreviousStep);

  return {
    form,
    stepName: steps[stepIndex].name,
    stepIndex,
    stepCount: steps.length,
    canSaveEarly,
    isDraftRestored: isDraftRestored && stepIndex === openingStepIndex,
    discardDraft() {
      discardDraft();
      setStepIndex(initialStepIndex);
    },
    goToNextStep,
    goToPreviousStep,
    leave,
    save,
  };
}
