import { useRef, useState } from "react";

import type {
  DocumentExporter,
  ExportFile,
  FileFormat,
} from "@/services/documents/DocumentExporter";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";

import { ExportLimitError } from "./ExportLimitError";

export type ExportDestination = "share" | "save" | "preview";

interface ExportRequest {
  destination: ExportDestination;
  baseName: string;
  format: FileFormat;
  /** For a PDF, returns the HTML to print, or the bytes of a PDF that was printed earlier. */
  buildContent: () => ExportFile["content"] | Promise<ExportFile["content"]>;
}

export interface ExportProgress extends Pick<ExportRequest, "destination" | "format"> {
  step: "building" | "printing" | "delivering";
}

interface DocumentExport {
  /** Resolves to the file, or to null after a cancelled save or a failure, which it shows itself. */
  exportDocument: (request: ExportRequest) => Promise<ExportFile | null>;
  /** Null while idle. A request during an export is ignored. */
  progress: ExportProgress | null;
}

export function useDocumentExport(): DocumentExport {
  const { documentExporter } = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const isExportingRef = useRef(false);

  async function runSteps(request: ExportRequest): Promise<ExportFile | null> {
    const { destination, baseName, format } = request;
    setProgress({ destination, format, step: "building" });
    await waitForPaint();
    let content = await request.buildContent();
    if (format === "pdf" && typeof content === "string") {
      setProgress({ destination, format, step: "printing" });
      content = await documentExporter.printPdf(content);
    }
    setProgress({ destination, format, step: "delivering" });
    return deliverFile(documentExporter, destination, { baseName, format, content });
  }

  async function exportDocument(request: ExportRequest): Promise<ExportFile | null> {
    if (isExportingRef.current) {
      return null;
    }
    isExportingRef.current = true;
    try {
      return await runSteps(request);
    } catch (error) {
      console.warn(`Export of format ${request.format} to ${request.destination} failed`, error);
      const message =
        error instanceof ExportLimitError ? error.message : getFailureMessage(request);
      showToast({ type: "error", message });
      return null;
    } finally {
      isExportingRef.current = false;
      setProgress(null);
    }
  }

  return { exportDocument, progress };
}

/** Lets the progress reach the screen before synchronous work blocks the JavaScript thread. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

async function deliverFile(
  exporter: DocumentExporter,
  destination: ExportDestination,
  file: ExportFile,
): Promise<ExportFile | null> {
  switch (destination) {
    case "share":
      await exporter.shareFile(file);
      return file;
    case "preview":
      await exporter.previewPdf(file);
      return file;
    case "save":
      if ((await exporter.saveFile(file)) === "cancelled") {
        return null;
      }
      showToast({ type: "success", message: `${file.format.toUpperCase()} saved` });
      return file;
  }
}

function getFailureMessage({ destination, format }: ExportRequest): string {
  const advice = destination === "save" ? "try another folder" : "try again";
  return `Couldn't ${destination} the ${format.toUpperCase()}. Check that your phone has free space, or ${advice}.`;
}
