import {
  buildReport,
  getReportBaseName,
  renderReportCsv,
  type DateRange,
  type ReportSection,
} from "@paytide/shared";
import { useRef } from "react";

import { buildMediaPath } from "@/services/media/mediaPaths";
import { useServices } from "@/services/ServicesProvider";
import { createRecordId, useBudgetAccess, useBudgetData, useSaveChanges } from "@/store";

import { renderPrintableReport } from "./renderPrintableReport";
import {
  useDocumentExport,
  type ExportDestination,
  type ExportProgress,
} from "./useDocumentExport";
import { useReportOptions } from "./useReportOptions";

interface ReportExport {
  /** Also adds the PDF to the past reports, unless it equals the one exported just before. */
  exportPdf: (destination: ExportDestination) => Promise<void>;
  exportCsv: (destination: ExportDestination) => Promise<void>;
  progress: ExportProgress | null;
}

export function useReportExport(range: DateRange, sections: ReportSection[]): ReportExport {
  const { mediaStore } = useServices();
  const budgetData = useBudgetData();
  const { budgetId, isReadOnly } = useBudgetAccess();
  const saveChanges = useSaveChanges();
  const { exportDocument, progress } = useDocumentExport();
  const lastStoredRef = useRef({ html: "", recordId: "" });
  const options = useReportOptions(range, sections);
  const baseName = getReportBaseName(range);

  function isAlreadyStored(html: string): boolean {
    const { html: storedHtml, recordId } = lastStoredRef.current;
    return html === storedHtml && budgetData.reports.some(({ id }) => id === recordId);
  }

  async function storeReport(html: string, bytes: Uint8Array): Promise<void> {
    const recordId = createRecordId();
    lastStoredRef.current = { html, recordId };
    const pdfPath = buildMediaPath(budgetId, recordId, "pdf");
    // A record without its file is still useful: opening it rebuilds the PDF.
    await mediaStore.put(pdfPath, bytes).catch((error: unknown) => {
      console.warn(`MediaStore.put failed for path ${pdfPath}`, error);
    });
    const createdAt = new Date().toISOString();
    const fields = {
      fromCycle: range.startDate,
      toCycle: range.endDate,
      pdfPath,
      sections,
      createdAt,
    };
    await saveChanges([{ recordType: "report", recordId, fields }]);
  }

  async function exportPdf(destination: ExportDestination): Promise<void> {
    let html = "";
    const file = await exportDocument({
      destination,
      baseName,
      format: "pdf",
      buildContent() {
        html = renderPrintableReport(budgetData, options);
        return html;
      },
    });
    if (file && typeof file.content !== "string" && !isReadOnly && !isAlreadyStored(html)) {
      await storeReport(html, file.content);
    }
  }

  async function exportCsv(destination: ExportDestination): Promise<void> {
    await exportDocument({
      destination,
      baseName,
      format: "csv",
      buildContent: () => renderReportCsv(buildReport(budgetData, options)),
    });
  }

  return { exportPdf, exportCsv, progress };
}
