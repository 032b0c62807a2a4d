import { thoughtFormSchema } from "../../domain/thoughts/schemas";
import { useEarningToast } from "../tools/useEarningToast";
import { useRecordSubmission } from "../tools/useRecordSubmission";
import { useStepForm } from "../tools/useStepForm";

const STEPS = [
  { name: "situation", fieldNames: ["situation"] },
  { name: "thought", fieldNames: ["thought"] },
  { name: "emotion", fieldNames: ["emotionName", "emotionBefore"] },
  { name: "distortion", fieldNames: ["distortion"] },
  { name: "reframe", fieldNames: ["reframe"] },
  { name: "secondRating", fieldNames: ["emotionAfter"] },
];

const EMPTY_VALUES = {
  situation: "",
  thought: "",
  emotionName: "",
  emotionBefore: null,
  distortion: null,
  reframe: "",
  emotionAfter: null,
};

/** Edits `record`, or creates a thought record when it is undefined. */
export function useThoughtForm(record) {
  const showEarningToast = useEarningToast();
  const submission = useRecordSubmission({
    collectionName: "thoughtRecords",
    record,
    basePath: "/thoughts",
    onCreated: (id) => showEarningToast("thoughtRecords", id),
  });
  return useStepForm({
    ...submission,
    steps: STEPS,
    schema: thoughtFormSchema,
    defaultValues: record ? thoughtFormSchema.parse(record) : EMPTY_VALUES,
  });
}
