import type { BillEvent, IncomeEvent, Occurrence } from "../forecast";
import type { BillOverride, BudgetData, Cents, IsoDate, PayOverride, RecordChange } from "../model";
import { pickChangedFields } from "./changedFields";
import { planInclusion } from "./inclusion";

type BillOverrideValues = Pick<BillOverride, "status" | "amount" | "actualDate">;
type PayOverrideValues = Pick<
  PayOverride,
  "expected" | "override" | "note" | "actualDate" | "isReceived"
>;

const DEFAULT_BILL_VALUES: BillOverrideValues = { status: "due", amount: null, actualDate: null };
const DEFAULT_PAY_VALUES: PayOverrideValues = {
  expected: 0,
  override: null,
  note: null,
  actualDate: null,
  isReceived: false,
};

/** An omitted property keeps its present value. */
export interface PayOverrideInput {
  pay: IncomeEvent;
  today: IsoDate;
  /** Null selects the expected amount. */
  amount?: Cents | null;
  note?: string | null;
  /** For a received pay, a date after `today` becomes `today`. */
  date?: IsoDate;
  isReceived?: boolean;
}

/** An omitted property keeps its present value. */
export interface BillOverrideInput {
  bill: BillEvent;
  today: IsoDate;
  status?: BillOverride["status"];
  /** The whole bill, before the share. */
  fullAmount?: Cents;
  /** The new due date, or the payment date. A payment defaults to `today` and is never later. */
  date?: IsoDate;
}

/** Changes one pay's amount, note or date, or marks it received. */
export function planPayOverride(budgetData: BudgetData, input: PayOverrideInput): RecordChange[] {
  const { pay, today, note = pay.note, date = pay.date } = input;
  const isReceived = input.isReceived ?? pay.status === "received";
  const amountAfterLeave = (pay.overrideAmount ?? pay.baseAmount) - pay.leaveReduction;
  const { amount = isReceived ? amountAfterLeave : pay.overrideAmount } = input;
  const actualDate = isReceived && date > today ? today : date;
  return buildPayOverrideChanges(budgetData, pay, {
    // A received amount is stored, so that later changes to leave or rates cannot alter it.
    override: isReceived ? (amount ?? pay.expectedAmount) : amount,
    expected: pay.expectedAmount,
    note: note?.trim() || null,
    actualDate: isReceived || actualDate !== pay.scheduledDate ? actualDate : null,
    isReceived,
  });
}

/** Marks one bill occurrence paid or skipped, moves it or re-prices it. */
export function planBillOverride(budgetData: BudgetData, input: BillOverrideInput): RecordChange[] {
  const { bill, today, fullAmount = bill.fullAmount } = input;
  const previousStatus = getBillValues(budgetData, bill.id).status;
  const status = input.status ?? previousStatus;
  const isPaid = status === "paid";
  const isNewPayment = isPaid && bill.status !== "paid" && bill.status !== "assumedPaid";
  const date = input.date ?? (isNewPayment ? today : bill.dueDate);
  const actualDate = isPaid && date > today ? today : date;
  return [
    ...buildBillOverrideChanges(budgetData, bill, {
      status,
      amount: fullAmount === bill.expectedAmount ? null : fullAmount,
      actualDate: isPaid || actualDate !== bill.scheduledDate ? actualDate : null,
    }),
    ...(input.status === "due" ? planUnpaidInclusion(budgetData, bill, today) : []),
  ];
}

/** Returns one pay or bill occurrence to its schedule. */
export function planOverrideReset(
  budgetData: BudgetData,
  { occurrence, today }: { occurrence: Occurrence; today: IsoDate },
): RecordChange[] {
  const changes = buildResetChanges(budgetData, occurrence);
  return occurrence.eventType === "bill"
    ? [...changes, ...planUnpaidInclusion(budgetData, occurrence, today)]
    : changes;
}

/** Marks `occurrence` paid or received on `date`. */
export function planSettlement(
  budgetData: BudgetData,
  occurrence: Occurrence,
  date: IsoDate,
): RecordChange[] {
  return occurrence.eventType === "bill"
    ? planBillOverride(budgetData, { bill: occurrence, status: "paid", date, today: date })
    : planPayOverride(budgetData, { pay: occurrence, isReceived: true, date, today: date });
}

export function buildResetChanges(budgetData: BudgetData, occurrence: Occurrence): RecordChange[] {
  return occurrence.eventType === "bill"
    ? buildBillOverrideChanges(budgetData, occurrence, DEFAULT_BILL_VALUES)
    : buildPayOverrideChanges(budgetData, occurrence, DEFAULT_PAY_VALUES);
}

/** Gives `target` the override of `origin`. */
export function buildCopyChanges(
  budgetData: BudgetData,
  origin: Occurrence,
  target: Occurrence,
): RecordChange[] {
  // A missed date would make a recurring `target` count as settled in the past.
  const isDateMissed = origin.status === "overdue" || origin.status === "late";
  const dateValues = isDateMissed ? { actualDate: null } : {};
  if (target.eventType === "bill") {
    const values = { ...getBillValues(budgetData, origin.id), ...dateValues };
    return buildBillOverrideChanges(budgetData, target, values);
  }
  const values = { ...getPayValues(budgetData, origin.id), ...dateValues };
  return buildPayOverrideChanges(budgetData, target, values);
}

/** An unpaid bill is in no balance. A past recurring one is still assumed paid, so it stays. */
function planUnpaidInclusion(
  budgetData: BudgetData,
  bill: BillEvent,
  today: IsoDate,
): RecordChange[] {
  return bill.date < today && bill.frequency !== "once"
    ? []
    : planInclusion(budgetData, { date: bill.date, eventIds: [bill.id], isIncluded: false });
}

function getBillValues({ billOverrides }: BudgetData, occurrenceId: string): BillOverrideValues {
  const { status, amount, actualDate } =
    billOverrides.find(({ id }) => id === occurrenceId) ?? DEFAULT_BILL_VALUES;
  return { status, amount, actualDate };
}

function getPayValues({ payOverrides }: BudgetData, occurrenceId: string): PayOverrideValues {
  const { expected, override, note, actualDate, isReceived } =
    payOverrides.find(({ id }) => id === occurrenceId) ?? DEFAULT_PAY_VALUES;
  return { expected, override, note, actualDate, isReceived };
}

function buildBillOverrideChanges(
  budgetData: BudgetData,
  bill: BillEvent,
  values: BillOverrideValues,
): RecordChange[] {
  const changedFields = pickChangedFields(getBillValues(budgetData, bill.id), values);
  if (Object.keys(changedFields).length === 0) {
    return [];
  }
  const fields = { billId: bill.sourceId, dueDate: bill.unadjustedDate, ...changedFields };
  return [{ recordType: "billOverride", recordId: bill.id, fields }];
}

function buildPayOverrideChanges(
  budgetData: BudgetData,
  pay: IncomeEvent,
  values: PayOverrideValues,
): RecordChange[] {
  const changedFields = pickChangedFields(getPayValues(budgetData, pay.id), values);
  if (Object.keys(changedFields).length === 0) {
    return [];
  }
  const fields = { incomeSourceId: pay.sourceId, payDate: pay.unadjustedDate, ...changedFields };
  return [{ recordType: "payOverride", recordId: pay.id, fields }];
}
