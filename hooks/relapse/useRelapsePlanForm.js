import { useLocalSearchParams } from "expo-router";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { PLAN_SECTIONS } from "../../domain/relapse/plan";
import { relapsePlanFormSchema } from "../../domain/relapse/schemas";
import { RELAPSE_DRAFT_KEY, saveRelapsePlan } from "../../store/relapse";
import { goBack } from "../goBack";
import { useStepForm } from "../tools/useStepForm";

const STEPS = PLAN_SECTIONS.map(({ name }) => ({ name, fieldNames: [name] }));

/** The route's `section` parameter names the step that the form opens on. */
export function useRelapsePlanForm() {
  const store = useStore();
  const plan = useSelector((state) => state.relapsePlan);
  const { section } = useLocalSearchParams();
  const sectionIndex = STEPS.findIndex(({ name }) => name === section);
  return useStepForm({
    draftKey: RELAPSE_DRAFT_KEY,
    steps: STEPS,
    initialStepIndex: Math.max(sectionIndex, 0),
    canSaveEarly: true,
    schema: relapsePlanFormSchema,
    defaultValues: Object.fromEntries(STEPS.map(({ name }) => [name, plan?.[name] ?? []])),
    onSubmit(values) {
      saveRelapsePlan(store, values);
      goBack();
    },
  });
}
