import { analysisFormSchema, CYCLE_FIELDS } from "../../domain/analyses/schemas";
import { useRecordSubmission } from "../tools/useRecordSubmission";
import { useStepForm } from "../tools/useStepForm";

const STEPS = CYCLE_FIELDS.map((name) => ({ name, fieldNames: [name] }));
const EMPTY_VALUES = Object.fromEntries(CYCLE_FIELDS.map((name) => [name, ""]));

/** Edits `analysis`, or creates one when it is undefined. */
export function useAnalysisForm(analysis) {
  const submission = useRecordSubmission({
    collectionName: "functionalAnalyses",
    record: analysis,
    basePath: "/analyses",
  });
  return useStepForm({
    ...submission,
    steps: STEPS,
    schema: analysisFormSchema,
    defaultValues: analysis ? analysisFormSchema.parse(analysis) : EMPTY_VALUES,
  });
}
