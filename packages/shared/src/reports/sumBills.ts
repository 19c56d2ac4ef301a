import type { BillEvent, TimelineEntry } from "../forecast";
import { buildLedger, type Ledger } from "../forecast/ledger";
import { findLedgerBill } from "../forecast/occurrences";
import type { BudgetData, IsoDate } from "../model";
import type { ReportBill } from "./types";

type BillPayment = Pick<BillEvent, "sourceId"> & Omit<ReportBill, "paymentCount">;

/** Returns the largest first. A bill whose share changed has a total for each share. */
export function sumBills(
  budgetData: BudgetData,
  events: readonly TimelineEntry["event"][],
  today: IsoDate,
): ReportBill[] {
  const ledger = buildLedger(budgetData, today);
  const payments = events.flatMap((event) => toBillPayment(ledger, event) ?? []);
  const totals = new Map<string, ReportBill>();
  for (const { sourceId, name, category, sharePercent, fullAmount, shareAmount } of payments) {
    const key = `${sourceId} ${sharePercent}`;
    const total = totals.get(key);
    if (total) {
      total.paymentCount++;
      total.fullAmount += fullAmount;
      total.shareAmount += shareAmount;
    } else {
      totals.set(key, { name, category, sharePercent, fullAmount, shareAmount, paymentCount: 1 });
    }
  }
  return [...totals.values()].sort((first, second) => second.shareAmount - first.shareAmount);
}

function toBillPayment(ledger: Ledger, event: TimelineEntry["event"]): BillPayment | null {
  if (event.eventType === "bill") {
    return event;
  }
  if (event.eventType !== "transaction" || event.transaction.billOccurrenceId === null) {
    return null;
  }
  const { amount, billOccurrenceId } = event.transaction;
  const bill = findLedgerBill(ledger, billOccurrenceId);
  if (bill) {
    const othersAmount = bill.fullAmount - bill.shareAmount;
    return { ...bill, fullAmount: othersAmount + amount, shareAmount: amount };
  }
  // The bill was deleted together with its past occurrences.
  return {
    ...event,
    sourceId: event.id,
    sharePercent: 100,
    fullAmount: amount,
    shareAmount: amount,
  };
}
