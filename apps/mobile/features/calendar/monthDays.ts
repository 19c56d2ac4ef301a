import {
  getFirstBalance,
  getHorizonDate,
  getMonthRange,
  getWeekdayIndex,
  groupBy,
  isDateInRange,
  listBankHolidays,
  listCashflowEvents,
  listDailyBalances,
  listShifts,
  toDayNumber,
  type BudgetData,
  type CashflowEvent,
  type Cents,
  type IsoDate,
  type LeavePeriod,
  type Shift,
} from "@paytide/shared";

export const DAYS_PER_WEEK = 7;

export interface MonthDay {
  date: IsoDate;
  /** Null before the first recorded balance and after the forecast horizon. */
  balance: Cents | null;
  events: CashflowEvent[];
  shifts: Shift[];
  leavePeriods: LeavePeriod[];
  holidayName: string | null;
}

/** Lists every day of the month that contains `monthDate`. */
export function listMonthDays(
  budgetData: BudgetData,
  { today, monthDate }: { today: IsoDate; monthDate: IsoDate },
): MonthDay[] {
  const query = { today, ...getMonthRange(monthDate) };
  const eventsByDate = groupBy(listCashflowEvents(budgetData, query), ({ date }) => date);
  const shiftsByDate = groupBy(listShifts(budgetData, query), ({ date }) => date);
  const holidays = listBankHolidays(query);
  const knownRange = {
    startDate: getFirstBalance(budgetData).date,
    endDate: getHorizonDate(today),
  };

  return listDailyBalances(budgetData, query).map(({ date, balance }) => ({
    date,
    balance: isDateInRange(date, knownRange) ? balance : null,
    events: eventsByDate.get(date) ?? [],
    shifts: shiftsByDate.get(date) ?? [],
    leavePeriods: budgetData.leavePeriods.filter(({ start, end }) => start <= date && date <= end),
    holidayName: holidays.find((holiday) => holiday.date === date)?.name ?? null,
  }));
}

/** Splits consecutive `days` into weeks from Monday. A slot outside `days` is undefined. */
export function splitIntoWeeks(days: readonly MonthDay[]): (MonthDay | undefined)[][] {
  const offset = days[0] ? getWeekdayIndex(toDayNumber(days[0].date)) : 0;
  const weekCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, weekdayIndex) => days[weekIndex * DAYS_PER_WEEK + weekdayIndex - offset],
    ),
  );
}
