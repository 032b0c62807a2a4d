import { scaleLinear } from "d3-scale";
import Activity from "lucide-react-native/icons/activity";
import BatteryLow from "lucide-react-native/icons/battery-low";
import Bed from "lucide-react-native/icons/bed";
import Footprints from "lucide-react-native/icons/footprints";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Moon from "lucide-react-native/icons/moon";
import MoonStar from "lucide-react-native/icons/moon-star";
import Signal from "lucide-react-native/icons/signal";
import Smile from "lucide-react-native/icons/smile";
import WavesHorizontal from "lucide-react-native/icons/waves-horizontal";
import { extent } from "simple-statistics";
import { PERCENT_BY_TIER } from "../../domain/habits/tiers";
import { createTicks } from "../charts/ticks";
import { HABIT_ICONS } from "../habits/habitIcons";

const ICONS = {
  mood: Smile,
  hoursAsleep: Moon,
  sleepEfficiency: Bed,
  sleepQuality: MoonStar,
  pain: Activity,
  fatigue: BatteryLow,
  activityMinutes: Footprints,
  urgeStrength: WavesHorizontal,
  exposureDistress: Signal,
  emotionIntensity: MessageSquareText,
  allHabits: ListChecks,
};

const RATING_TICKS = {
  mood: [1, 3, 5],
  sleepQuality: [1, 3, 5],
  pain: [0, 5, 10],
  fatigue: [0, 5, 10],
  urgeStrength: [0, 5, 10],
  exposureDistress: [0, 50, 100],
  emotionIntensity: [0, 50, 100],
};

// A measured axis starts and ends on a multiple of `step`, so its middle tick is a round number.
const MEASURED_AXES = {
  hoursAsleep: {
    step: 1,
    formatLabel: (hours, { t, formatNumber }) =>
      t("common:units.hours", { hours: formatNumber(hours, 1) }),
  },
  sleepEfficiency: {
    step: 10,
    formatLabel: (percent, { formatPercent }) => formatPercent(percent),
  },
  activityMinutes: {
    step: 30,
    formatLabel: (minutes, { t }) => t("common:units.minutes", { minutes }),
  },
};

export function getSeriesIcon({ kind, habit }) {
  return habit ? HABIT_ICONS[habit.icon] : ICONS[kind];
}

export function getSeriesName({ kind, habit }, t) {
  return habit ? habit.name : t(`insights:series.${kind}.name`);
}

function listMeasuredTickValues(values, step) {
  const [minimum, maximum] = extent(values.filter((value) => value !== null));
  const end = Math.max(Math.ceil(maximum / step), 1) * step;
  const start = Math.min(Math.floor(minimum / step) * step, end - step);
  return [start, (start + end) / 2, end];
}

/** Returns three ticks for a `series` with at least one value. `formatters` also holds `t`. */
export function createSeriesTicks({ kind, values }, formatters) {
  if (kind in RATING_TICKS) return createTicks(RATING_TICKS[kind], formatters.formatNumber);
  if (kind in MEASURED_AXES) {
    const { step, formatLabel } = MEASURED_AXES[kind];
    return createTicks(listMeasuredTickValues(values, step), (value) =>
      formatLabel(value, formatters),
    );
  }
  return [
    { value: 0, label: formatters.formatNumber(0) },
    { value: PERCENT_BY_TIER.silver, label: formatters.t("habits:tiers.silver") },
    { value: PERCENT_BY_TIER.gold, label: formatters.t("habits:tiers.gold") },
  ];
}

/** Returns the range of `ticks`, extended at both ends by the fraction `padding` of its length. */
export function getTickDomain(ticks, padding = 0) {
  const interpolate = scaleLinear([ticks[0].value, ticks.at(-1).value]);
  return [interpolate(-padding), interpolate(1 + padding)];
}
