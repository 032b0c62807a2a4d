import { isFrozen } from "../domain/grace/freezes";
import { isScheduled } from "../domain/habits/schedule";
import { getTierText } from "../domain/habits/tiers";
import { selectHabitLog } from "../store/habitLogs";
import { selectActiveHabits } from "../store/habits";
import { selectRecords } from "../store/records";
import { selectFormatOptions } from "../store/settings";
import { createFormatters } from "../utils/formatters";

const MAX_ROW_COUNT = 3;

/** Returns the parts of `state` that the widget depends on. */
export function selectWidgetInputs(state) {
  return [
    state.loadStatus,
    state.hasUnsavedChanges,
    state.settings,
    state.deviceSettings,
    state.deviceLocale,
    state.today,
    state.habits,
    state.habitHistories,
    state.graceFreezes,
  ];
}

// Returns the id of the message that replaces the habit rows, or null.
function findMessageId(state, todayHabits) {
  if (state.loadStatus !== "ready") return "unavailable";
  if (!state.settings.onboarded) return "welcome";
  if (isFrozen(selectRecords(state, "graceFreezes"), state.today)) return "grace";
  if (selectActiveHabits(state).length === 0) return "empty";
  return todayHabits.length === 0 ? "restDay" : null;
}

function createRow({ state, t, habit, index, tier }) {
  const { isPinEnabled, areWidgetNamesShownWithPin } = state.deviceSettings;
  // Other apps can read the widget's image, so with a PIN it holds no text that the user wrote.
  const isNameShown = !isPinEnabled || areWidgetNamesShownWithPin;
  const title = isNameShown ? habit.name : t("widget:unnamedHabit", { number: index + 1 });
  const tierLabel = t(`habits:tiers.${tier ?? "bronze"}`);
  return {
    habitId: habit.id,
    icon: habit.icon,
    color: habit.color,
    title,
    detail: isNameShown ? getTierText(habit, tier ?? "bronze") : null,
    tier,
    tierLabel,
    buttonLabel: t(tier ? "widget:logged" : "widget:logBronze", { name: title, tier: tierLabel }),
  };
}

function describeProgress({ state, t, tiers }) {
  const progress = { loggedCount: tiers.filter(Boolean).length, totalCount: tiers.length };
  if (progress.loggedCount === progress.totalCount) {
    return { text: t("widget:allLogged"), tone: "progress" };
  }
  if (state.settings.areScoresHidden) return null;
  return { text: t("habits:today.progress", progress), tone: "textSubtle" };
}

/**
 * Returns the widget's text: `{ label, message }`, or `{ label, heading, status, rows }`.
 * The habits in the Set `unsavedHabitIds` have a log that is not stored, and count as unlogged.
 */
export function deriveWidgetContent({ state, t, unsavedHabitIds = new Set() }) {
  const todayHabits = selectActiveHabits(state).filter((habit) => isScheduled(habit, state.today));
  const messageId = findMessageId(state, todayHabits);
  if (messageId) {
    const title = t(`widget:messages.${messageId}.title`);
    const body = t(`widget:messages.${messageId}.body`);
    return { label: `${title}. ${body}`, message: { id: messageId, title, body } };
  }

  const { formatDate } = createFormatters({ t, ...selectFormatOptions(state) });
  const tiers = todayHabits.map(({ id }) =>
    unsavedHabitIds.has(id) ? undefined : selectHabitLog(state, id, state.today)?.tier,
  );
  const hasFailedSave = unsavedHabitIds.size > 0;
  return {
    label: t("widget:open"),
    // The heading is a date and not "Today", because the system can redraw late after midnight.
    heading: hasFailedSave
      ? { text: t("widget:notSaved"), tone: "danger" }
      : { text: formatDate(state.today, "weekdayAndDate"), tone: "textStrong" },
    status: hasFailedSave ? null : describeProgress({ state, t, tiers }),
    rows: todayHabits
      .slice(0, MAX_ROW_COUNT)
      .map((habit, index) => createRow({ state, t, habit, index, tier: tiers[index] })),
  };
}
