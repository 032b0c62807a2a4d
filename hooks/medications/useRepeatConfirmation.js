import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useFormatters } from "../../context/FormattersContext";
import { useStore } from "../../context/RuntimeContext";
import { findRepeatedLog } from "../../store/doses";

/** Returns `confirmIfRepeated(medication, log, onSave)`, which asks first for a second dose. */
export function useRepeatConfirmation() {
  const { t } = useTranslation("medications");
  const store = useStore();
  const { formatTimestampTime } = useFormatters();
  const { requestConfirmation } = useFeedback();

  return (medication, log, onSave) => {
    const repeatedLog = findRepeatedLog(store.getState(), log);
    if (!repeatedLog) return onSave();
    return requestConfirmation({
      title: t("repeat.title"),
      message: t("repeat.message", {
        name: medication.name,
        time: formatTimestampTime(repeatedLog.at),
      }),
      confirmLabel: t("repeat.confirm"),
      onConfirm: onSave,
    });
  };
}
