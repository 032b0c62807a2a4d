import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { useSelector, useStore } from "../../context/RuntimeContext";
import { Notice } from "../ui/Notice";

/** Tells the user about unsaved changes and about records that were set aside on load. */
export function StorageNotice() {
  const { t } = useTranslation("storage");
  const store = useStore();
  const hasUnsavedChanges = useSelector((state) => state.hasUnsavedChanges);
  const quarantinedCount = useSelector((state) => state.quarantinedCount);

  return (
    <>
      {hasUnsavedChanges && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={t("unsavedChanges")}
          actionLabel={t("saveNow")}
          onAction={store.flush}
        />
      )}
      {quarantinedCount > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          message={t("quarantined", { count: quarantinedCount })}
          actionLabel={t("common:gotIt")}
          onAction={() => store.setState({ quarantinedCount: 0 })}
        />
      )}
    </>
  );
}
