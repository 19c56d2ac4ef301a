import {
  listNextBills,
  listNextPays,
  type BillEvent,
  type BudgetData,
  type IncomeEvent,
  type IsoDate,
  type Occurrence,
  type SafeToSpend,
} from "@paytide/shared";

const NEXT_BILL_COUNT = 3;

interface HomeEvents {
  /** Overdue bills and late invoices. */
  lateEvents: Occurrence[];
  /** Undefined when a recurring pay arrives first. */
  nextOneOffIncome: IncomeEvent | undefined;
  nextBills: BillEvent[];
}

export function listHomeEvents(
  budgetData: BudgetData,
  { safeToSpend, today }: { safeToSpend: SafeToSpend; today: IsoDate },
): HomeEvents {
  const { isPaydayAssumed, nextPayday } = safeToSpend;
  const pays = listNextPays(budgetData, { today });
  const bills = listNextBills(budgetData, { today });
  return {
    lateEvents: [
      ...bills.filter(({ status }) => status === "overdue"),
      ...pays.filter(({ status }) => status === "late"),
    ],
    nextOneOffIncome: pays
      .filter(({ frequency, status }) => frequency === "once" && status === "expected")
      .find(({ date }) => isPaydayAssumed || date <= nextPayday),
    nextBills: bills.filter(({ status }) => status !== "overdue").slice(0, NEXT_BILL_COUNT),
  };
}
