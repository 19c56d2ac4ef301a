import {
  countRangeDays,
  formatCount,
  getLeavePaidPercent,
  joinCaptionParts,
  listShifts,
  type BudgetData,
  type DateRange,
  type IncomeSource,
} from "@paytide/shared";

import { listLeaveIncomes, type LeaveFields } from "./leaveForm";

export function getLeaveRange({ start, end }: LeaveFields): DateRange {
  return { startDate: start, endDate: end };
}

/** Returns "5 days · 5 shifts of Mine site pay", or "5 days · Wages" for a regular pay. */
export function describeLeaveExtent(budgetData: BudgetData, leave: LeaveFields): string {
  const range = getLeaveRange(leave);
  const shifts = listShifts(budgetData, range);
  const incomeTexts = listChosenIncomes(budgetData, leave).map(({ id, name, frequency }) => {
    const shiftCount = shifts.filter(({ sourceId }) => sourceId === id).length;
    return frequency === "roster" ? `${formatCount(shiftCount, "shift")} of ${name}` : name;
  });
  return joinCaptionParts([formatCount(countRangeDays(range), "day"), ...incomeTexts]);
}

/** Explains why `leave` changes no pay. */
export function explainUnchangedPays(budgetData: BudgetData, leave: LeaveFields): string {
  const incomes = listChosenIncomes(budgetData, leave);
  if (listLeaveIncomes(budgetData).length === 0) {
    return "Add your pay under Income to see what this leave will cost.";
  }
  if (incomes.length === 0) {
    return "Choose an income to see what this leave will cost.";
  }
  if (getLeavePaidPercent(leave) === 100) {
    return "On full pay, this leave costs you nothing.";
  }
  return incomes.every(({ frequency }) => frequency === "roster")
    ? "You miss no paid shifts on these dates, so this leave costs you nothing."
    : "No pay changes. Leave lowers a regular pay only when it covers payday. If a pay will be a few days short, change its amount in Forecast.";
}

function listChosenIncomes(budgetData: BudgetData, leave: LeaveFields): IncomeSource[] {
  return listLeaveIncomes(budgetData).filter(
    ({ id }) => leave.incomeSourceIds?.includes(id) ?? true,
  );
}
