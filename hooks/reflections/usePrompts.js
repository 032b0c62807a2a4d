import { useTranslation } from "react-i18next";
import { derivePrompts, REFLECTION_FIELDS } from "../../store/reflections";
import { useDerivedState } from "../useDerivedState";

/** Returns the `prompts`, starting with today's, and `getPromptText(prompt)`. */
export function usePrompts() {
  const { t } = useTranslation("reflections");
  const prompts = useDerivedState(REFLECTION_FIELDS, derivePrompts);
  return { prompts, getPromptText: ({ id, text }) => text ?? t(`prompts.${id}`) };
}
