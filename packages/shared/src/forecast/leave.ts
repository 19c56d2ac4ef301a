import { toDayNumber, type DayRange } from "../calendar";
import type { LeavePeriod } from "../model";

export interface LeaveRange extends DayRange {
  paidPercent: number;
}

export function getLeavePaidPercent({
  kind,
  paidPct,
}: Pick<LeavePeriod, "kind" | "paidPct">): number {
  return { paid: 100, unpaid: 0, partial: paidPct }[kind];
}

/** Lists the leave that applies to the income source `sourceId`. */
export function listLeaveRanges(
  leavePeriods: readonly LeavePeriod[],
  sourceId: string,
): LeaveRange[] {
  return leavePeriods
    .filter((leave) => leave.incomeSourceIds?.includes(sourceId) ?? true)
    .map((leave) => ({
      startDay: toDayNumber(leave.start),
      endDay: toDayNumber(leave.end),
      paidPercent: getLeavePaidPercent(leave),
    }));
}

/** Returns the lowest percentage among the ranges that contain `day`, or null when none does. */
export function findPaidPercent(leaveRanges: readonly LeaveRange[], day: number): number | null {
  let lowestPercent: number | null = null;
  for (const { startDay, endDay, paidPercent } of leaveRanges) {
    if (day >= startDay && day <= endDay) {
      lowestPercent = Math.min(lowestPercent ?? 100, paidPercent);
    }
  }
  return lowestPercent;
}
