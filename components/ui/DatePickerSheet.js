import { MonthCalendar } from "./MonthCalendar";
import { Sheet } from "./Sheet";

/** Picks a date. Other props (`value`, `minDate`, `maxDate`, `getMark`) go to MonthCalendar. */
export function DatePickerSheet({ title, onChange, onClose, ...calendarProps }) {
  function select(date) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar {...calendarProps} onChange={select} />
    </Sheet>
  );
}
