import type {
  BillFrequency,
  Cents,
  DateRange,
  IncomeFrequency,
  IsoDate,
  Transaction,
} from "../model";

export interface RangeQuery extends DateRange {
  today: IsoDate;
}

/** The balance at the end of `date`. */
export interface BalancePoint {
  date: IsoDate;
  balance: Cents;
}

interface BaseEvent {
  id: string;
  /** The day on which the event counts. */
  date: IsoDate;
  name: string;
  /** The effect on the balance: positive for money in, negative for money out. */
  amount: Cents;
}

interface BaseOccurrence extends BaseEvent {
  /** The bill or income source. A past occurrence can outlive that record. */
  sourceId: string;
  unadjustedDate: IsoDate;
  /** `unadjustedDate` after business-day adjustment, before any move by the user. */
  scheduledDate: IsoDate;
  /** True when Reset would change something. */
  isOverridden: boolean;
}

/** "skipped" and "replaced" occurrences have an `amount` of 0 and are not cashflow events. */
export type BillStatus = "due" | "overdue" | "paid" | "assumedPaid" | "skipped" | "replaced";

export interface BillEvent extends BaseOccurrence {
  eventType: "bill";
  status: BillStatus;
  /** Equals `date`, except that an overdue bill counts today. */
  dueDate: IsoDate;
  frequency: BillFrequency;
  category: string;
  /** The whole bill according to its schedule. */
  expectedAmount: Cents;
  /** The whole bill, after any override. */
  fullAmount: Cents;
  /** The part of `fullAmount` that leaves this account. */
  shareAmount: Cents;
  isShared: boolean;
  sharePercent: number;
  /** The transaction that replaces this occurrence. */
  linkedTransaction: Transaction | null;
}

export type IncomeStatus = "expected" | "received" | "assumedReceived" | "late";

export interface RosterPay {
  /** Null when earlier pays already cover every day up to this pay's cut-off. */
  coveredDates: DateRange | null;
  shiftCount: number;
  /** How many of `shiftCount` fall inside leave of any kind. */
  leaveShiftCount: number;
  shiftsByRate: { ratePerShift: Cents; shiftCount: number }[];
}

export interface IncomeEvent extends BaseOccurrence {
  eventType: "income";
  status: IncomeStatus;
  frequency: IncomeFrequency;
  /** The pay according to its schedule, before leave and any override. */
  baseAmount: Cents;
  /** `baseAmount` after leave: the pay without an override. */
  expectedAmount: Cents;
  /** The amount that the user entered, before leave. */
  overrideAmount: Cents | null;
  /** What leave took from `overrideAmount` or, without one, from `baseAmount`. */
  leaveReduction: Cents;
  roster: RosterPay | null;
  note: string | null;
}

export interface TransactionEvent extends BaseEvent {
  eventType: "transaction";
  category: string;
  transaction: Transaction;
}

export type Occurrence = IncomeEvent | BillEvent;
export type CashflowEvent = Occurrence | TransactionEvent;
