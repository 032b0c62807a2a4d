import Thermometer from "lucide-react-native/icons/thermometer";
import Trash from "lucide-react-native/icons/trash";
import TreePalm from "lucide-react-native/icons/tree-palm";
import { useTranslation } from "react-i18next";
import { GraceBanner } from "../../components/grace/GraceBanner";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { ListRow } from "../../components/ui/ListRow";
import { NoDataView } from "../../components/ui/NoDataView";
import { DateRow } from "../../components/ui/PickerRows";
import { RowGroup } from "../../components/ui/RowGroup";
import { ScreenLayout } from "../../components/ui/ScreenLayout";
import { Section } from "../../components/ui/Section";
import { StackHeader } from "../../components/ui/StackHeader";
import { useFormatters } from "../../context/FormattersContext";
import { FREEZE_REASONS } from "../../domain/grace/schemas";
import { useGraceScreen } from "../../hooks/grace/useGraceScreen";

const REASON_ICONS = { illness: Thermometer, vacation: TreePalm };

export default function GraceScreen() {
  const { t } = useTranslation("grace");
  const { formatDate } = useFormatters();
  const { isActive, pastFreezes, startDateProps, start, requestDelete } = useGraceScreen();

  return (
    <ScreenLayout header={<StackHeader title={t("title")} />}>
      <NoDataView
        drawing="waves"
        tone="calm"
        title={t("intro.title")}
        message={t("intro.message")}
      />
      <GraceBanner />
      {!isActive && (
        <>
          <RowGroup>
            <DateRow label={t("startDate")} subtitle={t("startDateHint")} {...startDateProps} />
          </RowGroup>
          {FREEZE_REASONS.map((reason) => (
            <Button
              key={reason}
              variant="secondary"
              icon={REASON_ICONS[reason]}
              iconTone="calm"
              label={t(`start.${reason}`)}
              onPress={() => start(reason)}
            />
          ))}
        </>
      )}
      {pastFreezes.length > 0 && (
        <Section title={t("past")}>
          <RowGroup>
            {pastFreezes.map((freeze) => {
              const period = t("common:dateRange", {
                start: formatDate(freeze.startDate),
                end: formatDate(freeze.endDate),
              });
              return (
                <ListRow
                  key={freeze.id}
                  icon={REASON_ICONS[freeze.reason]}
                  title={t(`reasons.${freeze.reason}`)}
                  subtitle={period}
                  trailing={
                    <IconButton
                      variant="plain"
                      tone="textSubtle"
                      icon={Trash}
                      label={t("delete.label", { period })}
                      onPress={() => requestDelete(freeze, period)}
                    />
                  }
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </ScreenLayout>
  );
}
