import { formatDate, type CashflowEvent, type Cents, type IsoDate } from "@paytide/shared";

import type { AmountFormatter, IconName } from "@/components/ui";
import type { ColorName } from "@/theme";

import type { MonthDay } from "./monthDays";

interface DayMarker {
  label: string;
  icon: IconName;
  color: ColorName;
  isOnDay: (day: MonthDay) => boolean;
}

/** Drawn inside a cell. Each has its own shape, so that colour is not the only cue. */
export const SYMBOL_MARKERS: DayMarker[] = [
  {
    label: "Pay",
    icon: "circle",
    color: "green",
    isOnDay: (day) =>
      day.events.some((event) => event.eventType === "income" && !event.isOverridden),
  },
  {
    label: "Changed pay",
    icon: "pencil",
    color: "green",
    isOnDay: (day) =>
      day.events.some((event) => event.eventType === "income" && event.isOverridden),
  },
  {
    label: "Bill",
    icon: "square",
    color: "bills",
    isOnDay: (day) => day.events.some(isBillPayment),
  },
  {
    label: "Bank holiday",
    icon: "star",
    color: "secondary",
    isOnDay: (day) => day.holidayName !== null,
  },
];

export const DAY_MARKERS: DayMarker[] = [
  ...SYMBOL_MARKERS,
  { label: "On shift", icon: "minus", color: "accent", isOnDay: isOnShift },
  { label: "Leave", icon: "square", color: "amber", isOnDay: isOnLeave },
];

export function isOnShift({ shifts }: MonthDay): boolean {
  return shifts.some(({ leavePaidPercent }) => leavePaidPercent === null);
}

export function isOnLeave({ leavePeriods }: MonthDay): boolean {
  return leavePeriods.length > 0;
}

export function getBalanceWarning(
  balance: Cents | null,
  bufferAmount: Cents,
): { label: string; tone: "red" | "amber" } | null {
  if (balance === null || balance >= bufferAmount) {
    return null;
  }
  return balance < 0
    ? { label: "Overdrawn", tone: "red" }
    : { label: "Under buffer", tone: "amber" };
}

/** Returns a cell's accessible name: "Friday 15 Jan, Pay, On shift, balance $1,500.00". */
export function describeMonthDay(
  day: MonthDay,
  options: { today: IsoDate; bufferAmount: Cents; formatAmount: AmountFormatter },
): string {
  return [
    formatDate(day.date, "longWeekdayDayMonth"),
    day.date === options.today && "Today",
    ...DAY_MARKERS.filter(({ isOnDay }) => isOnDay(day)).map(({ label }) => label),
    day.balance !== null && `balance ${options.formatAmount(day.balance)}`,
    getBalanceWarning(day.balance, options.bufferAmount)?.label,
  ]
    .filter(Boolean)
    .join(", ");
}

function isBillPayment(event: CashflowEvent): boolean {
  return event.eventType === "transaction"
    ? event.transaction.billOccurrenceId !== null
    : event.eventType === "bill";
}
