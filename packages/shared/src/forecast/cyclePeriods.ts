import { adjustToBusinessDay, getNextRecurrenceDay, toDayNumber } from "../calendar";
import type { BudgetData, IncomeSource, IsoDate } from "../model";
import type { PayPeriod } from "./earnings";
import { indexPaySources } from "./sources";

/** Active, recurring terms of an income source, which can define pay cycles up to `lastStartDay`. */
export interface CyclePeriod extends PayPeriod {
  sourceId: string;
  lastStartDay: number;
  /** Whether the terms start from the source's first pay, before which cycles are extrapolated. */
  isExtrapolated: boolean;
}

/**
 * Lists the periods of the primary source, then those of the others from the oldest source. Ended,
 * paused and deleted sources keep their earlier periods, so that past cycles keep their dates.
 */
export function listCyclePeriods(budgetData: BudgetData): CyclePeriod[] {
  const sources = [...indexPaySources(budgetData).values()].flatMap(
    ({ id, periods: allPeriods }) => {
      const periods = allPeriods.filter(({ terms }) => terms.active && terms.frequency !== "once");
      return periods[0] ? [{ id, periods, firstDay: periods[0].schedule.firstDay }] : [];
    },
  );
  const firstActiveId = budgetData.incomeSources.find(
    ({ active, frequency }) => active && frequency !== "once",
  )?.id;
  const primarySource =
    sources.find(({ id }) => id === budgetData.budget.primaryIncomeSourceId) ??
    sources.find(({ id }) => id === firstActiveId);
  const otherSources = sources
    .filter((source) => source !== primarySource)
    .sort((first, second) => first.firstDay - second.firstDay || (first.id < second.id ? -1 : 1));
  return (primarySource ? [primarySource, ...otherSources] : otherSources).flatMap(
    ({ id, periods, firstDay }) =>
      periods.map((period) => ({
        ...period,
        sourceId: id,
        lastStartDay: getLastStartDay(period),
        isExtrapolated: period.schedule.firstDay === firstDay,
      })),
  );
}

/** Returns the period that defines pay cycles on `day`, or undefined for calendar months. */
export function findCyclePeriod(
  periods: readonly CyclePeriod[],
  day: number,
): CyclePeriod | undefined {
  return periods.find(({ startDay, lastStartDay }) => day >= startDay && day <= lastStartDay);
}

/** Returns the source that defines pay cycles from `today`, or null for calendar months. */
export function findPrimaryIncomeSource(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): IncomeSource | null {
  const period = findCyclePeriod(listCyclePeriods(budgetData), toDayNumber(today));
  return budgetData.incomeSources.find(({ id }) => id === period?.sourceId) ?? null;
}

/** The final pay of a schedule has a cycle of the usual length, so one more cycle starts after it. */
function getLastStartDay({ schedule, endDay }: PayPeriod): number {
  const { recurrence, lastDay, adjustment } = schedule;
  if (lastDay === Infinity) {
    return endDay;
  }
  return Math.min(
    endDay,
    adjustToBusinessDay(getNextRecurrenceDay(recurrence, lastDay + 1), adjustment),
  );
}
