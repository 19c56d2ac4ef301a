import {
  getOccurrenceId,
  type BudgetData,
  type Cents,
  type IsoDate,
  type SetAside,
} from "../model";
import { isBillUnpaid } from "./billEvents";
import { groupBy } from "./groupBy";
import { buildLedger, type Ledger } from "./ledger";
import { findLedgerBill } from "./occurrences";
import type { BillEvent } from "./types";

export interface SetAsideState {
  setAside: SetAside;
  /** Only an "open" one counts. "settled": its bill was paid or skipped, so it can restart. */
  status: "open" | "settled" | "closed";
  /** Null when unlinked, or when the bill has no occurrence on the set-aside's date. */
  bill: BillEvent | null;
  /** The date of `bill`, wherever that moved; otherwise the set-aside's own date. */
  dueDate: IsoDate;
  /** `target` less `saved`. */
  shortfallAmount: Cents;
  /** The part of `saved` that is in another account, and so not in the forecast. */
  savedElsewhereAmount: Cents;
}

/** Lists the state of every set-aside, in the order of `budgetData.setAsides`. */
export function listSetAsideStates(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): SetAsideState[] {
  return resolveSetAsides(buildLedger(budgetData, today));
}

export function resolveSetAsides(ledger: Ledger): SetAsideState[] {
  const { bills, setAsides } = ledger.budgetData;
  const billsBySetAsideId = groupBy(bills, (bill) => bill.setAsideId);
  return setAsides.map((setAside) => {
    const billId = setAside.billId ?? billsBySetAsideId.get(setAside.id)?.[0]?.id;
    const bill = billId ? findLedgerBill(ledger, getOccurrenceId(billId, setAside.dueDate)) : null;
    const dueDate = bill?.linkedTransaction?.date ?? bill?.date ?? setAside.dueDate;
    const isSettled =
      bill !== null &&
      (bill.status === "skipped" || (!isBillUnpaid(bill) && dueDate <= ledger.today));
    const billStatus = isSettled ? "settled" : "open";
    return {
      setAside,
      status: setAside.isClosed ? "closed" : billStatus,
      bill,
      dueDate,
      shortfallAmount: setAside.target - setAside.saved,
      savedElsewhereAmount: setAside.saved - setAside.savedInAccountAmount,
    };
  });
}
