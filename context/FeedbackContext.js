import { createContext, useContext } from "react";

export const FeedbackContext = createContext(null);

/**
 * Returns:
 * - `showToast({ message, tone?, actionLabel?, onAction? })`
 * - `requestConfirmation({ title, message, confirmLabel, onConfirm, isDestructive?,
 *   alternativeLabel?, onAlternative?, cancelLabel?, onCancel? })`
 * - `dismissFeedback()`, which closes the toast and the confirmation.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
