import { addDays } from "../calendar";
import { listNextBills, listSetAsideStates, type BillEvent, type SetAsideState } from "../forecast";
import type { BillFrequency, BudgetData, IsoDate, SetAside } from "../model";
import { listOpenSetAsides } from "./summarizeSetAsides";

const SUGGESTED_FREQUENCIES: readonly BillFrequency[] = ["quarterly", "halfYearly", "yearly"];
const MIN_SUGGESTED_AMOUNT = 20_000;
const TRANSFER_LEAD_DAYS = 7;

/** A set-aside whose bill occurrence was paid or skipped. */
export interface SettledSetAside {
  setAside: SetAside;
  bill: BillEvent;
  /** The occurrence that it can restart for. Null when the bill has no more. */
  nextBill: BillEvent | null;
}

/** Lists the next occurrence of each large, infrequent bill that has no set-aside. */
export function listSetAsideSuggestions(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): BillEvent[] {
  const linkedBillIds = new Set(
    listSetAsideStates(budgetData, { today })
      .filter(({ status }) => status !== "closed")
      .map(({ bill }) => bill?.sourceId),
  );
  return listNextBills(budgetData, { today }).filter(
    (bill) =>
      SUGGESTED_FREQUENCIES.includes(bill.frequency) &&
      bill.shareAmount >= MIN_SUGGESTED_AMOUNT &&
      !linkedBillIds.has(bill.sourceId),
  );
}

export function listSettledSetAsides(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): SettledSetAside[] {
  const settledItems = listSetAsideStates(budgetData, { today }).flatMap(
    ({ status, setAside, bill }) => (status === "settled" && bill ? [{ setAside, bill }] : []),
  );
  const nextBills = settledItems.length > 0 ? listNextBills(budgetData, { today }) : [];
  const nextBillsBySourceId = new Map(nextBills.map((bill) => [bill.sourceId, bill]));
  return settledItems.map((item) => ({
    ...item,
    nextBill: nextBillsBySourceId.get(item.bill.sourceId) ?? null,
  }));
}

/** Lists the set-asides whose bill is due within a week while their money is in another account. */
export function listDueTransfers(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): SetAsideState[] {
  const lastDueDate = addDays(today, TRANSFER_LEAD_DAYS);
  return listOpenSetAsides(budgetData, { today }).filter(
    (state) => state.bill && state.savedElsewhereAmount > 0 && state.dueDate <= lastDueDate,
  );
}
