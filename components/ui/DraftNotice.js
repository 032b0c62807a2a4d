import PencilLine from "lucide-react-native/icons/pencil-line";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

/** Tells the user that useDraftForm restored a draft, and offers to discard it. */
export function DraftNotice({ isDraftRestored, discardDraft }) {
  const { t } = useTranslation();
  if (!isDraftRestored) return null;
  return (
    <Notice
      icon={PencilLine}
      message={t("draft.restored")}
      actionLabel={t("draft.discard")}
      onAction={discardDraft}
    />
  );
}
