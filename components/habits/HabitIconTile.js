import { IconTile } from "../ui/IconTile";
import { HABIT_ICONS } from "./habitIcons";

/** `habit` is anything with a habit's `icon` and `color`. */
export function HabitIconTile({ habit, size }) {
  return <IconTile icon={HABIT_ICONS[habit.icon]} tone={habit.color} size={size} />;
}
