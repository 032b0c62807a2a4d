import { useTranslation } from "react-i18next";
import { CrisisSheetButton } from "../crisis/CrisisSheetButton";
import { Button } from "../ui/Button";
import { NoDataView } from "../ui/NoDataView";
import { ScreenLayout } from "../ui/ScreenLayout";

/** expo-router renders this in place of a route that threw. */
export function RenderErrorScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      isCentered
      header={<CrisisSheetButton />}
      footer={<Button label={t("tryAgain")} onPress={retry} />}
    >
      <NoDataView title={t("renderError.title")} message={t("renderError.message")} />
    </ScreenLayout>
  );
}
