import { useTranslation } from "react-i18next";
import { useScoreInput } from "../../hooks/habits/useScoreInput";
import { DatePickerSheet } from "../ui/DatePickerSheet";
import { DAY_LEVEL_STYLES } from "./dayLevels";

export function HabitCalendarSheet({ habit, onSelect, onClose }) {
  const { t } = useTranslation("habits");
  const { tierByDate, today } = useScoreInput(habit);

  function getMark(date) {
    const style = DAY_LEVEL_STYLES[tierByDate.get(date)];
    return style && { tone: style.tone, label: t(style.labelKey) };
  }

  return (
    <DatePickerSheet
      title={t("detail.logDay")}
      maxDate={today}
      getMark={getMark}
      onChange={onSelect}
      onClose={onClose}
    />
  );
}
