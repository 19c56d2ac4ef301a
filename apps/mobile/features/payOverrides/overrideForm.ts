import {
  formatCentsForInput,
  isoDateSchema,
  listRosterBlocks,
  noteSchema,
  planPayOverride,
  type BudgetData,
  type Cents,
  type IncomeEvent,
  type IsoDate,
  type RecordChange,
} from "@paytide/shared";
import { z } from "zod";

import { amountTextSchema, optionalAmountTextSchema } from "@/components/forms/formSchemas";

export const overrideFormSchema = z.object({
  /** Before leave, unless `isReceived`. */
  amount: amountTextSchema,
  date: isoDateSchema,
  isReceived: z.boolean(),
  note: noteSchema,
});
export type OverrideFormInput = z.input<typeof overrideFormSchema>;
export type OverrideFormValues = z.output<typeof overrideFormSchema>;

export function buildOverrideFormInput(pay: IncomeEvent): OverrideFormInput {
  const isReceived = pay.status === "received";
  return {
    amount: formatCentsForInput(getDefaultAmount(pay, isReceived)),
    date: pay.date,
    isReceived,
    note: pay.note ?? "",
  };
}

/** Returns `input` with `isReceived` inverted. An amount or date that the user chose is kept. */
export function toggleReceived(
  input: OverrideFormInput,
  { pay, today }: { pay: IncomeEvent; today: IsoDate },
): OverrideFormInput {
  const isReceived = !input.isReceived;
  const hasDefaultAmount =
    input.amount === formatCentsForInput(getDefaultAmount(pay, input.isReceived));
  const hasDefaultDate = input.date === getDefaultDate(pay, input.isReceived, today);
  const date = hasDefaultDate ? getDefaultDate(pay, isReceived, today) : input.date;
  return {
    ...input,
    isReceived,
    amount: hasDefaultAmount
      ? formatCentsForInput(getDefaultAmount(pay, isReceived))
      : input.amount,
    date: isReceived && date > today ? today : date,
  };
}

/** Adds `difference` to a typed amount, down to $0. Text that is not an amount is left as typed. */
export function adjustAmountText(text: string, difference: Cents): string {
  const result = optionalAmountTextSchema.safeParse(text);
  return result.success ? formatCentsForInput(Math.max(0, result.data + difference)) : text;
}

/** Lists the rates of the shifts in `pay` or, for a pay without shifts, those of its roster. */
export function listShiftRates(budgetData: BudgetData, pay: IncomeEvent): Cents[] {
  if (!pay.roster) {
    return [];
  }
  const source = budgetData.incomeSources.find(({ id }) => id === pay.sourceId);
  const ratedItems =
    pay.roster.shiftCount === 0 && source ? listRosterBlocks(source) : pay.roster.shiftsByRate;
  return [...new Set(ratedItems.map((item) => item.ratePerShift))];
}

export function planOverrideFromForm(
  budgetData: BudgetData,
  { pay, today, values }: { pay: IncomeEvent; today: IsoDate; values: OverrideFormValues },
): RecordChange[] {
  // Storing the scheduled amount would stop this pay from following a later pay rise.
  const followsSchedule = !values.isReceived && values.amount === pay.baseAmount;
  const amount = followsSchedule ? null : values.amount;
  return planPayOverride(budgetData, { ...values, amount, pay, today });
}

function getDefaultAmount(pay: IncomeEvent, isReceived: boolean): Cents {
  const amount = pay.overrideAmount ?? pay.baseAmount;
  if (isReceived) {
    return amount - pay.leaveReduction;
  }
  // A received amount is already net of leave, which must not be deducted again.
  return pay.status === "received" && amount === pay.expectedAmount ? pay.baseAmount : amount;
}

function getDefaultDate(pay: IncomeEvent, isReceived: boolean, today: IsoDate): IsoDate {
  if (isReceived) {
    return pay.status === "expected" || pay.status === "late" ? today : pay.date;
  }
  return pay.status === "received" ? pay.scheduledDate : pay.date;
}
