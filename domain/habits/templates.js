import { HABIT_COLORS, HABIT_ICON_NAMES } from "../../constants/habitAppearance";
import { HABIT_TEMPLATES } from "../../constants/habitTemplates";
import { DEFAULT_COIN_VALUE, EVERY_WEEKDAY } from "./schemas";

const DEFAULT_SUGGESTION_COUNT = 4;

export const EMPTY_HABIT_VALUES = {
  name: "",
  identity: "",
  bronzeText: "",
  silverText: "",
  goldText: "",
  anchor: "",
  microHabit: "",
  location: "",
  scheduleDays: EVERY_WEEKDAY,
  coinValue: DEFAULT_COIN_VALUE,
  icon: HABIT_ICON_NAMES[0],
  color: HABIT_COLORS[0],
  reminderTime: null,
};

/** Returns the habit form's values for `template`, in the language of `t`. */
export function createTemplateValues({ id, icon, color }, t) {
  return {
    ...EMPTY_HABIT_VALUES,
    ...t(`habitTemplates:${id}`, { returnObjects: true }),
    icon,
    color,
  };
}

/** Splits the templates into those for `focusAreas`, best match first, and the others. */
export function groupTemplates(focusAreas) {
  const countMatches = (template) =>
    template.focusAreas.filter((area) => focusAreas.includes(area)).length;
  const suggested =
    focusAreas.length === 0
      ? HABIT_TEMPLATES.slice(0, DEFAULT_SUGGESTION_COUNT)
      : HABIT_TEMPLATES.filter(countMatches).sort(
          (first, second) => countMatches(second) - countMatches(first),
        );
  return { suggested, others: HABIT_TEMPLATES.filter((template) => !suggested.includes(template)) };
}
