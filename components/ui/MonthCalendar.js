import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { createContext, useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { useFormatters } from "../../context/FormattersContext";
import { useSelector } from "../../context/RuntimeContext";
import { useTheme } from "../../context/ThemeContext";
import { useToday } from "../../hooks/useToday";
import { addMonths, getMonth, listWeekdays } from "../../utils/dates";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

// The library memoises each day, so the day cells read their inputs from a context.
const DayContext = createContext(null);

function Day({ date: { dateString: date, day } }) {
  const { value, minDate, maxDate, getMark, onChange } = useContext(DayContext);
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isToday = useToday() === date;
  const mark = getMark?.(date);
  const isSelected = date === value;
  return (
    <Touchable
      aria-label={[formatDate(date, "long"), mark?.label].filter(Boolean).join(", ")}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={Boolean((minDate && date < minDate) || (maxDate && date > maxDate))}
      className={`w-full items-center justify-center rounded-control border ${isSelected ? "bg-action" : "bg-transparent"} ${isToday ? "border-controlBorder" : "border-transparent"}`}
      onPress={() => onChange(date)}
    >
      <Typography
        variant="control"
        weight={500}
        tone={isSelected ? "onAction" : "textStrong"}
        maxFontSizeMultiplier={1.6}
      >
        {day}
      </Typography>
      {getMark && (
        <View
          className="mt-0.5 h-1.5 w-4 rounded-full"
          style={{ backgroundColor: colors[mark?.tone] }}
        />
      )}
    </Touchable>
  );
}

// The library's header takes its names from a global locale table, so this file draws its own.
function renderNoHeader() {
  return null;
}

/** A month of days to choose from. `getMark(date)` may return `{ tone, label }` for a day. */
export function MonthCalendar(dayProps) {
  const { value, minDate, maxDate } = dayProps;
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const firstWeekday = useSelector((state) => state.deviceLocale.firstWeekday);
  const [month, setMonth] = useState(getMonth(value ?? today));

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t("previousMonth")}
          disabled={Boolean(minDate && month <= getMonth(minDate))}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Typography variant="heading" className="flex-1 text-center">
          {formatDate(`${month}-01`, "monthAndYear")}
        </Typography>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t("nextMonth")}
          disabled={Boolean(maxDate && month >= getMonth(maxDate))}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {listWeekdays(firstWeekday).map((weekday) => (
          <Typography key={weekday} variant="detail" className="flex-1 text-center">
            {formatWeekday(weekday, "weekdayNarrow")}
          </Typography>
        ))}
      </View>
      <DayContext value={dayProps}>
        <Calendar
          key={month}
          current={`${month}-15`}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={renderNoHeader}
          dayComponent={Day}
          theme={CALENDAR_THEME}
          style={CALENDAR_STYLE}
        />
      </DayContext>
    </View>
  );
}
