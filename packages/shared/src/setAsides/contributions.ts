import { addDays } from "../calendar";
import { listPays } from "../forecast";
import type { BudgetData, Cents, IsoDate } from "../model";

/** An amount divided among the paydays up to a due date. */
export interface Contribution {
  /** The dates after today, up to and including the due date, with recurring pay above $0. */
  payCount: number;
  /** Rounded up, so that the contributions reach the amount. With no payday, the whole amount. */
  amountPerPay: Cents;
}

/** Returns what to put aside from each pay to have `amount` by `dueDate`. */
export function computeContribution(
  budgetData: BudgetData,
  { today, amount, dueDate }: { today: IsoDate; amount: Cents; dueDate: IsoDate },
): Contribution {
  const paydays = listPaydays(budgetData, { today, endDate: dueDate });
  return divideAmongPays(amount, paydays.length);
}

export function divideAmongPays(amount: Cents, payCount: number): Contribution {
  return { payCount, amountPerPay: Math.ceil(amount / Math.max(payCount, 1)) };
}

/** Lists the distinct dates after `today` with recurring pay above $0, in order. */
export function listPaydays(
  budgetData: BudgetData,
  { today, endDate }: { today: IsoDate; endDate: IsoDate },
): IsoDate[] {
  if (endDate <= today) {
    return [];
  }
  const payDates = listPays(budgetData, { today, startDate: addDays(today, 1), endDate })
    .filter((pay) => pay.frequency !== "once" && pay.amount > 0)
    .map((pay) => pay.date);
  return [...new Set(payDates)];
}
