import { adjustToBusinessDay, fromDayNumber } from "../calendar";
import {
  getOccurrenceId,
  type BillOverride,
  type BillTerms,
  type Cents,
  type IsoDate,
} from "../model";
import { applyPercent, negateCents } from "../money";
import { isInRecordedBalance, type Ledger } from "./ledger";
import type { BillSource } from "./sources";
import type { TermsPeriod } from "./termsPeriods";
import type { BillEvent, BillStatus } from "./types";

/** Returns the part of the bill's amount that leaves this account. */
export function getBillShareAmount(bill: Pick<BillTerms, "amount" | "shared" | "myShare">): Cents {
  return bill.shared ? applyPercent(bill.amount, bill.myShare) : bill.amount;
}

export function isBillUnpaid({ status }: BillEvent): boolean {
  return status === "due" || status === "overdue";
}

export function isBillCounted({ status }: Pick<BillEvent, "status">): boolean {
  return status !== "skipped" && status !== "replaced";
}

export function buildBillEvent(
  ledger: Ledger,
  source: BillSource,
  { terms }: TermsPeriod<BillTerms>,
  unadjustedDay: number,
): BillEvent {
  const exception = source.exceptions.get(unadjustedDay);
  const override = exception?.override;
  const linkedTransaction = exception?.linkedTransaction ?? null;
  const unadjustedDate = fromDayNumber(unadjustedDay);
  const id = getOccurrenceId(source.id, unadjustedDate);
  const scheduledDay = adjustToBusinessDay(unadjustedDay, terms.businessDayAdjustment);
  const scheduledDate =
    scheduledDay === unadjustedDay ? unadjustedDate : fromDayNumber(scheduledDay);
  const dueDate = override?.actualDate ?? scheduledDate;
  const status = linkedTransaction ? "replaced" : getStatus(ledger, id, dueDate, terms, override);
  const fullAmount = override?.amount ?? terms.amount;
  const sharePercent = terms.shared ? terms.myShare : 100;
  const shareAmount = applyPercent(fullAmount, sharePercent);
  return {
    eventType: "bill",
    id,
    date: status === "overdue" ? ledger.today : dueDate,
    name: terms.name,
    amount: isBillCounted({ status }) ? negateCents(shareAmount) : 0,
    sourceId: source.id,
    unadjustedDate,
    scheduledDate,
    dueDate,
    isOverridden: override !== undefined && hasEffect(override),
    status,
    frequency: terms.frequency,
    category: terms.category,
    expectedAmount: terms.amount,
    fullAmount,
    shareAmount,
    isShared: terms.shared,
    sharePercent,
    linkedTransaction,
  };
}

function getStatus(
  ledger: Ledger,
  occurrenceId: string,
  dueDate: IsoDate,
  terms: BillTerms,
  override: BillOverride | undefined,
): BillStatus {
  if (override && override.status !== "due") {
    return override.status;
  }
  if (dueDate > ledger.today) {
    return "due";
  }
  if (isInRecordedBalance(ledger, occurrenceId, dueDate)) {
    return "paid";
  }
  if (dueDate === ledger.today) {
    return "due";
  }
  return terms.frequency === "once" ? "overdue" : "assumedPaid";
}

function hasEffect({ status, amount, actualDate }: BillOverride): boolean {
  return status !== "due" || amount !== null || actualDate !== null;
}
