import type { BillEvent, SetAsideState } from "../forecast";
import {
  LIMITS,
  type BudgetData,
  type IsoDate,
  type RecordChange,
  type RecordFields,
} from "../model";
import { negateCents } from "../money";
import { pickChangedFields } from "../planning/changedFields";
import type { SettledSetAside } from "./setAsidePrompts";

/** Adds or edits a set-aside. A change of `billId` also removes the link that a bill holds. */
export function planSetAsideSave(
  budgetData: BudgetData,
  { setAsideId, fields }: { setAsideId: string; fields: Partial<RecordFields<"setAside">> },
): RecordChange[] {
  const setAside = budgetData.setAsides.find(({ id }) => id === setAsideId);
  const unlinkedBills = budgetData.bills.filter(
    (bill) =>
      bill.setAsideId === setAsideId && fields.billId !== undefined && fields.billId !== bill.id,
  );
  return [
    {
      recordType: "setAside",
      recordId: setAsideId,
      fields: setAside ? pickChangedFields(setAside, fields) : fields,
    },
    ...unlinkedBills.map(({ id }): RecordChange => ({
      recordType: "bill",
      recordId: id,
      fields: { setAsideId: null },
    })),
  ];
}

/** Moves a settled set-aside on to `nextBill`. Money saved for a skipped bill carries over. */
export function planSetAsideRestart(
  { setAside, bill }: SettledSetAside,
  nextBill: BillEvent,
): RecordChange[] {
  const target = nextBill.shareAmount;
  const saved = bill.status === "skipped" ? Math.min(setAside.saved, target) : 0;
  const savedInAccountAmount = Math.min(setAside.savedInAccountAmount, saved);
  const fields = { dueDate: nextBill.unadjustedDate, target, saved, savedInAccountAmount };
  return [{ recordType: "setAside", recordId: setAside.id, fields }];
}

/** Records that the money kept elsewhere arrived in this account today, and keeps it reserved. */
export function planSetAsideTransfer(
  { setAside, savedElsewhereAmount }: SetAsideState,
  { transactionId, today }: { transactionId: string; today: IsoDate },
): RecordChange[] {
  return [
    {
      recordType: "transaction",
      recordId: transactionId,
      fields: {
        date: today,
        vendor: `Transfer for ${setAside.name}`.slice(0, LIMITS.maxNameLength),
        amount: negateCents(savedElsewhereAmount),
        category: "Transfer",
      },
    },
    {
      recordType: "setAside",
      recordId: setAside.id,
      fields: { saved: setAside.saved, savedInAccountAmount: setAside.saved },
    },
  ];
}
