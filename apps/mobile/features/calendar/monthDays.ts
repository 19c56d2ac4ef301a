import {
  getFirstBalance,
  getHorizonDate,
  getMonthRange,
  groupBy,
  isDateInRange,
  listBankHolidays,
  listCashflowEvents,
  listDailyBalances,
  listShifts,
  type BudgetData,
  type CashflowEvent,
  type Cents,
  type IsoDate,
  type LeavePeriod,
  type Shift,
} from "@paytide/shared";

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
