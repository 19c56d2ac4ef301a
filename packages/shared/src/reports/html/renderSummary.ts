import {
  html,
  renderCallout,
  renderKeyFigures,
  renderSection,
  renderTable,
  type HtmlContent,
} from "../../documents";
import type { Cents } from "../../model";
import { getOutgoingAmount } from "../comparison";
import { BASIS_LABELS, FIGURE_BASES, sumByBasis, type BasisTotals } from "../figureBasis";
import { getEstimateNotice, getForecastNotice } from "../reportText";
import type { Report } from "../types";
import type { Formatters } from "./formatters";

interface SummaryLine {
  label: string;
  amount: Cents;
  /** Absent for a balance. */
  basisTotals?: BasisTotals;
}

const LEGEND = html`<p class="legend">
  <b>Recorded</b> figures were entered or confirmed by the account holder. <b>Scheduled</b> ones
  fell due and are assumed to have happened. <b>Forecast</b> ones are still to come. A
  <b>balance update</b> is an entered bank balance less the balance expected that day.
</p>`;

export function renderSummary(report: Report, formatters: Formatters): HtmlContent {
  const { formatAmount, formatChange } = formatters;
  const closingLabel = report.isClosingForecast ? "Closing balance (forecast)" : "Closing balance";
  const updatesFigure = { label: "Balance updates", value: formatChange(report.balanceUpdates) };
  const notices = [getEstimateNotice(report), getForecastNotice(report)];
  const description = "These figures come from the account holder's own entries, not from a bank.";
  return [
    renderKeyFigures([
      { label: "Opening balance", value: formatAmount(report.openingBalance) },
      { label: "Money in", value: formatAmount(report.income) },
      { label: "Money out", value: formatAmount(getOutgoingAmount(report)) },
      ...(report.balanceUpdates === 0 ? [] : [updatesFigure]),
      { label: closingLabel, value: formatAmount(report.closingBalance) },
    ]),
    notices.map((notice) => notice !== null && renderCallout(notice)),
    renderSection({ title: "Summary", description }, [
      renderReconciliation(report, closingLabel, formatters),
      LEGEND,
    ]),
  ];
}

function renderReconciliation(
  report: Report,
  closingLabel: string,
  { formatAmount, formatChange }: Formatters,
): HtmlContent {
  const totals = sumByBasis(report);
  const lines: SummaryLine[] = [
    { label: "Opening balance", amount: report.openingBalance },
    { label: "Income", amount: report.income, basisTotals: totals.income },
    { label: "Bills", amount: -report.bills, basisTotals: totals.bill },
    { label: "Spending", amount: -report.spending, basisTotals: totals.transaction },
    { label: "Balance updates", amount: report.balanceUpdates, basisTotals: totals.balanceUpdate },
  ];
  return renderTable(lines, [
    { heading: "", widthPercent: 28, renderCell: (line) => line.label, total: closingLabel },
    ...FIGURE_BASES.map((basis) => ({
      heading: BASIS_LABELS[basis],
      isNumeric: true,
      renderCell: ({ basisTotals }: SummaryLine) =>
        basisTotals ? formatChange(basisTotals[basis]) : null,
    })),
    {
      heading: "Total",
      isNumeric: true,
      renderCell: ({ amount, basisTotals }) =>
        basisTotals ? formatChange(amount) : formatAmount(amount),
      total: formatAmount(report.closingBalance),
    },
  ]);
}
