import { useState } from "react";
import { deriveTodayReflection, REFLECTION_FIELDS } from "../../store/reflections";
import { useDerivedState } from "../useDerivedState";
import { usePrompts } from "./usePrompts";

export function useReflectionCard() {
  const { prompts, getPromptText } = usePrompts();
  const reflection = useDerivedState(REFLECTION_FIELDS, deriveTodayReflection);
  // Fixed when the sheet opens, so that a change of day does not switch the record being edited.
  const [sheetProps, setSheetProps] = useState(null);
  return {
    reflection,
    promptText: reflection?.prompt ?? getPromptText(prompts[0]),
    sheetProps,
    openSheet: () => setSheetProps({ reflection }),
    closeSheet: () => setSheetProps(null),
  };
}
