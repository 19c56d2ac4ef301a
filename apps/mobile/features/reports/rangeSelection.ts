import {
  formatIncomeYear,
  getEarlierDate,
  getHorizonDate,
  getIncomeYear,
  getLaterDate,
  getPresetRange,
  LIMITS,
  listPayCycles,
  type BudgetData,
  type DateRange,
  type IsoDate,
  type ReportPreset,
} from "@paytide/shared";

/** A preset follows the calendar and the pay schedule. The other modes hold a fixed range. */
export type RangeSelection =
  { mode: ReportPreset } | { mode: "cycles" | "customDates"; range: DateRange };

export function getSelectedRange(
  budgetData: BudgetData,
  today: IsoDate,
  selection: RangeSelection,
): DateRange {
  if (!("range" in selection)) {
    return getPresetRange(budgetData, { today, preset: selection.mode });
  }
  const { startDate, endDate } = selection.range;
  return { startDate: clampDate(startDate, today), endDate: clampDate(endDate, today) };
}

/** Starts on the last three cycles once the budget is that old. */
export function getInitialSelection(budgetData: BudgetData, today: IsoDate): RangeSelection {
  const { startDate } = getPresetRange(budgetData, { today, preset: "lastThreeCycles" });
  return { mode: budgetData.budget.balanceDate <= startDate ? "lastThreeCycles" : "thisCycle" };
}

export function listModeOptions(
  budgetData: BudgetData,
  today: IsoDate,
): { value: ReportPreset | "customDates"; label: string }[] {
  function formatFinancialYear(preset: ReportPreset): string {
    const { startDate } = getPresetRange(budgetData, { today, preset });
    return `FY ${formatIncomeYear(getIncomeYear(startDate))}`;
  }

  return [
    { value: "thisCycle", label: "This cycle" },
    { value: "lastThreeCycles", label: "Last 3 cycles" },
    { value: "quarter", label: "This quarter" },
    { value: "thisFinancialYear", label: formatFinancialYear("thisFinancialYear") },
    { value: "lastFinancialYear", label: formatFinancialYear("lastFinancialYear") },
    { value: "customDates", label: "Custom" },
  ];
}

/** Makes `period`, a cycle or a day, the first of `range`. An earlier end moves along with it. */
export function setRangeStart(range: DateRange, period: DateRange): DateRange {
  return period.startDate > range.endDate ? period : { ...range, startDate: period.startDate };
}

/** Makes `period`, a cycle or a day, the last of `range`. A later start moves along with it. */
export function setRangeEnd(range: DateRange, period: DateRange): DateRange {
  return period.endDate < range.startDate ? period : { ...range, endDate: period.endDate };
}

/** Lists the selectable cycles that start in `year`. */
export function listCyclesOfYear(
  budgetData: BudgetData,
  today: IsoDate,
  year: number,
): DateRange[] {
  const query = { today, startDate: `${year}-01-01`, endDate: `${year}-12-31` };
  const horizonDate = getHorizonDate(today);
  return listPayCycles(budgetData, query).filter(
    ({ startDate }) =>
      startDate >= query.startDate && startDate >= LIMITS.minDate && startDate <= horizonDate,
  );
}

function clampDate(date: IsoDate, today: IsoDate): IsoDate {
  return getEarlierDate(getLaterDate(date, LIMITS.minDate), getHorizonDate(today));
}
