import { formatDateRange, sortNewestFirst } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import { EmptyState, GroupedList, ItemRow, Screen } from "@/components/ui";
import { useBudgetData } from "@/store";

import { formatSavedCaption, getSavedRange } from "./savedReports";
import { SavedReportSheet } from "./SavedReportSheet";

export function PastReportsScreen(): ReactElement {
  const { reports, budget } = useBudgetData();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedReport = reports.find((report) => report.id === selectedId);
  const groups = useMemo(() => [{ key: "reports", items: sortNewestFirst(reports) }], [reports]);

  return (
    <Screen title="Past reports" isScrollable={false}>
      <GroupedList
        groups={groups}
        getItemKey={(report) => report.id}
        renderItem={(report) => (
          <ItemRow
            icon="file-pdf-o"
            title={formatDateRange(getSavedRange(report))}
            caption={formatSavedCaption(report, budget.timezone)}
            hasChevron
            onPress={() => setSelectedId(report.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-pdf-o"
            title="No reports yet"
            message="Each PDF that you share or save is kept here, ready to send again."
            action={{ label: "Make a report", onPress: () => router.dismissTo("/reports") }}
          />
        }
      />
      {selectedReport && (
        <SavedReportSheet report={selectedReport} onClose={() => setSelectedId(null)} />
      )}
    </Screen>
  );
}
