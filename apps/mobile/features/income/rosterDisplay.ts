import {
  addDays,
  formatDate,
  formatDateRange,
  getWeekdayIndex,
  toDayNumber,
  type DateRange,
  type IsoDate,
  type Shift,
} from "@paytide/shared";

import type { ColorName } from "@/theme";

import { rosterValuesSchema } from "./rosterForm";

const PREVIEW_WEEK_COUNT = 5;

/** Alternates, so that neighbouring blocks differ. */
export function getBlockColor(blockIndex: number): ColorName {
  return blockIndex % 2 === 0 ? "accent" : "bills";
}

/** Returns whole weeks from the Monday on or before `today`. */
export function getPreviewRange(today: IsoDate): DateRange {
  const startDate = addDays(today, -getWeekdayIndex(toDayNumber(today)));
  return { startDate, endDate: addDays(startDate, PREVIEW_WEEK_COUNT * 7 - 1) };
}

/** Returns "On shift 11 – 17 Jan, 25 Jan – 7 Feb" for `shifts` in date order. */
export function describeShifts(shifts: readonly Pick<Shift, "date">[], today: IsoDate): string {
  const ranges: DateRange[] = [];
  for (const { date } of shifts) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && addDays(lastRange.endDate, 1) === date) {
      lastRange.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date });
    }
  }
  return ranges.length === 0
    ? "No shifts in these weeks"
    : `On shift ${ranges.map((range) => formatDateRange(range, today)).join(", ")}`;
}

/** Explains arrears with the user's own dates, once the form has them. */
export function describeArrears(payDate: IsoDate | null, payLagText: string): string {
  const payLagDays = rosterValuesSchema.shape.payLagDays.safeParse(payLagText).data;
  if (payDate === null || payLagDays === undefined) {
    return "The days from the end of the pay period on your payslip to payday.";
  }
  return `Your pay on ${formatDate(payDate)} covers shifts up to ${formatDate(addDays(payDate, -payLagDays))}. Check it against the pay period on your payslip.`;
}
