import {
  getSummaryType,
  type BillStatus,
  type IncomeStatus,
  type TimelineEntry,
} from "../forecast";
import type { Cents, IsoDate } from "../model";
import type { Report } from "./types";

type TimelineEvent = TimelineEntry["event"];

/** Entered or confirmed by the user; assumed because its date has passed; or still to come. */
export const FIGURE_BASES = ["recorded", "scheduled", "forecast"] as const;
export type FigureBasis = (typeof FIGURE_BASES)[number];
export type BasisTotals = Record<FigureBasis, Cents>;

export const BASIS_LABELS: Record<FigureBasis, string> = {
  recorded: "Recorded",
  scheduled: "Scheduled",
  forecast: "Forecast",
};

const BASIS_BY_STATUS: Record<BillStatus | IncomeStatus, FigureBasis> = {
  paid: "recorded",
  received: "recorded",
  skipped: "recorded",
  replaced: "recorded",
  assumedPaid: "scheduled",
  assumedReceived: "scheduled",
  due: "forecast",
  overdue: "forecast",
  expected: "forecast",
  late: "forecast",
};

export function getFigureBasis(event: TimelineEvent, today: IsoDate): FigureBasis {
  if (event.date > today) {
    return "forecast";
  }
  return "status" in event ? BASIS_BY_STATUS[event.status] : "recorded";
}

/** Returns the signed total of each event type on each basis. */
export function sumByBasis({
  timeline,
  today,
}: Report): Record<TimelineEvent["eventType"], BasisTotals> {
  const zeroTotals = { recorded: 0, scheduled: 0, forecast: 0 };
  const totals = {
    income: { ...zeroTotals },
    bill: { ...zeroTotals },
    transaction: { ...zeroTotals },
    balanceUpdate: { ...zeroTotals },
  };
  for (const { event } of timeline) {
    totals[getSummaryType(event)][getFigureBasis(event, today)] += event.amount;
  }
  return totals;
}
