import { getMonthRange, type BudgetData, type IsoDate } from "@paytide/shared";
import { useMemo } from "react";

import { useToday } from "@/store";

import { listMonthDays, type MonthDay } from "./monthDays";

/** Another `date` in the same month recomputes nothing. */
export function useMonthDays(budgetData: BudgetData, date: IsoDate): MonthDay[] {
  const today = useToday();
  const monthDate = getMonthRange(date).startDate;
  return useMemo(
    () => listMonthDays(budgetData, { today, monthDate }),
    [budgetData, today, monthDate],
  );
}
