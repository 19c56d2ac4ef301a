import { compareDates, getMonthRange, toDayRange } from "../calendar";
import type { BudgetData, DateRange, IsoDate } from "../model";
import { groupBy } from "./groupBy";
import { buildLedger } from "./ledger";
import { collectPays } from "./occurrences";
import type { RangeQuery } from "./types";

/** A calendar month in which one source pays more often than usual. */
export interface ExtraPayMonth extends DateRange {
  sourceId: string;
  name: string;
  payDates: IsoDate[];
}

const USUAL_PAY_COUNTS: Partial<Record<string, number>> = {
  weekly: 4,
  fortnightly: 2,
  fourWeekly: 1,
};

/** Examines every calendar month that overlaps the range. */
export function listExtraPayMonths(budgetData: BudgetData, query: RangeQuery): ExtraPayMonth[] {
  const ledger = buildLedger(budgetData, query.today);
  const range = toDayRange({
    startDate: getMonthRange(query.startDate).startDate,
    endDate: getMonthRange(query.endDate).endDate,
  });
  const months: ExtraPayMonth[] = [];
  for (const source of ledger.paySources.values()) {
    const pays = collectPays(ledger, range, [source]).filter((pay) => pay.amount > 0);
    const dates = pays.map((pay) => pay.date).sort();
    for (const [yearAndMonth, payDates] of groupBy(dates, (date) => date.slice(0, 7))) {
      const month = getMonthRange(`${yearAndMonth}-01`);
      const { startDay } = toDayRange(month);
      const terms = source.periods.find((period) => period.endDay >= startDay)?.terms;
      if (!terms) {
        continue;
      }
      const frequency = terms.frequency === "roster" ? terms.payFrequency : terms.frequency;
      if (payDates.length > (USUAL_PAY_COUNTS[frequency] ?? Infinity)) {
        months.push({ ...month, sourceId: source.id, name: terms.name, payDates });
      }
    }
  }
  return months.sort((first, second) => compareDates(first.startDate, second.startDate));
}
