import { gregorianEaster } from "date-easter";

import type { DateRange, IsoDate } from "../model";
import { getWeekdayIndex, listDates, toDayNumber } from "./dayNumbers";

export interface BankHoliday {
  /** The day on which the holiday is observed. */
  date: IsoDate;
  name: string;
}

const SATURDAY_INDEX = 5;

/** On a weekend, each of these is observed on the next weekday that is not already a holiday. */
const SUBSTITUTED_HOLIDAYS = [
  { monthAndDay: "01-01", name: "New Year's Day" },
  { monthAndDay: "01-26", name: "Australia Day" },
  { monthAndDay: "12-25", name: "Christmas Day" },
  { monthAndDay: "12-26", name: "Boxing Day" },
];

/** These years enclose `LIMITS.minDate` to `LIMITS.maxDate`. */
const FIRST_YEAR = 1999;
const LAST_YEAR = 2100;

const HOLIDAY_NAMES_BY_DAY = buildHolidayTable();

/** Lists the holidays on which Australian banks do not settle payments. */
export function listBankHolidays(range: DateRange): BankHoliday[] {
  return listDates(range).flatMap((date) => {
    const name = HOLIDAY_NAMES_BY_DAY.get(toDayNumber(date));
    return name ? [{ date, name }] : [];
  });
}

export function isBusinessDay(day: number): boolean {
  return !isWeekend(day) && !HOLIDAY_NAMES_BY_DAY.has(day);
}

function isWeekend(day: number): boolean {
  return getWeekdayIndex(day) >= SATURDAY_INDEX;
}

function buildHolidayTable(): Map<number, string> {
  const namesByDay = new Map<number, string>();
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
    buildHolidayNames(year).forEach((name, day) => namesByDay.set(day, name));
  }
  return namesByDay;
}

function buildHolidayNames(year: number): Map<number, string> {
  const easterSunday = toDayNumber(gregorianEaster(year).toString());
  const june14 = toDayNumber(`${year}-06-14`);
  const secondMondayOfJune = june14 - getWeekdayIndex(june14);
  const namesByDay = new Map([
    [easterSunday - 2, "Good Friday"],
    [toDayNumber(`${year}-04-25`), "Anzac Day"],
    [easterSunday + 1, "Easter Monday"],
    [secondMondayOfJune, "King's Birthday"],
  ]);

  const holidays = SUBSTITUTED_HOLIDAYS.map(({ monthAndDay, name }) => ({
    day: toDayNumber(`${year}-${monthAndDay}`),
    name,
  }));
  const weekdayHolidays = holidays.filter(({ day }) => !isWeekend(day));
  const weekendHolidays = holidays.filter(({ day }) => isWeekend(day));
  for (const { day, name } of [...weekdayHolidays, ...weekendHolidays]) {
    let observedDay = day;
    while (isWeekend(observedDay) || namesByDay.has(observedDay)) {
      observedDay++;
    }
    namesByDay.set(observedDay, name);
  }
  return namesByDay;
}
