import {
  formatCount,
  formatDateFromToday,
  formatDateRange,
  type IncomeEvent,
  type IsoDate,
  type RecordedBalance,
} from "@paytide/shared";

import type { AmountFormatter } from "@/components/ui";

interface TextOptions {
  today: IsoDate;
  formatAmount: AmountFormatter;
}

const RECURRING_FIELD_TEXT = {
  amount: "New amount",
  receivedAmount: "Amount paid",
  isReceived: "This is what I was paid",
  date: "Pay date",
  receivedDate: "Paid on",
  notePlaceholder: "Overtime, a bonus, a sick day",
};
type FieldText = typeof RECURRING_FIELD_TEXT;

const ONE_OFF_FIELD_TEXT: FieldText = {
  amount: "Amount",
  receivedAmount: "Amount received",
  isReceived: "I've received this",
  date: "Expected date",
  receivedDate: "Received on",
  notePlaceholder: "Reminder sent, promised for Friday",
};

export function getFieldText(pay: IncomeEvent): FieldText {
  return pay.frequency === "once" ? ONE_OFF_FIELD_TEXT : RECURRING_FIELD_TEXT;
}

export function getSheetHeading(
  pay: IncomeEvent,
  options: TextOptions,
): { title: string; subtitle: string } {
  if (pay.frequency === "once") {
    const amountText = options.formatAmount(pay.expectedAmount);
    return { title: pay.name, subtitle: `One-off income · expected ${amountText}` };
  }
  return {
    title: `Pay on ${formatDateFromToday(pay.date, options.today)}`,
    subtitle: describeExpectedPay(pay, options),
  };
}

/** Returns the source and expected amount of `pay`, then its calculation on a second line. */
export function describeExpectedPay(pay: IncomeEvent, options: TextOptions): string {
  const summary = `${pay.name} · expected ${options.formatAmount(pay.expectedAmount)}`;
  const leaveAmount = pay.baseAmount - pay.expectedAmount;
  if (!pay.roster && leaveAmount === 0) {
    return summary;
  }
  const leaveText = leaveAmount > 0 ? `, less ${options.formatAmount(leaveAmount)} for leave` : "";
  return `${summary}\n${describeEarnings(pay, options)}${leaveText}`;
}

/** Explains why the forecast does not count the typed amount. Returns null when it does. */
export function describeOverrideEffect(
  pay: IncomeEvent,
  latestBalance: RecordedBalance,
  { today, formatAmount }: TextOptions,
): string | null {
  if (pay.status === "late") {
    return "This isn't counted until you mark it received or give it a later date.";
  }
  if (pay.leaveReduction > 0) {
    return `Leave takes ${formatAmount(pay.leaveReduction)} off this amount, so you get ${formatAmount(pay.amount)}.`;
  }
  if (pay.date < latestBalance.date || isInBalance(pay, latestBalance)) {
    return `Your balance on ${formatDateFromToday(latestBalance.date, today)} already includes this pay. A new amount changes its pay cycle and reports, but not the forecast.`;
  }
  return null;
}

function isInBalance(pay: IncomeEvent, { date, includedEventIds }: RecordedBalance): boolean {
  return pay.date === date && includedEventIds.includes(pay.id);
}

function describeEarnings(pay: IncomeEvent, { today, formatAmount }: TextOptions): string {
  if (!pay.roster) {
    return `Usually ${formatAmount(pay.baseAmount)}`;
  }
  const { shiftsByRate, coveredDates } = pay.roster;
  const terms = shiftsByRate.map(
    ({ shiftCount, ratePerShift }) =>
      `${formatCount(shiftCount, "shift")} × ${formatAmount(ratePerShift)}`,
  );
  const shiftsText = terms.join(" + ") || "No shifts";
  return coveredDates ? `${shiftsText} for ${formatDateRange(coveredDates, today)}` : shiftsText;
}
