import { listDates } from "../../calendar";
import {
  html,
  renderSection,
  renderTable,
  type HtmlContent,
  type TableColumn,
} from "../../documents";
import { groupBy, type TimelineEntry } from "../../forecast";
import type { IsoDate } from "../../model";
import { getFigureBasis } from "../figureBasis";
import { EVENT_TYPE_LABELS, getEventRemark } from "../reportText";
import type { Report, ReportCycle } from "../types";
import { BASIS_MARKUP, renderWithRemark, type Formatters } from "./formatters";
import { renderCycleName } from "./renderCycles";

export function renderTimeline(
  { timeline, cycles, today, openingBalance }: Report,
  formatters: Formatters,
): HtmlContent {
  const title = "Itemised timeline";
  if (timeline.length === 0) {
    return renderSection({ title, description: "No money moves in this range." }, null);
  }
  const entriesByDate = groupBy(timeline, (entry) => entry.event.date);
  const cycleTables = cycles.map((cycle) => {
    const entries = listDates(cycle).flatMap((date) => entriesByDate.get(date) ?? []);
    return (
      entries.length > 0 && [
        html`<h3>${renderCycleName(cycle, today)}</h3>`,
        renderTable(entries, listColumns(cycle, today, formatters)),
      ]
    );
  });
  const description = `From an opening balance of ${formatters.formatAmount(openingBalance)}.`;
  return renderSection({ title, description }, cycleTables);
}

function listColumns(
  cycle: ReportCycle,
  today: IsoDate,
  { formatAmount, formatChange, formatDay }: Formatters,
): TableColumn<TimelineEntry>[] {
  return [
    {
      heading: "Date",
      widthPercent: 12,
      renderCell: ({ event }) => formatDay(event.date),
      total: formatDay(cycle.endDate),
    },
    {
      heading: "Description",
      renderCell: ({ event }) => renderWithRemark(event.name, getEventRemark(event)),
      total: "Closing balance",
    },
    {
      heading: "Type",
      widthPercent: 10,
      renderCell: ({ event }) => EVENT_TYPE_LABELS[event.eventType],
    },
    {
      heading: "Basis",
      widthPercent: 11,
      renderCell: ({ event }) => BASIS_MARKUP[getFigureBasis(event, today)],
    },
    {
      heading: "Amount",
      widthPercent: 16,
      isNumeric: true,
      renderCell: ({ event }) => formatChange(event.amount),
    },
    {
      heading: "Balance",
      widthPercent: 16,
      isNumeric: true,
      renderCell: ({ balance }) => formatAmount(balance),
      total: formatAmount(cycle.closingBalance),
    },
  ];
}
