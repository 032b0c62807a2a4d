import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { DatePickerSheet } from "./DatePickerSheet";
import { FieldError } from "./FieldError";
import { ListRow } from "./ListRow";
import { TimePickerSheet } from "./TimePickerSheet";

function PickerRow({ label, subtitle, icon, valueText, error, renderSheet }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        subtitle={subtitle}
        icon={icon}
        value={valueText ?? t("notSet")}
        onPress={() => setIsOpen(true)}
      />
      {error && (
        <View className="px-4 pb-3">
          <FieldError message={error} />
        </View>
      )}
      {isOpen && renderSheet({ title: label, onClose: () => setIsOpen(false) })}
    </>
  );
}

/** A row of a RowGroup that shows an HH:mm `value` and opens the time picker. */
export function TimeRow({ value, onChange, ...rowProps }) {
  const { formatTime } = useFormatters();
  return (
    <PickerRow
      {...rowProps}
      valueText={formatTime(value)}
      renderSheet={(sheetProps) => (
        <TimePickerSheet {...sheetProps} value={value} onChange={onChange} />
      )}
    />
  );
}

/** A row of a RowGroup that shows a date `value`, or null, and opens the calendar. */
export function DateRow({ value, minDate, maxDate, onChange, ...rowProps }) {
  const { formatRelativeDate } = useFormatters();
  return (
    <PickerRow
      {...rowProps}
      valueText={value && formatRelativeDate(value)}
      renderSheet={(sheetProps) => (
        <DatePickerSheet
          {...sheetProps}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
        />
      )}
    />
  );
}
