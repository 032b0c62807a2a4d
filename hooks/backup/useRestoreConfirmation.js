import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import { compareRecordCounts, restoreBackup } from "../../store/backup";
import { useBackHandler } from "../useBackHandler";
import { useSetting } from "../useSetting";
import { yieldToRenderer } from "./yieldToRenderer";

/** The preview and restore of a parsed `backup`. `status` is "idle", "restoring", "restored" or "failed". */
export function useRestoreConfirmation(backup) {
  const { t } = useTranslation("backup");
  const store = useStore();
  const isOnboarded = useSetting("onboarded");
  const { requestConfirmation, showToast } = useFeedback();
  const [counts] = useState(() => compareRecordCounts(store.getState(), backup));
  const [status, setStatus] = useState("idle");
  const [progress, setProgress] = useState(0);
  const isStartedRef = useRef(false);
  // An entry saved on another screen during the restore would be lost.
  useBackHandler(status === "restoring", () => {});

  const finish = useEffectEvent(() => {
    router.dismissTo("/");
    showToast({ message: t("restore.done") });
  });
  // Today is a route only after the render in which `onboarded` becomes true.
  useEffect(() => {
    if (status === "restored") finish();
  }, [status]);

  async function restore() {
    if (isStartedRef.current) return;
    isStartedRef.current = true;
    setProgress(0);
    setStatus("restoring");
    try {
      await yieldToRenderer();
      await restoreBackup(store, backup, setProgress);
      setStatus("restored");
    } catch {
      isStartedRef.current = false;
      setStatus("failed");
    }
  }

  function confirmReplacement() {
    requestConfirmation({
      title: t("restore.confirmTitle"),
      message: t("restore.confirmMessage"),
      confirmLabel: t("restore.confirm"),
      isDestructive: true,
      onConfirm: restore,
    });
  }

  return {
    counts,
    status,
    progress,
    hasCurrentRecords: counts.some(({ currentCount }) => currentCount > 0),
    requestRestore: isOnboarded ? confirmReplacement : restore,
  };
}
