import { useState } from "react";
import { useStore } from "../../context/RuntimeContext";
import { habitFormSchema } from "../../domain/habits/schemas";
import { EMPTY_HABIT_VALUES } from "../../domain/habits/templates";
import { saveOnboardingResult } from "../../store/onboarding";
import { deleteRecord } from "../../store/records";
import { useDraftForm } from "../forms/useDraftForm";
import { useBackHandler } from "../useBackHandler";

export const ONBOARDING_STEPS = ["welcome", "focus", "notice", "template", "habit", "reminder"];
const DRAFT_KEY = "habits:onboarding";

export function useOnboarding() {
  const store = useStore();
  const [visitedSteps, setVisitedSteps] = useState(["welcome"]);
  const [habitValues, setHabitValues] = useState(null);
  const goToStep = (step) =>
    setVisitedSteps((steps) => (steps.includes(step) ? steps : [...steps, step]));
  const goToPreviousStep = () =>
    setVisitedSteps((steps) => steps.slice(0, Math.max(steps.length - 1, 1)));
  useBackHandler(visitedSteps.length > 1, goToPreviousStep);

  function chooseHabit(values) {
    setHabitValues(values);
    goToStep("reminder");
  }

  const { form, submit } = useDraftForm({
    draftKey: DRAFT_KEY,
    schema: habitFormSchema,
    defaultValues: EMPTY_HABIT_VALUES,
    onSubmit(values) {
      chooseHabit(values);
      // The user can come back to this step, so the form and its draft stay open.
      return false;
    },
  });

  return {
    step: visitedSteps.at(-1),
    goToStep,
    goToPreviousStep,
    habitForm: form,
    submitHabit: submit,
    skipHabit: () => chooseHabit(null),
    selectTemplate(values) {
      form.reset(values);
      goToStep("habit");
    },
    finish() {
      if (store.getState().settings.onboarded) return;
      saveOnboardingResult(store, habitValues);
      deleteRecord(store, "drafts", DRAFT_KEY);
    },
  };
}
