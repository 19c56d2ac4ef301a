import { adjustToBusinessDay, getNextRecurrenceDay, toDayNumber } from "../calendar";
import type { BudgetData, IncomeSource, IsoDate } from "../model";
import type { PayPeriod } from "./earnings";
import { indexPaySources } from "./ledger";

/** An income source that defines pay cycles up to `endDay`, unless an earlier entry still does. */
export interface CycleSource {
  id: string;
  /** Only the periods with recurring terms. */
  periods: PayPeriod[];
  firstDay: number;
  endDay: number;
}

/**
 * Lists the primary source, then the other recurring ones from the oldest. Ended, paused and
 * deleted sources stay in the list, so that past cycles keep their dates.
 */
export function listCycleSources(budgetData: BudgetData): CycleSource[] {
  const sources = [...indexPaySources(budgetData).values()]
    .map(({ id, periods: allPeriods }) => {
      const periods = allPeriods.filter(({ terms }) => terms.frequency !== "once");
      const activePeriods = periods.filter(({ terms }) => terms.active);
      const firstDay = Math.min(...periods.map(({ schedule }) => schedule.firstDay));
      return { id, periods, firstDay, endDay: Math.max(...activePeriods.map(getLastBoundaryDay)) };
    })
    .filter(({ endDay }) => endDay > -Infinity);
  const firstActiveId = budgetData.incomeSources.find(
    ({ active, frequency }) => active && frequency !== "once",
  )?.id;
  const primarySource =
    sources.find(({ id }) => id === budgetData.budget.primaryIncomeSourceId) ??
    sources.find(({ id }) => id === firstActiveId);
  const otherSources = sources
    .filter((source) => source !== primarySource)
    .sort((first, second) => first.firstDay - second.firstDay || (first.id < second.id ? -1 : 1));
  return primarySource ? [primarySource, ...otherSources] : otherSources;
}

/** Returns the source that defines pay cycles from `today`, or null for calendar months. */
export function findPrimaryIncomeSource(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): IncomeSource | null {
  const source = listCycleSources(budgetData).find(({ endDay }) => endDay >= toDayNumber(today));
  return budgetData.incomeSources.find(({ id }) => id === source?.id) ?? null;
}

/** The final pay of a schedule still starts a cycle of the usual length. */
function getLastBoundaryDay({ schedule, endDay }: PayPeriod): number {
  const { recurrence, lastDay, adjustment } = schedule;
  if (lastDay === Infinity) {
    return endDay;
  }
  return Math.min(
    endDay,
    adjustToBusinessDay(getNextRecurrenceDay(recurrence, lastDay + 1), adjustment),
  );
}
