import { addDays, countDaysBetween, isDateInRange } from "../../calendar";
import { buildBalanceChartGeometry, type BalanceChartGeometry } from "../../charts";
import { html, PRINT_COLORS, renderSection, type HtmlContent } from "../../documents";
import { formatCompactCents } from "../../money";
import type { Report } from "../types";
import type { Formatters } from "./formatters";

const PLOT_SIZE = { width: 622, height: 130 };
/** The plot plus room for the labels around it. */
const VIEW_BOX = `-56 -26 ${PLOT_SIZE.width + 64} ${PLOT_SIZE.height + 48}`;
const DATE_LABEL_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const MAX_THICK_LINE_DAY_COUNT = 400;
const LOWEST_LABEL_WIDTH = 52;

const { text, muted, accent, border, fill } = PRINT_COLORS;

export function renderChart(report: Report, formatters: Formatters): HtmlContent {
  const geometry = buildBalanceChartGeometry({
    balances: report.days.map((day) => day.balance),
    ...PLOT_SIZE,
  });
  const { date, balance } = report.minBalancePoint;
  const lowestText = `Lowest end-of-day balance: ${formatters.formatAmount(balance)} on ${formatters.formatDay(date)}.`;
  const forecastText = report.isClosingForecast ? " The dashed line is forecast." : "";
  return renderSection(
    { title: "Daily balance", description: lowestText + forecastText },
    html`<svg
      viewBox="${VIEW_BOX}"
      width="100%"
      font-size="10"
      role="img"
      aria-label="${lowestText}"
    >
      <path d="${geometry.areaPath}" fill="${fill}" />
      ${[
        renderAmountAxis(geometry),
        renderDateAxis(report, geometry, formatters),
        renderBalanceLine(report, geometry),
        renderTodayMarker(report, geometry),
        renderLowestMarker(report, geometry),
      ]}
    </svg>`,
  );
}

function renderAmountAxis({ ticks, getY }: BalanceChartGeometry): HtmlContent {
  return ticks.map((amount) => {
    const y = getY(amount);
    const label = formatCompactCents(amount);
    return [
      html`<path d="M0 ${y}H${PLOT_SIZE.width}" stroke="${amount === 0 ? muted : border}" />`,
      html`<text x="-8" y="${y + 3}" text-anchor="end" fill="${muted}">${label}</text>`,
    ];
  });
}

function renderDateAxis(
  { days, startDate }: Report,
  { getX }: BalanceChartGeometry,
  { formatDay }: Formatters,
): HtmlContent {
  const dayIndexes = DATE_LABEL_FRACTIONS.map((fraction) =>
    Math.round(fraction * (days.length - 1)),
  );
  return [...new Set(dayIndexes)].map((dayIndex) =>
    renderDateLabel(formatDay(addDays(startDate, dayIndex)), getX(dayIndex), PLOT_SIZE.height + 18),
  );
}

function renderBalanceLine(
  { startDate, today, days }: Report,
  { linePath, getX }: BalanceChartGeometry,
): HtmlContent {
  const todayX = clampToPlot(getX(countDaysBetween(startDate, today)), 0);
  const strokeWidth = days.length > MAX_THICK_LINE_DAY_COUNT ? 0.8 : 1.75;
  return html`<clipPath id="past"><rect y="-4" width="${todayX}" height="100%" /></clipPath>
    <clipPath id="future"><rect x="${todayX}" y="-4" width="100%" height="100%" /></clipPath>
    <g fill="none" stroke="${accent}" stroke-width="${strokeWidth}" stroke-linejoin="round">
      <path d="${linePath}" clip-path="url(#past)" />
      <path d="${linePath}" clip-path="url(#future)" stroke-dasharray="4 ${strokeWidth * 1.5}" />
    </g>`;
}

function renderTodayMarker(report: Report, { getX }: BalanceChartGeometry): HtmlContent {
  const x = getX(countDaysBetween(report.startDate, report.today));
  return (
    isDateInRange(report.today, report) && [
      html`<path d="M${x} -10V${PLOT_SIZE.height}" stroke="${muted}" stroke-dasharray="1 2" />`,
      renderDateLabel("Date made", x, -14),
    ]
  );
}

function renderLowestMarker(
  { startDate, minBalancePoint }: Report,
  { getX, getY }: BalanceChartGeometry,
): HtmlContent {
  const x = getX(countDaysBetween(startDate, minBalancePoint.date));
  const y = getY(minBalancePoint.balance);
  const halfWidth = LOWEST_LABEL_WIDTH / 2;
  // The line never passes below its lowest point, so the label goes there when it fits.
  const labelY = y + 18 < PLOT_SIZE.height ? y + 17 : y - 17;
  return html`<circle cx="${x}" cy="${y}" r="4" fill="white" stroke="${text}" stroke-width="2" />
    <g transform="translate(${clampToPlot(x, halfWidth)} ${labelY})">
      <rect
        x="${-halfWidth}"
        y="-8"
        width="${LOWEST_LABEL_WIDTH}"
        height="16"
        rx="4"
        fill="${text}"
      />
      <text y="3.5" text-anchor="middle" font-weight="600" fill="white">Lowest</text>
    </g>`;
}

function renderDateLabel(label: string, x: number, y: number): HtmlContent {
  return html`<text x="${clampToPlot(x, 28)}" y="${y}" text-anchor="middle" fill="${muted}"
    >${label}</text
  >`;
}

function clampToPlot(x: number, inset: number): number {
  return Math.min(Math.max(x, inset), PLOT_SIZE.width - inset);
}
