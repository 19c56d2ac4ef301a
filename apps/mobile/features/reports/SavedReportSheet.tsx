import { buildDeleteChange, formatDateRange, type SavedReport } from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow, RowGroup, Sheet } from "@/components/ui";
import { useBudgetData, useSaveChanges } from "@/store";

import { ExportButtons } from "./ExportButtons";
import { ExportProgressBar } from "./ExportProgressBar";
import { formatSavedCaption, getSavedRange } from "./savedReports";
import { useSavedReportExport } from "./useSavedReportExport";

interface SavedReportSheetProps {
  report: SavedReport;
  onClose: () => void;
}

export function SavedReportSheet({ report, onClose }: SavedReportSheetProps): ReactElement {
  const { timezone } = useBudgetData().budget;
  const saveChanges = useSaveChanges();
  const { exportPdf, progress } = useSavedReportExport(report);

  async function deleteReport(): Promise<void> {
    const changes = [buildDeleteChange("report", report.id)];
    if (await saveChanges(changes, { successMessage: "Report deleted", canUndo: true })) {
      onClose();
    }
  }

  return (
    <Sheet
      title={formatDateRange(getSavedRange(report))}
      subtitle={formatSavedCaption(report, timezone)}
      onClose={onClose}
      footer={<ExportButtons isPrimary format="pdf" progress={progress} onExport={exportPdf} />}
    >
      <RowGroup>
        <ItemRow
          icon="eye"
          title="Open"
          caption="Read or print the pages"
          hasChevron
          onPress={() => exportPdf("preview")}
        />
        <ItemRow
          icon="trash"
          iconColor="red"
          title="Delete report"
          titleColor="red"
          onPress={deleteReport}
        />
      </RowGroup>
      <ExportProgressBar progress={progress} />
    </Sheet>
  );
}
