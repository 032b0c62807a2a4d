import { Redirect, router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ExposureSessionView } from "../../../components/exposures/ExposureSessionView";
import { NoDataView } from "../../../components/ui/NoDataView";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { StackHeader } from "../../../components/ui/StackHeader";
import { useOpenExposure } from "../../../hooks/exposures/useOpenExposure";
import { useRecord } from "../../../hooks/useRecords";

export default function ExposureSessionScreen() {
  const { t } = useTranslation("exposures");
  // The screen keeps the exposure that was open on arrival, so it can show that one's result.
  const [exposureId] = useState(useOpenExposure()?.id);
  const exposure = useRecord("exposures", exposureId);

  if (exposure?.endAt) return <Redirect href={`/exposures/${exposure.id}`} />;
  if (exposure) return <ExposureSessionView exposure={exposure} />;
  return (
    <ScreenLayout isCentered header={<StackHeader title={t("session.title")} />}>
      <NoDataView
        tone="therapy"
        title={t("session.noneTitle")}
        message={t("session.noneMessage")}
        actionLabel={t("session.openLadder")}
        onAction={() => router.replace("/exposures")}
      />
    </ScreenLayout>
  );
}
