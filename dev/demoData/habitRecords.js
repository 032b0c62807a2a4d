import { HABIT_TEMPLATES } from "../../constants/habitTemplates";
import { isFrozen } from "../../domain/grace/freezes";
import { isScheduled } from "../../domain/habits/schedule";
import { EVERY_WEEKDAY } from "../../domain/habits/schemas";
import templateTexts from "../../locales/en/habitTemplates.json";

const NOTES = ["Raining. Did it anyway.", "Easier than I expected.", "Low day, kept it small."];
const FREEZE_DAYS_AGO = 65;

function generateHabit({ days }, index) {
  const { id, icon, color } = HABIT_TEMPLATES[index % HABIT_TEMPLATES.length];
  const copyNumber = Math.floor(index / HABIT_TEMPLATES.length) + 1;
  return {
    ...templateTexts[id],
    id: `habit-${index + 1}`,
    name: copyNumber === 1 ? templateTexts[id].name : `${templateTexts[id].name} ${copyNumber}`,
    icon,
    color,
    order: index,
    scheduleDays: index % 4 === 3 ? [2, 4, 6] : EVERY_WEEKDAY,
    startDate: days[0].date,
    createdAt: days[0].getTimestamp("08:00"),
  };
}

function pickTier(effort) {
  if (effort > 0.95) return "gold";
  if (effort > 0.7) return "silver";
  return effort > 0.45 ? "bronze" : null;
}

function generateLogs({ random, days }, habit, freezes) {
  return days
    .filter(({ date }) => isScheduled(habit, date) && !isFrozen(freezes, date))
    .map((day) => ({
      habitId: habit.id,
      date: day.date,
      tier: pickTier(day.wellness * 0.6 + day.progress * 0.15 + random.next() * 0.85),
      note: random.next() < 0.08 ? random.pickItem(NOTES) : "",
      createdAt: day.getTimestamp("18:00"),
    }))
    .filter((log) => log.tier);
}

export function generateHabitRecords(input) {
  const { days, habitCount } = input;
  const habits = Array.from({ length: habitCount }, (_, index) => generateHabit(input, index));
  const graceFreezes =
    days.length > FREEZE_DAYS_AGO
      ? [
          {
            reason: "illness",
            startDate: days.at(-FREEZE_DAYS_AGO).date,
            endDate: days.at(6 - FREEZE_DAYS_AGO).date,
          },
        ]
      : [];
  const rewards = [
    { id: "reward-1", name: "An afternoon at the cinema", cost: 300 },
    { id: "reward-2", name: "A new novel", cost: 500 },
    { id: "reward-3", name: "A weekend by the sea", cost: 4000 },
  ];
  return {
    habits,
    graceFreezes,
    rewards,
    habitLogs: habits.flatMap((habit) => generateLogs(input, habit, graceFreezes)),
    coinTransactions: days
      .filter(({ index }) => index % 25 === 24)
      .map((day) => ({
        at: day.getTimestamp("20:00"),
        amount: -rewards[1].cost,
        source: `rewards:${rewards[1].id}`,
        rewardName: rewards[1].name,
      })),
  };
}
