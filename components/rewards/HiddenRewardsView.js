import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { NoDataView } from "../ui/NoDataView";
import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";

/** Shown when a link opens a rewards route while areScoresHidden is set. */
export function HiddenRewardsView() {
  const { t } = useTranslation("rewards");
  return (
    <ScreenLayout isCentered header={<StackHeader />}>
      <NoDataView
        tone="calm"
        title={t("hidden.title")}
        message={t("hidden.message")}
        actionLabel={t("hidden.action")}
        onAction={() => router.navigate("/settings")}
      />
    </ScreenLayout>
  );
}
