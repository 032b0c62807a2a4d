import { Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { NoDataView } from "../ui/NoDataView";
import { ScreenLayout } from "../ui/ScreenLayout";

/** Fills the screen during an import, and blocks the swipe back. `children` show the progress. */
export function BusyScreen({ title, children }) {
  const { t } = useTranslation("backup");
  return (
    <ScreenLayout isCentered>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <NoDataView title={title} message={t("restore.progressHint")}>
        {children}
      </NoDataView>
    </ScreenLayout>
  );
}
