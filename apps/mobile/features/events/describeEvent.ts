import {
  DEFAULT_CATEGORY,
  formatCount,
  formatDate,
  formatDayHeading,
  joinCaptionParts,
  type BillEvent,
  type CashflowEvent,
  type IncomeEvent,
  type IsoDate,
  type RosterPay,
  type TransactionEvent,
} from "@paytide/shared";

import type { AmountFormatter } from "@/components/ui";

const MAX_NOTE_LENGTH = 30;

interface CaptionOptions {
  today: IsoDate;
  showDate: boolean;
  formatAmount: AmountFormatter;
}

/** Returns "Fri 15 Jan · your share", or "Housing · your share" without the date. */
export function describeEvent(event: CashflowEvent, options: CaptionOptions): string {
  const date = event.eventType === "bill" ? event.dueDate : event.date;
  const dateText = options.showDate ? formatDayHeading(date, options.today) : null;
  switch (event.eventType) {
    case "income":
      return joinCaptionParts([dateText, ...listPayDetails(event, options.formatAmount)]);
    case "bill":
      return joinCaptionParts([
        dateText ?? describeBillType(event),
        event.isShared && "your share",
      ]);
    case "transaction":
      return joinCaptionParts([dateText, describeTransaction(event)]);
  }
}

function listPayDetails(pay: IncomeEvent, formatAmount: AmountFormatter): (string | false)[] {
  return [
    describePayBasis(pay, formatAmount),
    getNoteExcerpt(pay.note ?? ""),
    pay.leaveReduction > 0 && "less leave",
    pay.date !== pay.scheduledDate && `moved from ${formatDate(pay.scheduledDate, "dayMonth")}`,
  ];
}

function getNoteExcerpt(note: string): string {
  const characters = [...note];
  return characters.length > MAX_NOTE_LENGTH
    ? `${characters.slice(0, MAX_NOTE_LENGTH).join("").trimEnd()}…`
    : note;
}

function describePayBasis(pay: IncomeEvent, formatAmount: AmountFormatter): string {
  if (pay.status === "late") {
    return "Not counted yet";
  }
  if (pay.amount !== pay.expectedAmount) {
    return `Expected ${formatAmount(pay.expectedAmount)}`;
  }
  if (pay.roster) {
    return describeShifts(pay.roster, formatAmount);
  }
  return pay.frequency === "once" ? "One-off income" : "Pay";
}

function describeShifts(roster: RosterPay, formatAmount: AmountFormatter): string {
  const countText = formatCount(roster.shiftCount, "shift");
  const [firstRate, secondRate] = roster.shiftsByRate;
  return firstRate && !secondRate
    ? `${countText} × ${formatAmount(firstRate.ratePerShift)}`
    : countText;
}

function describeBillType({ category }: BillEvent): string {
  return category === DEFAULT_CATEGORY ? "Bill" : category;
}

function describeTransaction({ transaction, category, amount }: TransactionEvent): string {
  if (transaction.billOccurrenceId !== null) {
    return "Bill payment";
  }
  if (transaction.vendor !== "") {
    return category;
  }
  return amount > 0 ? "Money in" : "Expense";
}
