import { useTranslation } from "react-i18next";
import { ScreenerFormView } from "../../../components/screeners/ScreenerFormView";
import { Button } from "../../../components/ui/Button";
import { NoDataView } from "../../../components/ui/NoDataView";
import { ScreenLayout } from "../../../components/ui/ScreenLayout";
import { StackHeader } from "../../../components/ui/StackHeader";
import { useFormatters } from "../../../context/FormattersContext";
import { goBack } from "../../../hooks/goBack";
import { useRetakeWarning } from "../../../hooks/screeners/useRetakeWarning";
import { useRouteScreenerType } from "../../../hooks/screeners/useRouteScreenerType";

export default function NewScreenerScreen() {
  const { t } = useTranslation("screeners");
  const { formatDate } = useFormatters();
  const type = useRouteScreenerType();
  const warning = useRetakeWarning(type);

  if (!warning.isVisible) return <ScreenerFormView key={type} type={type} />;
  return (
    <ScreenLayout
      isCentered
      header={<StackHeader title={t(`names.${type}`)} />}
      footer={
        <>
          <Button label={t("retake.proceed")} onPress={warning.dismiss} />
          <Button variant="plain" label={t("common:notNow")} onPress={goBack} />
        </>
      }
    >
      <NoDataView
        tone="therapy"
        title={t("retake.title")}
        message={t("retake.message", {
          lastDate: formatDate(warning.lastDate, "long"),
          nextDate: formatDate(warning.nextDate, "long"),
        })}
      />
    </ScreenLayout>
  );
}
