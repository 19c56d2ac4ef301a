import { toDayRange } from "../calendar";
import { getMinBalancePoint } from "./balances";
import { isBillUnpaid } from "./billEvents";
import type { DailyFigures } from "./dailyFigures";
import type { Ledger } from "./ledger";
import { collectBills } from "./occurrences";
import type { BalancePoint, BillEvent } from "./types";

export interface ProjectedLow extends BalancePoint {
  /** The largest unpaid bill on `date`. */
  bill: BillEvent | null;
}

/** Returns the lowest point of `figures`. After the first day, bills leave before pay arrives. */
export function getProjectedLow(
  ledger: Ledger,
  { days, incomeTotals }: DailyFigures,
): ProjectedLow {
  const { date, balance } = getMinBalancePoint(
    days.map((day, index) =>
      index === 0 ? day : { date: day.date, balance: day.balance - (incomeTotals[index] ?? 0) },
    ),
  );
  const [bill = null] = collectBills(ledger, toDayRange({ startDate: date, endDate: date }))
    .filter(isBillUnpaid)
    .sort((first, second) => second.shareAmount - first.shareAmount);
  return { date, balance, bill };
}
