import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { DraftNotice } from "../ui/DraftNotice";
import { IconButton } from "../ui/IconButton";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";

/** The screen of a useDiaryForm `diaryForm`. `preview` is pinned above the Save button. */
export function DiaryFormLayout({ title, diaryForm, preview, children }) {
  const { t } = useTranslation();
  const { submit, requestDelete, isDraftRestored, discardDraft } = diaryForm;
  return (
    <ScreenLayout
      header={
        <StackHeader isClosable title={title}>
          {requestDelete && (
            <IconButton icon={Trash} tone="danger" label={t("delete")} onPress={requestDelete} />
          )}
        </StackHeader>
      }
      footer={
        <>
          {preview}
          <Button label={t("save")} onPress={submit} />
        </>
      }
    >
      <DraftNotice isDraftRestored={isDraftRestored} discardDraft={discardDraft} />
      {children}
    </ScreenLayout>
  );
}
