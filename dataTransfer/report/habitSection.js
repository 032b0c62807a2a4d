import { computeConsistencyScore } from "../../domain/habits/consistencyScore";
import { getStartDate } from "../../domain/habits/schedule";
import { TIERS } from "../../domain/habits/tiers";
import { getScoreInput, selectActiveHabits, selectArchivedHabits } from "../../store/habits";
import { groupBy } from "../../utils/collections";
import { html } from "./html";
import { PAGE_WIDTH, takeFittingItems } from "./layout";
import {
  formatOptionalNumber,
  listPeriodRecords,
  renderEmptySection,
  renderNote,
  renderOverflow,
  renderSection,
  renderTable,
} from "./parts";

const COUNT_WIDTH = 50;
const START_SCORE_WIDTH = 64;
const END_SCORE_WIDTH = 130;
const NAME_WIDTH = PAGE_WIDTH - TIERS.length * COUNT_WIDTH - START_SCORE_WIDTH - END_SCORE_WIDTH;
const BAR_WIDTH = 80;
const MAX_TABLE_HEIGHT = 260;

function renderScoreBar(score) {
  return html`<svg width="${BAR_WIDTH}" height="8">
    <rect width="${BAR_WIDTH}" height="8" rx="2" fill="#ddd" />
    <rect width="${(score * BAR_WIDTH) / 100}" height="8" rx="2" fill="#333" />
  </svg>`;
}

function listColumns(report, { logsByHabitId, getName }) {
  const { state, startDate, endDate, t, formatNumber } = report;
  const getScore = (habit, today) =>
    computeConsistencyScore({ ...getScoreInput(state, habit), today });
  const tierColumns = [...TIERS].reverse().map((tier) => ({
    label: t(`habits:tiers.${tier}`),
    width: COUNT_WIDTH,
    getCell: (habit) =>
      formatNumber((logsByHabitId.get(habit.id) ?? []).filter((log) => log.tier === tier).length),
  }));
  return [
    { label: t("report:pdf.habits.habit"), align: "left", getCell: getName },
    ...tierColumns,
    {
      label: t("report:pdf.habits.startScore"),
      width: START_SCORE_WIDTH,
      getCell: (habit) => formatOptionalNumber(report, getScore(habit, startDate)),
    },
    {
      label: t("report:pdf.habits.endScore"),
      width: END_SCORE_WIDTH,
      getCell(habit) {
        const score = getScore(habit, endDate);
        if (score === null) return t("common:noValue");
        return html`<b>${score}</b> ${renderScoreBar(score)}`;
      },
    },
  ];
}

export function renderHabitSection(report) {
  const { state, endDate, t } = report;
  const title = t("report:pdf.habits.title");
  const logsByHabitId = groupBy(listPeriodRecords(report, "habitLogs"), (log) => log.habitId);
  const habits = [...selectActiveHabits(state), ...selectArchivedHabits(state)].filter(
    (habit) => logsByHabitId.has(habit.id) || (!habit.archived && getStartDate(habit) <= endDate),
  );
  if (habits.length === 0) return renderEmptySection(report, title);

  const getName = ({ name, archived }) =>
    archived ? t("report:pdf.habits.archivedName", { name }) : name;
  const shownHabits = takeFittingItems(habits, {
    getText: getName,
    columnWidth: NAME_WIDTH,
    maxHeight: MAX_TABLE_HEIGHT,
  });
  return renderSection({ title }, [
    renderTable(listColumns(report, { logsByHabitId, getName }), shownHabits),
    renderOverflow(report, habits.length - shownHabits.length),
    renderNote(t("report:pdf.habits.explanation")),
  ]);
}
