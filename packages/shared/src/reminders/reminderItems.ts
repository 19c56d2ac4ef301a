import { addDays } from "../calendar";
import {
  isBillUnpaid,
  listBillOccurrences,
  listDailyBalances,
  listSetAsideStates,
  type RangeQuery,
} from "../forecast";
import type { BudgetData, Cents, IsoDate } from "../model";

export interface ReminderQuery {
  today: IsoDate;
  reminderLeadDays: number;
  bufferAmount: Cents;
}

interface BaseItem {
  /** Survives every edit except a change of `dueDate`, so that an item is notified once. */
  id: string;
  name: string;
  dueDate: IsoDate;
  /** The user's share of a bill, the unsaved part of a set-aside, or the forecast balance. */
  amount: Cents;
}

/** One thing to remind the user of. */
export type ReminderItem = BaseItem &
  (
    | { kind: "bill"; billId: string; category: string; isShared: boolean }
    | { kind: "setAside"; setAsideId: string; target: Cents }
    | { kind: "lowBalance"; bufferAmount: Cents }
  );

export function listBillReminderItems(budgetData: BudgetData, query: RangeQuery): ReminderItem[] {
  return listBillOccurrences(budgetData, query)
    .filter((bill) => isBillUnpaid(bill) && bill.shareAmount > 0)
    .map((bill) => ({
      kind: "bill",
      id: bill.dueDate === bill.unadjustedDate ? bill.id : `${bill.id}:${bill.dueDate}`,
      name: bill.name,
      dueDate: bill.dueDate,
      amount: bill.shareAmount,
      billId: bill.sourceId,
      category: bill.category,
      isShared: bill.isShared,
    }));
}

export function listSetAsideReminderItems(budgetData: BudgetData, today: IsoDate): ReminderItem[] {
  return listSetAsideStates(budgetData, { today })
    .filter(({ status, shortfallAmount }) => status === "open" && shortfallAmount > 0)
    .map(({ setAside, dueDate, shortfallAmount }) => ({
      kind: "setAside",
      id: `setAside:${setAside.id}:${dueDate}`,
      name: setAside.name,
      dueDate,
      amount: shortfallAmount,
      setAsideId: setAside.id,
      target: setAside.target,
    }));
}

/** Lists each day on which the closing balance falls under `bufferAmount`, or under $0. */
export function listLowBalanceItems(
  budgetData: BudgetData,
  { today, bufferAmount }: ReminderQuery,
  endDate: IsoDate,
): ReminderItem[] {
  const days = listDailyBalances(budgetData, { today, startDate: addDays(today, -1), endDate });
  return days
    .filter((day, index) => {
      const previousDay = days[index - 1];
      return [bufferAmount, 0].some(
        (threshold) => previousDay && previousDay.balance >= threshold && day.balance < threshold,
      );
    })
    .map(({ date, balance }) => ({
      kind: "lowBalance",
      id: `lowBalance:${budgetData.budget.id}:${date}`,
      name: "Low balance",
      dueDate: date,
      amount: balance,
      bufferAmount,
    }));
}
