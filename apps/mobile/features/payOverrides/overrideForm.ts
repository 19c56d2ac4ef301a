import {
  applyRatio,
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

interface ToggleContext {
  pay: IncomeEvent;
  today: IsoDate;
  /** The amount came from `adjustAmountText`, so it is converted to or from its value after leave. */
  isAmountAdjusted?: boolean;
}

/** Returns `input` with `isReceived` inverted. A typed amount or a chosen date is kept. */
export function toggleReceived(
  input: OverrideFormInput,
  { pay, today, isAmountAdjusted = false }: ToggleContext,
): OverrideFormInput {
  const isReceived = !input.isReceived;
  const hasDefaultAmount =
    input.amount === formatCentsForInput(getDefaultAmount(pay, input.isReceived));
  const hasDefaultDate = input.date === getDefaultDate(pay, input.isReceived, today);
  const date = hasDefaultDate ? getDefaultDate(pay, isReceived, today) : input.date;
  const chosenAmount = isAmountAdjusted ? convertAdjustedAmount(input, pay) : input.amount;
  return {
    ...input,
    isReceived,
    amount: hasDefaultAmount
      ? formatCentsForInput(getDefaultAmount(pay, isReceived))
      : chosenAmount,
    date: isReceived && date > today ? today : date,
  };
}

/**
 * Returns the amount text that changes the pay after leave by `difference`, down to $0. Text that
 * is not an amount is left as typed.
 */
export function adjustAmountText(
  input: Pick<OverrideFormInput, "amount" | "isReceived">,
  { pay, difference }: { pay: IncomeEvent; difference: Cents },
): string {
  const { data: amount } = optionalAmountTextSchema.safeParse(input.amount);
  if (amount === undefined) {
    return input.amount;
  }
  if (input.isReceived) {
    return formatCentsForInput(Math.max(0, amount + difference));
  }
  const amountAfterLeave = Math.max(0, applyLeaveRatio(amount, pay) + difference);
  return formatCentsForInput(invertLeaveRatio(amountAfterLeave, pay));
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

function convertAdjustedAmount(input: OverrideFormInput, pay: IncomeEvent): string {
  const convertAmount = input.isReceived ? invertLeaveRatio : applyLeaveRatio;
  const { data: amount } = optionalAmountTextSchema.safeParse(input.amount);
  return amount === undefined ? input.amount : formatCentsForInput(convertAmount(amount, pay));
}

// A ratio of zero has no inverse, so both conversions return `amount` when `expectedAmount` is 0.
function applyLeaveRatio(amount: Cents, { baseAmount, expectedAmount }: IncomeEvent): Cents {
  return expectedAmount === 0 ? amount : applyRatio(amount, expectedAmount, baseAmount);
}

function invertLeaveRatio(amount: Cents, { baseAmount, expectedAmount }: IncomeEvent): Cents {
  return expectedAmount === 0 ? amount : applyRatio(amount, baseAmount, expectedAmount);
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
