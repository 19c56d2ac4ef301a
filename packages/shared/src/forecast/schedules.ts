import {
  adjustToBusinessDay,
  fromDayNumber,
  getNextRecurrenceDay,
  toDayNumber,
  toDayOfMonth,
  toMonthNumber,
  toUnadjustedRange,
  type Recurrence,
} from "../calendar";
import type { BillTerms, BusinessDayAdjustment, IncomeTerms, IsoDate } from "../model";
import { countPatternDays } from "./rosterPattern";

export type SourceTerms = BillTerms | IncomeTerms;

/** The unadjusted occurrences are the days of `recurrence` from `firstDay` to `lastDay`. */
export interface Schedule {
  recurrence: Recurrence;
  firstDay: number;
  lastDay: number;
  adjustment: BusinessDayAdjustment;
}

const INTERVALS = {
  once: { unit: "day", interval: 1 },
  weekly: { unit: "day", interval: 7 },
  fortnightly: { unit: "day", interval: 14 },
  fourWeekly: { unit: "day", interval: 28 },
  twiceMonthly: { unit: "month", interval: 1 },
  monthly: { unit: "month", interval: 1 },
  quarterly: { unit: "month", interval: 3 },
  halfYearly: { unit: "month", interval: 6 },
  yearly: { unit: "month", interval: 12 },
} as const;

const HALF_MONTH_DAYS = 15;

export function buildSchedule(terms: SourceTerms): Schedule {
  const anchorDate = "nextDue" in terms ? terms.nextDue : terms.anchorDate;
  const firstDay = toDayNumber(anchorDate);
  const { unit, interval } = getInterval(terms);
  const recurrence: Recurrence =
    unit === "day"
      ? { unit, interval, anchorDay: firstDay }
      : {
          unit,
          interval,
          anchorMonth: toMonthNumber(firstDay),
          daysOfMonth: listDaysOfMonth(terms, anchorDate),
        };
  const lastDay = getLastDay(terms, recurrence, firstDay);
  return { recurrence, firstDay, lastDay, adjustment: terms.businessDayAdjustment };
}

/** Lists up to `count` adjusted dates on or after `startDate`, for a form's preview of `terms`. */
export function listScheduleDates(
  terms: SourceTerms,
  { startDate, count }: { startDate: IsoDate; count: number },
): IsoDate[] {
  const { recurrence, firstDay, lastDay, adjustment } = buildSchedule(terms);
  const startDay = toDayNumber(startDate);
  const unadjustedRange = toUnadjustedRange({ startDay, endDay: startDay }, adjustment);
  const dates: IsoDate[] = [];
  let day = getNextRecurrenceDay(recurrence, Math.max(firstDay, unadjustedRange.startDay));
  while (day <= lastDay && dates.length < count) {
    dates.push(fromDayNumber(adjustToBusinessDay(day, adjustment)));
    day = getNextRecurrenceDay(recurrence, day + 1);
  }
  return dates;
}

function getInterval(terms: SourceTerms): Pick<Recurrence, "unit" | "interval"> {
  if (terms.frequency !== "roster") {
    return INTERVALS[terms.frequency];
  }
  return terms.payFrequency === "perRoster"
    ? { unit: "day", interval: countPatternDays(terms) }
    : INTERVALS[terms.payFrequency];
}

function listDaysOfMonth(terms: SourceTerms, anchorDate: IsoDate): number[] {
  const first = terms.dayOfMonth ?? toDayOfMonth(anchorDate);
  if (terms.frequency !== "twiceMonthly") {
    return [first];
  }
  let second = terms.secondDayOfMonth;
  if (second === null || second === first) {
    second = first > HALF_MONTH_DAYS ? first - HALF_MONTH_DAYS : first + HALF_MONTH_DAYS;
  }
  return [Math.min(first, second), Math.max(first, second)];
}

function getLastDay(terms: SourceTerms, recurrence: Recurrence, firstDay: number): number {
  if (!terms.active) {
    return -Infinity;
  }
  if (terms.frequency === "once") {
    return firstDay;
  }
  if (terms.endDate === null) {
    return Infinity;
  }
  const endDay = toDayNumber(terms.endDate);
  // A roster's endDate is its last shift, which a later pay covers.
  return terms.frequency === "roster"
    ? getNextRecurrenceDay(recurrence, Math.max(firstDay, endDay + terms.payLagDays))
    : endDay;
}
