import { useTranslation } from "react-i18next";
import { goBack } from "../../hooks/goBack";
import { NoDataView } from "./NoDataView";
import { ScreenLayout } from "./ScreenLayout";
import { StackHeader } from "./StackHeader";

/** Shown for an unknown link, or for a route whose record no longer exists. */
export function MissingRecordScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout isCentered header={<StackHeader />}>
      <NoDataView
        title={t("notFound.title")}
        message={t("notFound.message")}
        actionLabel={t("notFound.action")}
        onAction={goBack}
      />
    </ScreenLayout>
  );
}
