import {
  formatDateRange,
  getEstimateNotice,
  getForecastNotice,
  hasCashflow,
  REPORT_SECTIONS,
  summarizeReport,
  type ReportSection,
} from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import { AppText, EmptyState, IconButton, Notice, Screen, Section } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { CategorySpendingSection } from "./CategorySpendingSection";
import { CycleChartCard } from "./CycleChartCard";
import { ExportButtons } from "./ExportButtons";
import { ExportProgressBar } from "./ExportProgressBar";
import { PreviousRangeSection } from "./PreviousRangeSection";
import { RangePicker } from "./RangePicker";
import { getInitialSelection, getSelectedRange } from "./rangeSelection";
import { ReportTotals } from "./ReportTotals";
import { SectionSwitches } from "./SectionSwitches";
import { useReportExport } from "./useReportExport";

export function ReportBuilderScreen(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const [selection, setSelection] = useState(() => getInitialSelection(budgetData, today));
  const [sections, setSections] = useState<ReportSection[]>([...REPORT_SECTIONS]);
  const range = useMemo(
    () => getSelectedRange(budgetData, today, selection),
    [budgetData, today, selection],
  );
  const summary = useMemo(
    () => summarizeReport(budgetData, { today, ...range }),
    [budgetData, today, range],
  );
  const { exportPdf, exportCsv, progress } = useReportExport(range, sections);
  const estimateNotice = getEstimateNotice(summary);
  const forecastNotice = getForecastNotice(summary);

  return (
    <Screen
      title="Report"
      actions={
        <IconButton
          icon="history"
          label="Past reports"
          onPress={() => router.navigate("/reports/past")}
        />
      }
      footer={
        <>
          <ExportProgressBar progress={progress} />
          <ExportButtons isPrimary format="pdf" progress={progress} onExport={exportPdf} />
        </>
      }
    >
      <RangePicker mode={selection.mode} range={range} onChange={setSelection} />
      {estimateNotice !== null && (
        <Notice tone="amber" icon="info-circle" message={estimateNotice} />
      )}
      {hasCashflow(summary) ? (
        <CycleChartCard key={range.startDate + range.endDate} summary={summary} />
      ) : (
        <EmptyState
          icon="bar-chart"
          title={formatDateRange(summary, today)}
          message="No money comes in or goes out in this range. Choose another, or add your pay and bills."
        />
      )}
      <ReportTotals summary={summary} />
      {forecastNotice !== null && (
        <AppText variant="caption" color="muted">
          {forecastNotice}
        </AppText>
      )}
      <PreviousRangeSection summary={summary} />
      <CategorySpendingSection summary={summary} />
      <SectionSwitches sections={sections} onChange={setSections} />
      <Section title="For a spreadsheet">
        <AppText variant="caption" color="muted">
          Every pay, bill and expense in this range, with its running balance.
        </AppText>
        <ExportButtons format="csv" progress={progress} onExport={exportCsv} />
      </Section>
    </Screen>
  );
}
