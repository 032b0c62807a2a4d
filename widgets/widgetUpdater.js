import { logHabit } from "../store/habitLogs";
import { subscribeToSelection } from "../store/subscribeToSelection";
import { createSerialTask } from "../utils/createSerialTask";
import { HabitsWidget } from "./HabitsWidget";
import { deriveWidgetContent, selectWidgetInputs } from "./widgetContent";

/** Redraws the home-screen widgets from the store, and handles their Bronze buttons. */
export function createWidgetUpdater({ services, store, i18n }) {
  const { widget } = services;
  const unsavedHabitIds = new Set();

  function renderWidget(size) {
    const state = store.getState();
    if (!state.hasUnsavedChanges) unsavedHabitIds.clear();
    const content = deriveWidgetContent({ state, t: i18n.t, unsavedHabitIds });
    const { theme } = state.settings;
    const renderVariant = (systemColorScheme) => (
      <HabitsWidget
        content={content}
        colorScheme={theme === "system" ? systemColorScheme : theme}
        size={size}
        todayUrl={widget.getTodayUrl()}
      />
    );
    return { light: renderVariant("light"), dark: renderVariant("dark") };
  }

  const update = createSerialTask(async () => {
    if (store.getState().loadStatus !== "loading") await widget.update(renderWidget);
  });

  /** Logs Bronze on the date at the time of the call, which a stale widget may not show yet. */
  async function logBronze(habitId) {
    const { isChanged, saving } = logHabit(store, { habitId, tier: "bronze" });
    const isSaved = await saving;
    if (isChanged && !isSaved) unsavedHabitIds.add(habitId);
  }

  return {
    update,
    logBronze,
    start: () => subscribeToSelection(store, selectWidgetInputs, update),
  };
}
