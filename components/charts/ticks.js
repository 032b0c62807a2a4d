import { fromDayNumber, toDayNumber } from "../../utils/dates";

export function createTicks(values, formatLabel) {
  return values.map((value) => ({ value, label: formatLabel(value) }));
}

/** Returns `xDomain` and `xTicks` for a chart whose x values are day numbers (toDayNumber). */
export function createDateAxis(startDate, endDate, formatDate) {
  const xDomain = [toDayNumber(startDate), toDayNumber(endDate)];
  const dayNumbers = new Set([xDomain[0], Math.round((xDomain[0] + xDomain[1]) / 2), xDomain[1]]);
  const style = xDomain[1] - xDomain[0] > 365 ? "monthShortAndYear" : "short";
  return {
    xDomain,
    xTicks: createTicks([...dayNumbers], (dayNumber) =>
      formatDate(fromDayNumber(dayNumber), style),
    ),
  };
}
