import { z } from "zod";

import { formatDateFromToday } from "../calendar";
import { getHorizonDate, type BalancePoint } from "../forecast";
import type { BudgetData, Cents, IsoDate, UserSettings } from "../model";
import { formatCents } from "../money";
import type { ChatOffer } from "./chatMessage";

export interface ToolContext {
  budgetData: BudgetData;
  today: IsoDate;
  bufferAmount: Cents;
  formatAmount: (amount: Cents) => string;
  formatDay: (date: IsoDate) => string;
}

interface ToolOutput<Result> {
  /** Goes to the model. Amounts and dates are formatted, so that the model only quotes them. */
  result: Result;
  offer?: ChatOffer;
}

export interface AssistantTool<Result = object> {
  description: string;
  argumentsSchema: z.ZodType;
  run: (context: ToolContext, input: unknown) => ToolOutput<Result>;
}

/** The model receives the message, and can correct its call. */
export class ToolArgumentError extends Error {
  override name = "ToolArgumentError";
}

export function defineTool<Schema extends z.ZodType, Result>(
  description: string,
  argumentsSchema: Schema,
  computeOutput: (context: ToolContext, toolArguments: z.output<Schema>) => ToolOutput<Result>,
): AssistantTool<Result> {
  return {
    description,
    argumentsSchema,
    run(context, input) {
      const toolArguments = argumentsSchema.safeParse(input);
      if (!toolArguments.success) {
        throw new ToolArgumentError(z.prettifyError(toolArguments.error));
      }
      return computeOutput(context, toolArguments.data);
    },
  };
}

export function createToolContext(
  budgetData: BudgetData,
  { bufferAmount, currencySymbol }: Pick<UserSettings, "bufferAmount" | "currencySymbol">,
  today: IsoDate,
): ToolContext {
  return {
    budgetData,
    today,
    bufferAmount,
    formatAmount: (amount) => formatCents(amount, { currencySymbol, hideZeroCents: true }),
    formatDay: (date) => formatDateFromToday(date, today),
  };
}

export function requireForecastDate(date: IsoDate, today: IsoDate): void {
  const horizonDate = getHorizonDate(today);
  if (date < today || date > horizonDate) {
    throw new ToolArgumentError(`date ${date} is outside the forecast, ${today} to ${horizonDate}`);
  }
}

export function formatBalancePoint(
  { formatAmount, formatDay }: ToolContext,
  { date, balance }: BalancePoint,
): { date: string; balance: string } {
  return { date: formatDay(date), balance: formatAmount(balance) };
}

/** Returns null for 0, which tells the model that there is nothing to mention. */
export function formatNonZeroAmount({ formatAmount }: ToolContext, amount: Cents): string | null {
  return amount === 0 ? null : formatAmount(amount);
}
