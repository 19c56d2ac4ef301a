import { formatDate, formatDateRange, listDates } from "../calendar";
import {
  html,
  renderCallout,
  renderColumns,
  renderDetailList,
  renderDocument,
  renderKeyFigures,
  renderSection,
  renderTable,
  type SafeHtml,
} from "../documents";
import type { IsoDate } from "../model";
import { formatCents, formatInteger } from "../money";
import {
  assertExportable,
  buildCostSection,
  buildPeriodSection,
  buildVehicleSection,
  buildYearSection,
  INCOMPLETE_NOTICE,
  listExportNotes,
  STATUS_LABELS,
  type FactSection,
} from "./exportContent";
import { formatBusinessPercent, formatKm } from "./formatMeasures";
import { formatIncomeYear } from "./incomeYears";
import type { LogbookReport } from "./logbookReport";
import { getTripEndDate, getTripKm } from "./logbooks";

function formatDay(date: IsoDate): string {
  return formatDate(date, "dayMonthYear");
}

const VALUE_FORMATTERS = { formatNumber: formatInteger, formatAmount: formatCents, formatDay };

/** Returns the document that is printed as the PDF. Throws while a trip is flagged. */
export function renderLogbookHtml(report: LogbookReport): string {
  assertExportable(report);
  const { vehicle, logbook, summary } = report;
  const notes = listExportNotes(report).map((note) => html`<p class="legend">${note}</p>`);
  return renderDocument({
    documentType: "Vehicle logbook",
    title: vehicle.name,
    subtitle: `12 weeks, ${formatDateRange(logbook)}`,
    details: [
      { label: "Income year", value: formatIncomeYear(report.incomeYear) },
      { label: "Status", value: STATUS_LABELS[logbook.status] },
      { label: "Prepared", value: formatDay(report.today) },
    ],
    body: [
      logbook.status !== "complete" && renderCallout(INCOMPLETE_NOTICE),
      renderKeyFigures([
        { label: "Business use", value: formatBusinessPercent(summary.businessPercent) },
        { label: "Business travel", value: formatKm(summary.businessKm) },
        { label: "All travel", value: formatKm(summary.totalKm) },
        { label: "Journeys recorded", value: formatInteger(report.trips.length) },
      ]),
      renderColumns([
        renderFacts(buildPeriodSection(report, VALUE_FORMATTERS)),
        [
          buildVehicleSection(report, VALUE_FORMATTERS),
          buildYearSection(report, VALUE_FORMATTERS),
        ].map(renderFacts),
      ]),
      renderColumns([
        renderFacts(buildCostSection(report, VALUE_FORMATTERS)),
        renderSection({ title: "Notes" }, notes),
      ]),
      renderSection({ title: "Journeys" }, renderJourneys(report)),
      renderDeclaration(),
    ],
    footnote: "Set out to follow sections 28-125 and 28-140 of the Income Tax Assessment Act 1997.",
  });
}

function renderFacts({ title, facts }: FactSection): SafeHtml {
  return renderSection(
    { title },
    renderDetailList(facts.map(([label, value]) => ({ label, value }))),
  );
}

function renderJourneys({ logbook, trips, summary }: LogbookReport): SafeHtml {
  // Formatting each of the 84 dates once is several times as fast as formatting two per row.
  const dateTexts = new Map(listDates(logbook).map((date) => [date, formatDay(date)]));
  const getDateText = (date: IsoDate): string => dateTexts.get(date) ?? date;
  const numeric = { widthPercent: 11.5, isNumeric: true };
  return renderTable(trips, [
    {
      heading: "Began",
      widthPercent: 12,
      renderCell: (trip) => getDateText(trip.date),
      total: "Total",
    },
    { heading: "Ended", widthPercent: 12, renderCell: (trip) => getDateText(getTripEndDate(trip)) },
    { heading: "Reason for the journey", renderCell: (trip) => trip.purpose || "Private" },
    {
      ...numeric,
      heading: "Start odometer",
      renderCell: (trip) => formatInteger(trip.startOdo),
    },
    { ...numeric, heading: "End odometer", renderCell: (trip) => formatInteger(trip.endOdo) },
    {
      ...numeric,
      heading: "Business km",
      renderCell: (trip) => trip.business && formatInteger(getTripKm(trip)),
      total: formatInteger(summary.businessKm),
    },
    {
      ...numeric,
      heading: "Private km",
      renderCell: (trip) => !trip.business && formatInteger(getTripKm(trip)),
      total: formatInteger(summary.privateKm),
    },
  ]);
}

function renderDeclaration(): SafeHtml {
  const lines = ["Name", "Signature", "Date"].map((label) =>
    renderDetailList([{ label, value: "" }]),
  );
  return renderSection(
    {
      title: "Declaration",
      description: "This logbook is a true record of the car's use in the period.",
    },
    html`<br />${renderColumns(lines)}`,
  );
}
