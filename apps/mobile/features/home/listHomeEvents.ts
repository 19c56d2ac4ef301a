import {
  listNextBills,
  listNextPays,
  type BillEvent,
  type BudgetData,
  type IsoDate,
  type Occurrence,
} from "@paytide/shared";

const NEXT_BILL_COUNT = 3;

interface HomeEvents {
  /** Overdue bills and late invoices. */
  lateEvents: Occurrence[];
  nextBills: BillEvent[];
}

export function listHomeEvents(budgetData: BudgetData, today: IsoDate): HomeEvents {
  const bills = listNextBills(budgetData, { today });
  return {
    lateEvents: [
      ...bills.filter(({ status }) => status === "overdue"),
      ...listNextPays(budgetData, { today }).filter(({ status }) => status === "late"),
    ],
    nextBills: bills.filter(({ status }) => status !== "overdue").slice(0, NEXT_BILL_COUNT),
  };
}
