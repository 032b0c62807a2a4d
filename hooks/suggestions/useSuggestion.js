import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import {
  deriveSuggestion,
  dismissSuggestion,
  restoreSuggestion,
  SUGGESTION_FIELDS,
} from "../../store/suggestions";
import { useDerivedState } from "../useDerivedState";

export function useSuggestion() {
  const { t } = useTranslation("suggestions");
  const store = useStore();
  const { showToast } = useFeedback();
  const suggestion = useDerivedState(SUGGESTION_FIELDS, deriveSuggestion);

  function handleDismiss() {
    dismissSuggestion(store, suggestion.id);
    showToast({
      message: t("dismissed"),
      actionLabel: t("common:undo"),
      onAction: () => restoreSuggestion(store, suggestion.id),
    });
  }

  return { suggestion, handleDismiss };
}
