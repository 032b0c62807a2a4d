import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useTranslation } from "react-i18next";
import { useSettingControl } from "../../hooks/settings/useSettingControl";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { TimeRow } from "../ui/PickerRows";
import { RowGroup } from "../ui/RowGroup";
import { Sheet } from "../ui/Sheet";
import { Typography } from "../ui/Typography";

export function WakeTimeSheet({ wakeTime, onClose }) {
  const { t } = useTranslation("sleep");
  const { value: chosenWakeTime, onChange } = useSettingControl("sleepWakeTime");
  return (
    <Sheet title={t("window.title")} onClose={onClose}>
      <Typography>{t("window.about")}</Typography>
      <RowGroup>
        <TimeRow
          icon={AlarmClock}
          label={t("window.wakeTime")}
          subtitle={chosenWakeTime === null ? t("window.usualTime") : undefined}
          value={wakeTime}
          onChange={onChange}
        />
      </RowGroup>
      {chosenWakeTime !== null && (
        <Button
          variant="secondary"
          label={t("window.useUsualTime")}
          onPress={() => onChange(null)}
        />
      )}
      <Notice tone="warning" icon={Stethoscope} message={t("window.caution")} />
    </Sheet>
  );
}
