import { selectRecord, selectRecords } from "../../store/records";
import { groupBy } from "../../utils/collections";
import { html } from "./html";
import { createExcerpt, PAGE_WIDTH, takeFittingItems } from "./layout";
import {
  formatOptionalNumber,
  formatRecordDate,
  listPeriodRecords,
  renderEmptySection,
  renderOverflow,
  renderSection,
  renderTable,
} from "./parts";

const COUNT_WIDTH = 72;
const SIDE_EFFECT_COUNT_WIDTH = 116;
const NAME_WIDTH = PAGE_WIDTH - 2 * COUNT_WIDTH - SIDE_EFFECT_COUNT_WIDTH;
const MAX_TABLE_HEIGHT = 120;
const MAX_SIDE_EFFECT_LIST_HEIGHT = 70;
const MAX_EXCERPT_LENGTH = 80;

function describeMedication({ t }, { name, dose, isStopped }) {
  const text = dose ? `${name}, ${dose}` : name;
  return isStopped ? t("report:pdf.medications.stoppedName", { name: text }) : text;
}

function listColumns(report, logsByMedicationId) {
  const createCountColumn = (name, width, isCounted) => ({
    label: report.t(`report:pdf.medications.${name}`),
    width,
    getCell: ({ id }) =>
      formatOptionalNumber(report, logsByMedicationId.get(id)?.filter(isCounted).length),
  });
  return [
    {
      label: report.t("report:pdf.medications.medication"),
      align: "left",
      getCell: (medication) => describeMedication(report, medication),
    },
    createCountColumn("taken", COUNT_WIDTH, (log) => log.taken),
    createCountColumn("skipped", COUNT_WIDTH, (log) => !log.taken),
    createCountColumn("sideEffects", SIDE_EFFECT_COUNT_WIDTH, (log) => log.sideEffects),
  ];
}

/** Lists each distinct side-effect note once, with its count and last date, newest first. */
function renderSideEffects(report, logs) {
  const { state, t } = report;
  const newestFirst = logs.filter((log) => log.sideEffects).reverse();
  const groups = [
    ...groupBy(
      newestFirst,
      (log) => `${log.medicationId}/${log.sideEffects.toLowerCase()}`,
    ).values(),
  ];
  const describeGroup = (group) =>
    t("report:pdf.medications.sideEffect", {
      name: selectRecord(state, "medications", group[0].medicationId)?.name ?? t("common:noValue"),
      text: createExcerpt(group[0].sideEffects, MAX_EXCERPT_LENGTH),
      noteCount: group.length,
      date: formatRecordDate(report, "doseLogs", group[0]),
    });
  const shownGroups = takeFittingItems(groups, {
    getText: describeGroup,
    columnWidth: PAGE_WIDTH,
    maxHeight: MAX_SIDE_EFFECT_LIST_HEIGHT,
  });
  return [
    shownGroups.map((group) => html`<p class="excerpt">${describeGroup(group)}</p>`),
    renderOverflow(report, groups.length - shownGroups.length),
  ];
}

export function renderMedicationSection(report) {
  const { state, t, hasFreeText } = report;
  const title = t("report:sections.medications");
  const logs = listPeriodRecords(report, "doseLogs");
  const logsByMedicationId = groupBy(logs, (log) => log.medicationId);
  const medications = selectRecords(state, "medications")
    .filter(({ id, isStopped }) => !isStopped || logsByMedicationId.has(id))
    .sort((first, second) => first.isStopped - second.isStopped);
  if (medications.length === 0) return renderEmptySection(report, title);

  const shownMedications = takeFittingItems(medications, {
    getText: (medication) => describeMedication(report, medication),
    columnWidth: NAME_WIDTH,
    maxHeight: MAX_TABLE_HEIGHT,
  });
  return renderSection({ title, detail: t("report:pdf.medications.summary") }, [
    renderTable(listColumns(report, logsByMedicationId), shownMedications),
    renderOverflow(report, medications.length - shownMedications.length),
    hasFreeText && renderSideEffects(report, logs),
  ]);
}
