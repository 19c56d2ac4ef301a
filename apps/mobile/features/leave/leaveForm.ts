import {
  leavePeriodSchema,
  percentSchema,
  type BudgetData,
  type IncomeSource,
  type IsoDate,
  type LeavePeriod,
  type RecordFields,
} from "@paytide/shared";
import { z } from "zod";

import { integerTextSchema } from "@/components/forms/formSchemas";

const DEFAULT_PERCENT_TEXT = "50";

const leaveValuesSchema = leavePeriodSchema.extend({
  paidPct: integerTextSchema.pipe(percentSchema),
  incomeSourceIds: z
    .array(z.string())
    .min(1, "Choose the income that this leave is from.")
    .nullable(),
});
export type LeaveFormValues = z.input<typeof leaveValuesSchema>;
export type LeaveFields = RecordFields<"leavePeriod">;

/** Parses the form's values into the fields of a leave period. */
export const leaveFormSchema = z
  .custom<LeaveFormValues>()
  .transform((values) => (values.kind === "partial" ? values : { ...values, paidPct: "0" }))
  .pipe(leaveValuesSchema);

/** Lists the income sources that leave can reduce. */
export function listLeaveIncomes({ incomeSources }: BudgetData): IncomeSource[] {
  return incomeSources.filter(({ frequency }) => frequency !== "once");
}

/**
 * Names the only income that pays on `date`, so that the leave cannot reduce one added later. With
 * several, none is preselected, since leave is usually from one job.
 */
export function buildNewLeave(budgetData: BudgetData, date: IsoDate): LeaveFields {
  const incomes = listLeaveIncomes(budgetData);
  const currentIds = incomes
    .filter(({ active, endDate }) => active && (endDate === null || endDate >= date))
    .map(({ id }) => id);
  const preselectedIds = currentIds.length === 1 ? currentIds : [];
  const incomeSourceIds = incomes.length === 0 ? null : preselectedIds;
  return { start: date, end: date, kind: "unpaid", paidPct: 0, incomeSourceIds };
}

export function buildLeaveFormValues(leave: LeavePeriod): LeaveFormValues {
  const { id, ...fields } = leave;
  const paidPct = fields.kind === "partial" ? String(fields.paidPct) : DEFAULT_PERCENT_TEXT;
  return { ...fields, paidPct };
}

/** Returns the leave to preview. Until its percentage is valid, part pay reduces nothing. */
export function parseLeaveDraft(values: LeaveFormValues): LeaveFields {
  const paidPct = leaveValuesSchema.shape.paidPct.safeParse(values.paidPct).data ?? 100;
  return { ...values, paidPct };
}

export function orderDates(first: IsoDate, second: IsoDate): Pick<LeaveFields, "start" | "end"> {
  return first <= second ? { start: first, end: second } : { start: second, end: first };
}
