import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useSelector, useServices, useStore } from "../../context/RuntimeContext";
import { createPhoneUrl } from "../../domain/relapse/plan";
import { deleteRelapsePlan, RELAPSE_DRAFT_KEY } from "../../store/relapse";
import { useRecord } from "../useRecords";

export function useRelapsePlan() {
  const { t } = useTranslation("relapse");
  const store = useStore();
  const { requestConfirmation } = useFeedback();
  const plan = useSelector((state) => state.relapsePlan);
  const hasDraft = useRecord("drafts", RELAPSE_DRAFT_KEY) !== undefined;
  const [tier, setTier] = useState("green");

  function requestDelete() {
    requestConfirmation({
      title: t("delete.title"),
      message: t("delete.message"),
      confirmLabel: t("common:delete"),
      isDestructive: true,
      onConfirm: () => deleteRelapsePlan(store),
    });
  }

  return { plan, hasDraft, tier, setTier, requestDelete };
}

export function useContactCall({ phoneNumber }) {
  const { links } = useServices();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const startCall = () =>
    links.openUrl(createPhoneUrl(phoneNumber)).catch(() => setHasCallFailed(true));
  return { startCall, hasCallFailed };
}
