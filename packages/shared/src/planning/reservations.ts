import { listSetAsideStates, type SafeToSpend } from "../forecast";
import type { BudgetData, Cents, IsoDate, RecordChange, SetAside } from "../model";

/** Sets `saved`, reserving the increase in this account or releasing the decrease from it first. */
export function planReservation(setAside: SetAside, savedAmount: Cents): RecordChange[] {
  const saved = Math.max(0, Math.min(savedAmount, setAside.target));
  const savedInAccountAmount = Math.max(0, setAside.savedInAccountAmount + saved - setAside.saved);
  return [
    { recordType: "setAside", recordId: setAside.id, fields: { saved, savedInAccountAmount } },
  ];
}

/**
 * Reserves `laterShortfallAmount` for the bill that causes the projected low. Returns no changes
 * when no bill causes it, or when safe-to-spend already deducts that bill.
 */
export function planShortfallSetAside(
  budgetData: BudgetData,
  {
    safeToSpend,
    setAsideId,
    today,
  }: { safeToSpend: SafeToSpend; setAsideId: string; today: IsoDate },
): RecordChange[] {
  const { laterShortfallAmount: amount, projectedLow, nextPayday } = safeToSpend;
  const { bill } = projectedLow;
  if (amount === 0 || !bill || bill.date < nextPayday) {
    return [];
  }
  const setAside = listSetAsideStates(budgetData, { today }).find(
    (state) => state.status === "open" && state.bill?.id === bill.id,
  )?.setAside;
  if (!setAside) {
    const link = { name: bill.name, billId: bill.sourceId, dueDate: bill.unadjustedDate };
    const fields = { ...link, target: amount, saved: amount, savedInAccountAmount: amount };
    return [{ recordType: "setAside", recordId: setAsideId, fields }];
  }

  const saved = setAside.saved + amount;
  // Filling a shortfall that is already deducted would leave safe-to-spend as it is.
  const isShortfallDeducted = bill.date < safeToSpend.paydayAfterNext;
  const fields = {
    target: isShortfallDeducted ? setAside.target + amount : Math.max(setAside.target, saved),
    saved,
    savedInAccountAmount: setAside.savedInAccountAmount + amount,
  };
  return [{ recordType: "setAside", recordId: setAside.id, fields }];
}
