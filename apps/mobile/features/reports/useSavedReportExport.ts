import { getReportBaseName, type SavedReport } from "@paytide/shared";

import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";
import { useBudgetData } from "@/store";

import { renderPrintableReport } from "./renderPrintableReport";
import { getSavedRange } from "./savedReports";
import {
  useDocumentExport,
  type ExportDestination,
  type ExportProgress,
} from "./useDocumentExport";
import { useReportOptions } from "./useReportOptions";

const REBUILT_MESSAGE = "The original isn't on this phone, so this copy uses your current records.";

interface SavedReportExport {
  exportPdf: (destination: ExportDestination) => Promise<void>;
  progress: ExportProgress | null;
}

export function useSavedReportExport(report: SavedReport): SavedReportExport {
  const { mediaStore, documentExporter } = useServices();
  const budgetData = useBudgetData();
  const { exportDocument, progress } = useDocumentExport();
  const options = useReportOptions(getSavedRange(report), report.sections);

  async function loadOrRebuildPdf(): Promise<Uint8Array | string> {
    // A download fails while offline, where a report must still open.
    const url = await mediaStore.getUrl(report.pdfPath).catch(() => null);
    if (url !== null) {
      return documentExporter.readFile(url);
    }
    showToast({ type: "info", message: REBUILT_MESSAGE });
    return renderPrintableReport(budgetData, options);
  }

  async function exportPdf(destination: ExportDestination): Promise<void> {
    const baseName = getReportBaseName(options);
    await exportDocument({ destination, baseName, format: "pdf", buildContent: loadOrRebuildPdf });
  }

  return { exportPdf, progress };
}
