import { addDays, countDaysBetween, formatDate } from "../calendar";
import { getCurrentPayCycle, type SafeToSpend } from "../forecast";
import type { BudgetData, Cents, DateRange, IsoDate } from "../model";
import { formatCount } from "../text";

interface PayCycleProgress extends DateRange {
  title: string;
  /** From 0 at `startDate` to 1 at `endDate`. */
  todayPosition: number;
}

/** Returns the elapsed bar that Home and the widget show. */
export function getPayCycleProgress(
  budgetData: BudgetData,
  { safeToSpend, today }: { safeToSpend: SafeToSpend; today: IsoDate },
): PayCycleProgress {
  const { nextPayday, isPaydayAssumed, daysUntilPayday } = safeToSpend;
  const cycle = getCurrentPayCycle(budgetData, { today });
  const nextCycleDate = addDays(cycle.endDate, 1);
  // A $0 pay starts a cycle, but the money has to last until the next real payday.
  const endDate = !isPaydayAssumed && nextPayday > nextCycleDate ? nextPayday : nextCycleDate;
  const paydayTitle =
    daysUntilPayday === 1 ? "Payday is tomorrow" : `${daysUntilPayday} days to payday`;
  return {
    title: isPaydayAssumed
      ? `${formatCount(countDaysBetween(today, endDate), "day")} left in this cycle`
      : paydayTitle,
    startDate: cycle.startDate,
    endDate,
    todayPosition: cycle.elapsedDayCount / countDaysBetween(cycle.startDate, endDate),
  };
}

export function describeSafeToSpendStatus(safeToSpend: SafeToSpend): string {
  const { statusLevel, deficitAmount, bufferAmount, isPaydayAssumed, daysUntilPayday } =
    safeToSpend;
  if (statusLevel === "green") {
    return isPaydayAssumed ? `Covered for ${daysUntilPayday} days` : "Covered to payday";
  }
  if (statusLevel === "amber") {
    return "Running low";
  }
  if (deficitAmount === 0) {
    return "Nothing spare";
  }
  return deficitAmount <= bufferAmount ? "Into your buffer" : "Not covered";
}

export function describeLaterShortfall(
  { amount, laterShortfallAmount, projectedLow }: SafeToSpend,
  today: IsoDate,
  formatAmount: (amount: Cents, options: { hideZeroCents: boolean }) => string,
): string {
  const amountText =
    laterShortfallAmount === amount
      ? "all"
      : formatAmount(laterShortfallAmount, { hideZeroCents: true });
  const dateText =
    projectedLow.date === today ? "today" : `on ${formatDate(projectedLow.date, "dayMonth")}`;
  return `Keep ${amountText} of this for ${projectedLow.bill ? "bills" : "expenses"} ${dateText}`;
}
