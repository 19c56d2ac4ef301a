import {
  formatIncomeYear,
  listMissingDetails,
  renderLogbookCsv,
  renderLogbookHtml,
  type LogbookReport,
} from "@paytide/shared";
import { useState, type ReactElement } from "react";

import { ChipGroup, Notice, Sheet } from "@/components/ui";
import {
  ExportButtons,
  ExportProgressBar,
  useDocumentExport,
  type ExportDestination,
} from "@/features/reports";

const RENDERERS_BY_FORMAT = { pdf: renderLogbookHtml, csv: renderLogbookCsv };
const FORMAT_OPTIONS = [
  { value: "pdf", label: "PDF", icon: "file-pdf-o" },
  { value: "csv", label: "CSV", icon: "table" },
] as const;

export function LogbookExportSheet({
  report,
  onClose,
}: {
  report: LogbookReport;
  onClose: () => void;
}): ReactElement {
  const { exportDocument, progress } = useDocumentExport();
  const [format, setFormat] = useState<keyof typeof RENDERERS_BY_FORMAT>("pdf");
  const yearLabel = formatIncomeYear(report.incomeYear);
  const missingDetails = listMissingDetails(report);

  function exportLogbook(destination: ExportDestination): void {
    const baseName = `Logbook ${yearLabel} ${report.vehicle.name}`;
    void exportDocument({
      destination,
      baseName,
      format,
      buildContent: () => RENDERERS_BY_FORMAT[format](report),
    });
  }

  return (
    <Sheet
      title={`Export for ${yearLabel}`}
      subtitle="Every trip, your business use, the car's details and the year's readings and costs, set out for an accountant."
      onClose={onClose}
      footer={
        <ExportButtons isPrimary format={format} progress={progress} onExport={exportLogbook} />
      }
    >
      <ChipGroup label="File type" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      {missingDetails.length > 0 && (
        <Notice
          tone="amber"
          icon="exclamation-triangle"
          title="Add these before you lodge"
          message={`The tax rules also ask for: ${missingDetails.join(", ")}.`}
        />
      )}
      {report.logbook.status !== "complete" && (
        <Notice icon="info-circle" message="The file will be marked as incomplete." />
      )}
      <ExportProgressBar progress={progress} />
    </Sheet>
  );
}
