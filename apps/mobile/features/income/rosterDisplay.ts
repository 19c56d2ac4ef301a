import {
  addDays,
  formatDate,
  formatDateRange,
  getWeekdayIndex,
  isDayNightPattern,
  listRosterBlocks,
  toDayNumber,
  type DateRange,
  type IncomeSource,
  type IsoDate,
  type Shift,
} from "@paytide/shared";

import { rosterValuesSchema } from "./rosterForm";
import { DAY_NIGHT_NAMES } from "./rosterPresets";

const PREVIEW_WEEK_COUNT = 5;

/** Returns whole weeks from the Monday on or before `date`. */
export function getPreviewRange(date: IsoDate): DateRange {
  const startDate = addDays(date, -getWeekdayIndex(toDayNumber(date)));
  return { startDate, endDate: addDays(startDate, PREVIEW_WEEK_COUNT * 7 - 1) };
}

/** Returns "On shift: 11 – 17 Jan, 25 Jan – 7 Feb", or one such line for days and one for nights. */
export function listShiftSummaries(
  source: IncomeSource,
  shifts: readonly Shift[],
  today: IsoDate,
): string[] {
  if (!isDayNightPattern(listRosterBlocks(source))) {
    return [`On shift: ${formatShiftDates(shifts, today)}`];
  }
  return DAY_NIGHT_NAMES.map((name, index) => {
    const blockShifts = shifts.filter(({ blockIndex }) => blockIndex === index);
    return `${name}: ${formatShiftDates(blockShifts, today)}`;
  });
}

function formatShiftDates(shifts: readonly Shift[], today: IsoDate): string {
  const ranges: DateRange[] = [];
  for (const { date } of shifts) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange && addDays(lastRange.endDate, 1) === date) {
      lastRange.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date });
    }
  }
  return ranges.map((range) => formatDateRange(range, today)).join(", ") || "none in these weeks";
}

/** Explains arrears with the user's own dates, once the form has them. */
export function describeArrears(payDate: IsoDate | null, payLagText: string): string {
  const payLagDays = rosterValuesSchema.shape.payLagDays.safeParse(payLagText).data;
  if (payDate === null || payLagDays === undefined) {
    return "The days from the end of the pay period on your payslip to payday.";
  }
  return `Your pay on ${formatDate(payDate)} covers shifts up to ${formatDate(addDays(payDate, -payLagDays))}. Check it against the pay period on your payslip.`;
}
