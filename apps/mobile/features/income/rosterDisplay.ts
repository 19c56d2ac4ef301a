import {
  addDays,
  formatDate,
  formatDateRange,
  getWeekdayIndex,
  groupBy,
  isDayNightPattern,
  listRosterBlocks,
  toDayNumber,
  type DateRange,
  type IncomeSource,
  type IsoDate,
  type Shift,
} from "@paytide/shared";

import type { ColorName } from "@/theme";

import { rosterValuesSchema } from "./rosterForm";
import { DAY_NIGHT_NAMES } from "./rosterPresets";

const PREVIEW_WEEK_COUNT = 5;
const SHIFT_NAME = "On shift";
const LEAVE_NAME = "Leave";

/** Returns whole weeks from the Monday on or before `date`. */
export function getPreviewRange(date: IsoDate): DateRange {
  const startDate = addDays(date, -getWeekdayIndex(toDayNumber(date)));
  return { startDate, endDate: addDays(startDate, PREVIEW_WEEK_COUNT * 7 - 1) };
}

/** Colours alternate, so that neighbouring blocks differ. */
export function getBlockColor(blockIndex: number): ColorName {
  return blockIndex % 2 === 0 ? "accent" : "bills";
}

/** Returns lines such as "On shift: 11 – 17 Jan, 25 Jan – 7 Feb". Days, nights and leave have their own. */
export function listShiftSummaries(
  source: IncomeSource,
  shifts: readonly Shift[],
  today: IsoDate,
): { text: string; color: ColorName }[] {
  const names = isDayNightPattern(listRosterBlocks(source)) ? DAY_NIGHT_NAMES : [SHIFT_NAME];
  const shiftsByName = groupBy(shifts, ({ blockIndex, leavePaidPercent }) =>
    leavePaidPercent === null ? (names[blockIndex] ?? SHIFT_NAME) : LEAVE_NAME,
  );
  return [...names, LEAVE_NAME].flatMap((name, index) => {
    const namedShifts = shiftsByName.get(name);
    const color = name === LEAVE_NAME ? "amber" : getBlockColor(index);
    return namedShifts ? [{ text: `${name}: ${formatShiftDates(namedShifts, today)}`, color }] : [];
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
  return ranges.map((range) => formatDateRange(range, today)).join(", ");
}

/** Explains arrears with the user's own dates, once the form has them. */
export function describeArrears(payDate: IsoDate | null, payLagText: string): string {
  const payLagDays = rosterValuesSchema.shape.payLagDays.safeParse(payLagText).data;
  if (payDate === null || payLagDays === undefined) {
    return "The days from the end of the pay period on your payslip to payday.";
  }
  return `Your pay on ${formatDate(payDate)} covers shifts up to ${formatDate(addDays(payDate, -payLagDays))}. Check it against the pay period on your payslip.`;
}
