import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { shareReport } from "../../dataTransfer/shareExports";
import { reportOptionsSchema } from "../../domain/report/schemas";
import { deriveSectionCounts, SECTION_COUNT_FIELDS } from "../../store/report";
import { addDays, countDaysBetween } from "../../utils/dates";
import { useFileExport } from "../backup/useFileExport";
import { useValidatedForm } from "../forms/useValidatedForm";
import { useDerivedState } from "../useDerivedState";
import { useToday } from "../useToday";

// Long enough for several screeners, which are two weeks apart.
const DEFAULT_DAY_COUNT = 90;

function createRecentPeriod(today, dayCount) {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

export function useReportForm() {
  const today = useToday();
  const { isExporting, startExport } = useFileExport(shareReport);
  const { form, submit } = useValidatedForm({
    schema: reportOptionsSchema,
    defaultValues: reportOptionsSchema.parse(createRecentPeriod(today, DEFAULT_DAY_COUNT)),
    onSubmit(options) {
      startExport(options);
      // The form stays open for another report.
      return false;
    },
  });
  const [startDate, endDate] = useWatch({ control: form.control, name: ["startDate", "endDate"] });
  const period = useMemo(() => ({ startDate, endDate }), [startDate, endDate]);

  function selectRecentDays(dayCount) {
    const recentPeriod = createRecentPeriod(today, dayCount);
    form.setValue("startDate", recentPeriod.startDate);
    form.setValue("endDate", recentPeriod.endDate);
  }

  return {
    form,
    submit,
    isExporting,
    period,
    today,
    recentDayCount: endDate === today ? countDaysBetween(startDate, endDate) + 1 : null,
    selectRecentDays,
    countBySection: useDerivedState(SECTION_COUNT_FIELDS, deriveSectionCounts, period),
  };
}
