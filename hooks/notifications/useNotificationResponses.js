import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useRuntime } from "../../context/RuntimeContext";
import { LOG_BRONZE_ACTION_ID, logBronzeFromReminder } from "../../notifications/actions";

/** Handles a press on a notification or on its action, including the one that launched the app. */
export function useNotificationResponses() {
  const { t } = useTranslation("habits");
  const { services, store } = useRuntime();
  const { showToast } = useFeedback();

  const handleResponse = useEffectEvent(({ actionId, data }) => {
    if (!store.getState().settings.onboarded) return;
    if (actionId !== LOG_BRONZE_ACTION_ID) {
      router.navigate(data.path);
      return;
    }
    const { isChanged } = logBronzeFromReminder(store, data);
    if (isChanged) showToast({ message: t("toast.logged", { tier: t("tiers.bronze") }) });
  });

  useEffect(
    () => services.notifications.subscribeToResponses((response) => handleResponse(response)),
    [services],
  );
}
