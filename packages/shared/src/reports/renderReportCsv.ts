import { renderCsv, type CsvCell } from "../documents";
import { getSummaryType, type TimelineEntry } from "../forecast";
import type { Cents, IsoDate } from "../model";
import { formatCentsForInput } from "../money";
import { BASIS_LABELS, getFigureBasis } from "./figureBasis";
import {
  EVENT_TYPE_LABELS,
  getEstimateNotice,
  getEventRemark,
  getForecastNotice,
} from "./reportText";
import type { Report } from "./types";

const COLUMN_HEADINGS = [
  "Date",
  "Type",
  "Description",
  "Category",
  "Basis",
  "Amount",
  "Balance",
  "Note",
];

/** Returns the timeline between an opening and a closing row. Amounts are signed dollars. */
export function renderReportCsv(report: Report): string {
  return renderCsv([
    COLUMN_HEADINGS,
    buildBalanceRow(
      report.startDate,
      "Opening balance",
      report.openingBalance,
      getEstimateNotice(report),
    ),
    ...report.timeline.map((entry) => buildEntryRow(entry, report.today)),
    buildBalanceRow(
      report.endDate,
      "Closing balance",
      report.closingBalance,
      getForecastNotice(report),
    ),
  ]);
}

function buildBalanceRow(
  date: IsoDate,
  label: string,
  balance: Cents,
  note: string | null,
): CsvCell[] {
  return [date, "Balance", label, null, null, null, formatCentsForInput(balance), note];
}

function buildEntryRow({ event, balance }: TimelineEntry, today: IsoDate): CsvCell[] {
  const notes = [getEventRemark(event), event.eventType === "income" && event.note];
  return [
    event.date,
    EVENT_TYPE_LABELS[getSummaryType(event)],
    event.name,
    "category" in event ? event.category : null,
    BASIS_LABELS[getFigureBasis(event, today)],
    formatCentsForInput(event.amount),
    formatCentsForInput(balance),
    notes.filter(Boolean).join(". "),
  ];
}
