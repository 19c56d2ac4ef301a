import {
  addDays,
  applyRecordChanges,
  computeForecast,
  findOccurrence,
  getLaterDate,
  getMinBalancePoint,
  type BalancePoint,
  type BudgetData,
  type IncomeEvent,
  type IsoDate,
} from "@paytide/shared";

import { overrideFormSchema, planOverrideFromForm, type OverrideFormInput } from "./overrideForm";

const MIN_PREVIEW_DAY_COUNT = 28;
const DAY_COUNT_AFTER_PAY = 14;

interface OverridePreviewQuery {
  pay: IncomeEvent;
  input: Omit<OverrideFormInput, "note">;
  today: IsoDate;
  endDate: IsoDate;
}

export interface PayForecast {
  pay: IncomeEvent;
  days: BalancePoint[];
}

export function findPay(
  budgetData: BudgetData,
  query: { today: IsoDate; occurrenceId: string },
): IncomeEvent | null {
  const occurrence = findOccurrence(budgetData, query);
  return occurrence?.eventType === "income" ? occurrence : null;
}

/** Returns the pay and forecast that saving `input` would give. Invalid input changes neither. */
export function previewPayOverride(
  budgetData: BudgetData,
  { pay, input, today, endDate }: OverridePreviewQuery,
): PayForecast {
  const { data: values } = overrideFormSchema.safeParse({ ...input, note: "" });
  const changes = values ? planOverrideFromForm(budgetData, { pay, today, values }) : [];
  const changedData = applyRecordChanges(budgetData, changes);
  return {
    pay: findPay(changedData, { today, occurrenceId: pay.id }) ?? pay,
    days: computeForecast(changedData, { today, endDate }).days,
  };
}

export function getPreviewEndDate(
  payDates: readonly IsoDate[],
  today: IsoDate,
  minEndDate = addDays(today, MIN_PREVIEW_DAY_COUNT),
): IsoDate {
  return payDates
    .map((payDate) => addDays(payDate, DAY_COUNT_AFTER_PAY))
    .reduce(getLaterDate, minEndDate);
}

/** Compares the lows from the earlier pay date on, since the pay cannot affect a low before it. */
export function compareLowestBalances(
  before: PayForecast,
  after: PayForecast,
): { before: BalancePoint; after: BalancePoint } {
  // For a pay beyond the forecast horizon, the index of -1 selects the last day.
  const startIndex = before.days.findIndex(
    ({ date }) => date >= before.pay.date || date >= after.pay.date,
  );
  return {
    before: getMinBalancePoint(before.days.slice(startIndex)),
    after: getMinBalancePoint(after.days.slice(startIndex)),
  };
}
