import { formatDateRange } from "../../calendar";
import { renderDocument, type HtmlContent } from "../../documents";
import { REPORT_SECTIONS, type ReportSection } from "../../model";
import { formatCycleCount } from "../reportText";
import type { Report } from "../types";
import { createFormatters, type Formatters } from "./formatters";
import { renderBills } from "./renderBills";
import { renderCategories } from "./renderCategories";
import { renderChart } from "./renderChart";
import { renderCycles } from "./renderCycles";
import { renderPays } from "./renderPays";
import { renderSetAsides } from "./renderSetAsides";
import { renderSummary } from "./renderSummary";
import { renderTimeline } from "./renderTimeline";

type SectionRenderer = (report: Report, formatters: Formatters) => HtmlContent;

const SECTION_RENDERERS: Record<ReportSection, SectionRenderer> = {
  chart: renderChart,
  cycles: renderCycles,
  pays: renderPays,
  bills: renderBills,
  categories: renderCategories,
  setAsides: renderSetAsides,
  timeline: renderTimeline,
};

export function renderReportHtml(report: Report): string {
  // Only the summary has room for a currency prefix as wide as "AUD".
  const formatters = createFormatters("$");
  const sections = REPORT_SECTIONS.filter((section) => report.sections.includes(section));
  return renderDocument({
    documentType: "Cashflow report",
    title: report.budgetName,
    subtitle: formatDateRange(report),
    details: [
      ...(report.authorEmail ? [{ label: "Made by", value: report.authorEmail }] : []),
      { label: "Date made", value: formatters.formatDay(report.today) },
      { label: "Covers", value: formatCycleCount(report.cycles) },
      { label: "Currency", value: "Australian dollars" },
    ],
    body: [
      renderSummary(report, createFormatters(report.currencySymbol)),
      sections.map((section) => SECTION_RENDERERS[section](report, formatters)),
    ],
  });
}
