import { isFrozen } from "../domain/grace/freezes";
import { isScheduled } from "../domain/habits/schedule";
import { selectHabitLog } from "../store/habitLogs";
import { selectActiveHabits } from "../store/habits";
import { selectRecords } from "../store/records";
import { selectFormatOptions } from "../store/settings";
import { addDays, listDates } from "../utils/dates";
import { createFormatters } from "../utils/formatters";
import { memoizeByIdentity } from "../utils/memoize";
import { toEpochMs } from "../utils/times";
import { HABIT_EMOJIS } from "./habitEmojis";
import { createDateTrigger, limitUpcoming } from "./triggers";

export const HABIT_CATEGORY_ID = "habitReminder";

const LOOKAHEAD_DAY_COUNT = 14;

const filterReminderHabits = memoizeByIdentity((habits) =>
  habits.filter((habit) => habit.reminderTime),
);

export function selectReminderHabits(state) {
  return filterReminderHabits(selectActiveHabits(state));
}

// A reminderTime before dayStartTime falls on the calendar day after `date`.
function getReminderEpochMs({ settings, timeZone }, { reminderTime }, date) {
  const calendarDate = reminderTime < settings.dayStartTime ? addDays(date, 1) : date;
  return toEpochMs(calendarDate, reminderTime, timeZone);
}

// The range starts yesterday, so that a delivered reminder stays usable after the day has ended.
function listOccurrences(state) {
  const freezes = selectRecords(state, "graceFreezes");
  return listDates(addDays(state.today, -1), addDays(state.today, LOOKAHEAD_DAY_COUNT - 1))
    .filter((date) => !isFrozen(freezes, date))
    .flatMap((date) =>
      selectReminderHabits(state)
        .filter((habit) => isScheduled(habit, date) && !selectHabitLog(state, habit.id, date))
        .map((habit) => ({
          habit,
          date,
          trigger: createDateTrigger(getReminderEpochMs(state, habit, date)),
        })),
    )
    .sort((first, second) => first.trigger.epochMs - second.trigger.epochMs);
}

/**
 * Returns one reminder per habit and day that is scheduled, unlogged and unfrozen, nearest first.
 * A habit's own text can be clinical, so it is included only on request and never with a PIN.
 */
export function listHabitReminders({ state, t, nowMs, maxCount }) {
  const { areHabitNamesInReminders, isPinEnabled } = state.deviceSettings;
  const isNameShown = areHabitNamesInReminders && !isPinEnabled;
  const { formatTime } = createFormatters({ t, ...selectFormatOptions(state) });

  const getText = memoizeByIdentity(({ icon, name, bronzeText, reminderTime }) => {
    const emoji = HABIT_EMOJIS[icon];
    if (isNameShown) {
      return {
        title: `${emoji} ${name}`,
        body: t("notifications:habit.namedBody", { bronzeText }),
      };
    }
    return {
      title: `${emoji} ${t("notifications:habit.title", { time: formatTime(reminderTime) })}`,
      body: t("notifications:habit.body"),
    };
  });

  return limitUpcoming(listOccurrences(state), { nowMs, maxCount }).map(
    ({ habit, date, trigger }) => ({
      id: `habit:${habit.id}:${date}`,
      channelId: "reminders",
      categoryId: HABIT_CATEGORY_ID,
      ...getText(habit),
      data: { path: `/habits/${encodeURIComponent(habit.id)}`, habitId: habit.id, date },
      trigger,
    }),
  );
}
