import { z } from "zod";

import { addDays, listDates } from "../calendar";
import { computeSafeToSpend } from "../forecast";
import type { BudgetData, IsoDate, UserSettings } from "../model";
import { formatCents } from "../money";
import {
  describeLaterShortfall,
  describeSafeToSpendStatus,
  getPayCycleProgress,
} from "./safeToSpendSummary";
import { createZonedTimeConverter } from "./zonedTime";

/** After a fortnight of unrecorded spending, a figure would mislead. */
const FUTURE_DAY_COUNT = 14;

// No field is nullable: iOS stores the entries in a property list, which cannot hold null.
const widgetFiguresSchema = z.object({
  amountText: z.string(),
  statusLevel: z.enum(["green", "amber", "red"]),
  /** The later shortfall if there is one, otherwise the status in words. */
  noteText: z.string(),
  hasLaterShortfall: z.boolean(),
  cycleText: z.string(),
  elapsedFraction: z.number(),
});
export type WidgetFigures = z.infer<typeof widgetFiguresSchema>;

export const widgetEntrySchema = z.object({
  /** Epoch milliseconds. The entry shows until the next one starts. */
  startTime: z.number(),
  content: z.union([widgetFiguresSchema, z.object({ message: z.string() })]),
});
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;
export type WidgetContent = WidgetEntry["content"];

export const OPEN_APP_WIDGET_CONTENT = { message: "Open Paytide to see today's amount" };
export const SIGNED_OUT_WIDGET_CONTENT = { message: "Sign in to Paytide to see your amount" };

export function listWidgetDates(today: IsoDate): IsoDate[] {
  return listDates({ startDate: today, endDate: addDays(today, FUTURE_DAY_COUNT) });
}

/** Returns what Home will show on `date` if nothing is edited before then. */
export function computeWidgetFigures(
  budgetData: BudgetData,
  date: IsoDate,
  { bufferAmount, currencySymbol }: Pick<UserSettings, "bufferAmount" | "currencySymbol">,
): WidgetFigures {
  const safeToSpend = computeSafeToSpend(budgetData, { today: date, bufferAmount });
  const progress = getPayCycleProgress(budgetData, { safeToSpend, today: date });
  const hasLaterShortfall = safeToSpend.laterShortfallAmount > 0;
  const formatAmount: typeof formatCents = (amount, options) =>
    formatCents(amount, { ...options, currencySymbol });
  return {
    amountText: formatAmount(safeToSpend.amount),
    statusLevel: safeToSpend.statusLevel,
    noteText: hasLaterShortfall
      ? describeLaterShortfall(safeToSpend, date, formatAmount)
      : describeSafeToSpendStatus(safeToSpend),
    hasLaterShortfall,
    cycleText: progress.title,
    elapsedFraction: progress.todayPosition,
  };
}

/** Starts each of `dailyFigures` at a midnight from `today` on, then asks to open the app. */
export function buildWidgetEntries(
  dailyFigures: readonly WidgetFigures[],
  { today, timeZone }: { today: IsoDate; timeZone: string },
): WidgetEntry[] {
  const getZonedTime = createZonedTimeConverter(timeZone);
  return [...dailyFigures, OPEN_APP_WIDGET_CONTENT].map((content, index) => ({
    startTime: getZonedTime(addDays(today, index), 0),
    content,
  }));
}

export function selectWidgetContent(entries: readonly WidgetEntry[], now: Date): WidgetContent {
  const startedEntries = entries.filter(({ startTime }) => startTime <= now.getTime());
  return startedEntries.at(-1)?.content ?? OPEN_APP_WIDGET_CONTENT;
}
