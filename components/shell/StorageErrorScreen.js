import { useTranslation } from "react-i18next";
import { useFeedback } from "../../context/FeedbackContext";
import { useStore } from "../../context/RuntimeContext";
import { CrisisSheetButton } from "../crisis/CrisisSheetButton";
import { Button } from "../ui/Button";
import { NoDataView } from "../ui/NoDataView";
import { ScreenLayout } from "../ui/ScreenLayout";

export function StorageErrorScreen({ loadStatus }) {
  const { t } = useTranslation("storage");
  const store = useStore();
  const { requestConfirmation, showToast } = useFeedback();

  function confirmPartialLoad() {
    requestConfirmation({
      title: t("continue.title"),
      message: t("continue.message"),
      confirmLabel: t("common:continue"),
      onConfirm: () =>
        store
          .continueWithReadableData()
          .catch(() => showToast({ message: t("continue.failed"), tone: "danger" })),
    });
  }

  return (
    <ScreenLayout
      isCentered
      header={<CrisisSheetButton />}
      footer={
        <>
          <Button label={t("common:tryAgain")} onPress={store.load} />
          {loadStatus === "partlyUnreadable" && (
            <Button variant="plain" label={t("continue.action")} onPress={confirmPartialLoad} />
          )}
        </>
      }
    >
      <NoDataView title={t(`${loadStatus}.title`)} message={t(`${loadStatus}.message`)} />
    </ScreenLayout>
  );
}
