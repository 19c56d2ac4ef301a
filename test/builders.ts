import {
  budgetDataSchema,
  COLLECTION_NAMES,
  parseBudgetData,
  type BudgetData,
  type BudgetRecord,
} from "@paytide/shared";

/** A Monday. The builders' default dates fall in its week. */
export const TODAY = "2027-01-11";

function createBuilder<Type extends keyof typeof COLLECTION_NAMES>(
  recordType: Type,
  defaults: Partial<BudgetRecord<Type>>,
) {
  const recordSchema = budgetDataSchema.shape[COLLECTION_NAMES[recordType]].unwrap().element;
  return (fields: Partial<BudgetRecord<Type>> = {}) =>
    recordSchema.parse({ ...defaults, ...fields }) as BudgetRecord<Type>;
}

export const buildBalanceSnapshot = createBuilder("balanceSnapshot", {
  date: TODAY,
  balance: 100_000,
  createdAt: "2027-01-11T00:00:00.000Z",
});

export const buildIncomeSource = createBuilder("incomeSource", {
  id: "wages",
  name: "Wages",
  amount: 80_000,
  frequency: "weekly",
  anchorDate: "2027-01-15",
});

/** 14 on and 7 off from 4 January at $650 a shift, paid fortnightly four days in arrears. */
export const buildRoster = createBuilder("incomeSource", {
  id: "wages",
  name: "Mine roster",
  frequency: "roster",
  rosterOnDays: 14,
  rosterOffDays: 7,
  ratePerShift: 65_000,
  rosterStartDate: "2027-01-04",
  anchorDate: "2027-01-21",
  payFrequency: "fortnightly",
  payLagDays: 4,
});

export const buildPayOverride = createBuilder("payOverride", {
  incomeSourceId: "wages",
  payDate: "2027-01-15",
});

export const buildBill = createBuilder("bill", {
  id: "rent",
  name: "Rent",
  amount: 30_000,
  frequency: "weekly",
  nextDue: "2027-01-14",
});

export const buildBillOverride = createBuilder("billOverride", {
  billId: "rent",
  dueDate: "2027-01-14",
});

export const buildScheduleVersion = createBuilder("scheduleVersion", {
  sourceId: "rent",
  endDate: "2027-01-10",
  fields: {},
});

export const buildSetAside = createBuilder("setAside", {
  id: "holiday",
  name: "Holiday",
  target: 60_000,
  dueDate: "2027-01-21",
});

export const buildLeavePeriod = createBuilder("leavePeriod", {
  id: "leave",
  start: "2027-01-15",
  end: "2027-01-15",
  kind: "unpaid",
});

export const buildTransaction = createBuilder("transaction", {
  id: "groceries",
  date: TODAY,
  vendor: "Woolworths",
  amount: 5_000,
  category: "Groceries",
});

type BudgetDataFields = Partial<Omit<BudgetData, "budget">> & {
  budget?: Partial<BudgetData["budget"]>;
};

/** Returns a budget created on `TODAY` with $0 and only the given records. */
export function buildBudgetData({ budget, ...collections }: BudgetDataFields = {}) {
  return parseBudgetData({
    budget: { id: "owner", balanceDate: TODAY, ...budget },
    ...collections,
  });
}
