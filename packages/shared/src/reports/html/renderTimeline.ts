import { listDates } from "../../calendar";
import {
  html,
  renderSection,
  renderTableFromMarkup,
  toMarkup,
  type ColumnLayout,
  type HtmlContent,
} from "../../documents";
import { getSummaryType, groupBy, type TimelineEntry } from "../../forecast";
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
    const rowMarkups = entries.map((entry) => renderRowMarkup(entry, today, formatters));
    return (
      entries.length > 0 && [
        html`<h3>${renderCycleName(cycle, today)}</h3>`,
        renderTableFromMarkup(rowMarkups, listColumns(cycle, formatters)),
      ]
    );
  });
  const description = `From an opening balance of ${formatters.formatAmount(openingBalance)}. Money in is bold.`;
  return renderSection({ title, description }, html`<div class="compact">${cycleTables}</div>`);
}

function listColumns(cycle: ReportCycle, { formatAmount, formatDay }: Formatters): ColumnLayout[] {
  return [
    { heading: "Date", widthPercent: 11, total: formatDay(cycle.endDate) },
    { heading: "Description", total: "Closing balance" },
    { heading: "Category", widthPercent: 15 },
    { heading: "Type", widthPercent: 9 },
    { heading: "Basis", widthPercent: 10 },
    { heading: "Amount", widthPercent: 13, isNumeric: true },
    {
      heading: "Balance",
      widthPercent: 14,
      isNumeric: true,
      total: formatAmount(cycle.closingBalance),
    },
  ];
}

/** A timeline has thousands of rows, for which `renderTable`'s call per cell is too slow. */
function renderRowMarkup(
  { event, balance }: TimelineEntry,
  today: IsoDate,
  { formatAmount, formatChange, formatDay }: Formatters,
): string {
  const amountText = formatChange(event.amount);
  return (
    `<tr><td>${formatDay(event.date)}</td>` +
    `<td>${toMarkup(renderWithRemark(event.name, getEventRemark(event)))}</td>` +
    `<td>${"category" in event ? toMarkup(event.category) : ""}</td>` +
    `<td>${EVENT_TYPE_LABELS[getSummaryType(event)]}</td>` +
    `<td>${BASIS_MARKUP[getFigureBasis(event, today)].markup}</td>` +
    `<td class="numeric">${event.amount > 0 ? `<b>${amountText}</b>` : amountText}</td>` +
    `<td class="numeric">${formatAmount(balance)}</td></tr>`
  );
}
