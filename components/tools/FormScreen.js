import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { DraftNotice } from "../ui/DraftNotice";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";

/** A one-page form for the useDraftForm `draftForm`. */
export function FormScreen({ draftForm, title, submitLabel, onBack, children }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<StackHeader title={title} onBack={onBack} />}
      footer={<Button label={submitLabel ?? t("save")} onPress={draftForm.submit} />}
    >
      <DraftNotice {...draftForm} />
      {children}
    </ScreenLayout>
  );
}
