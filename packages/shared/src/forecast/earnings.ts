import {
  fromDayRange,
  getMaxIntervalDays,
  getPreviousRecurrenceDay,
  type DayRange,
} from "../calendar";
import type { Cents, RecordFields } from "../model";
import { applyPercent, applyRatio } from "../money";
import { findPaidPercent } from "./leave";
import { listSourceShifts } from "./shifts";
import type { PaySource } from "./sources";
import { listUnadjustedDays, type TermsPeriod } from "./termsPeriods";
import type { RosterPay } from "./types";

export type PayPeriod = TermsPeriod<RecordFields<"incomeSource">>;

/** What one pay is worth before any override. */
interface Earnings {
  baseAmount: Cents;
  /** Scales an amount by the fraction of this pay that remains after leave. */
  applyLeave: (amount: Cents) => Cents;
  roster: RosterPay | null;
}

export function computeFixedEarnings(
  source: PaySource,
  { terms }: PayPeriod,
  scheduledDay: number,
): Earnings {
  const paidPercent =
    terms.frequency === "once" ? 100 : (findPaidPercent(source.leaveRanges, scheduledDay) ?? 100);
  return {
    baseAmount: terms.amount,
    applyLeave: (amount) => applyPercent(amount, paidPercent),
    roster: null,
  };
}

export function computeRosterEarnings(
  source: PaySource,
  period: PayPeriod,
  unadjustedDay: number,
): Earnings {
  const coveredDays = getCoveredDays(source, period, unadjustedDay);
  const leaveRanges = source.leaveRanges.filter(
    ({ startDay, endDay }) => startDay <= coveredDays.endDay && endDay >= coveredDays.startDay,
  );
  const shifts = listSourceShifts(listShiftPeriods(source, period), coveredDays);

  const shiftCountsByRate = new Map<Cents, number>();
  let baseAmount = 0;
  let leaveShiftCount = 0;
  // In hundredths of a cent, so that the pay is rounded once and not for each shift.
  let paidHundredths = 0;
  for (const { day, ratePerShift } of shifts) {
    const paidPercent = findPaidPercent(leaveRanges, day);
    baseAmount += ratePerShift;
    paidHundredths += ratePerShift * (paidPercent ?? 100);
    leaveShiftCount += paidPercent === null ? 0 : 1;
    shiftCountsByRate.set(ratePerShift, (shiftCountsByRate.get(ratePerShift) ?? 0) + 1);
  }

  return {
    baseAmount,
    applyLeave: (amount) =>
      paidHundredths === baseAmount * 100
        ? amount
        : applyRatio(amount, paidHundredths, baseAmount * 100),
    roster: {
      coveredDates: coveredDays.startDay <= coveredDays.endDay ? fromDayRange(coveredDays) : null,
      shiftCount: shifts.length,
      leaveShiftCount,
      shiftsByRate: [...shiftCountsByRate].map(([ratePerShift, shiftCount]) => ({
        ratePerShift,
        shiftCount,
      })),
    },
  };
}

/** A roster that starts again after fixed pay has its own pays, so `period` does not cover it. */
function listShiftPeriods({ periods }: PaySource, period: PayPeriod): PayPeriod[] {
  const fixedPayIndex = periods.findIndex(
    ({ versionIndex, terms }) => versionIndex > period.versionIndex && terms.frequency !== "roster",
  );
  return fixedPayIndex < 0 ? periods : periods.slice(0, fixedPayIndex);
}

/** Starts after the last day that any earlier pay covered, so a payday change pays each shift once. */
function getCoveredDays(source: PaySource, period: PayPeriod, unadjustedDay: number): DayRange {
  const { payLagDays } = period.terms;
  let lastCoveredDay = getLastPayDay(period, unadjustedDay - 1) - payLagDays;
  // Newest first, so that the upper bound spares the older periods a search.
  for (const earlierPeriod of source.periods.slice(0, source.periods.indexOf(period)).reverse()) {
    const { terms, endDay, assignedDays } = earlierPeriod;
    const earlierLagDays = terms.frequency === "roster" ? terms.payLagDays : payLagDays;
    const maxCoveredDay = Math.max(endDay, ...assignedDays) - earlierLagDays;
    if (maxCoveredDay > lastCoveredDay) {
      const coveredDay = getLastPayDay(earlierPeriod, Infinity) - earlierLagDays;
      lastCoveredDay = Math.max(lastCoveredDay, coveredDay);
    }
  }
  if (lastCoveredDay === -Infinity) {
    lastCoveredDay =
      getPreviousRecurrenceDay(period.schedule.recurrence, unadjustedDay) - payLagDays;
  }
  return { startDay: lastCoveredDay + 1, endDay: unadjustedDay - payLagDays };
}

/** Returns the last unadjusted pay day of `period` up to `endDay`, or -Infinity without one. */
function getLastPayDay(period: PayPeriod, endDay: number): number {
  const { recurrence, lastDay } = period.schedule;
  const searchDayCount = getMaxIntervalDays(recurrence) * (period.reassignedDays.size + 1);
  const startDay = Math.min(endDay, period.endDay, lastDay) - searchDayCount;
  return listUnadjustedDays(period, { startDay, endDay }).pop() ?? -Infinity;
}
