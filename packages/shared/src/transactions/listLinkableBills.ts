import { addDays, countDaysBetween } from "../calendar";
import { groupBy, listBillOccurrences, type BillEvent } from "../forecast";
import { isBillCounted } from "../forecast/billEvents";
import type { BudgetData, IsoDate } from "../model";

/** An invoice is often issued a month before it is due. */
const WINDOW_DAY_COUNT = 31;
const MAX_BILL_COUNT = 40;

/** Lists each bill's nearest unlinked occurrence on either side of `paymentDate`, nearest first. */
export function listLinkableBills(
  budgetData: BudgetData,
  { today, paymentDate }: { today: IsoDate; paymentDate: IsoDate },
): BillEvent[] {
  const getDistance = (bill: BillEvent): number =>
    Math.abs(countDaysBetween(bill.dueDate, paymentDate));
  const occurrences = listBillOccurrences(budgetData, {
    today,
    startDate: addDays(paymentDate, -WINDOW_DAY_COUNT),
    endDate: addDays(paymentDate, WINDOW_DAY_COUNT),
  })
    .filter(isBillCounted)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const groups = groupBy(occurrences, (bill) => `${bill.sourceId} ${bill.dueDate < paymentDate}`);
  return [...groups.values()].flatMap((group) => group.slice(0, 1)).slice(0, MAX_BILL_COUNT);
}
