import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import { subscribeToSelection } from "../../store/subscribeToSelection";

/** Shows a toast after each failed write. */
export function useFailedSaveToast() {
  const { t } = useTranslation("storage");
  const store = useStore();
  const { showToast } = useFeedback();

  useEffect(
    () =>
      subscribeToSelection(
        store,
        (state) => [state.failedSaveCount],
        () =>
          showToast({
            message: t("saveFailed"),
            tone: "danger",
            actionLabel: t("common:tryAgain"),
            onAction: store.flush,
          }),
      ),
    [showToast, store, t],
  );
}
