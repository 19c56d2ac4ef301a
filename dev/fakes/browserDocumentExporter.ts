import {
  FILE_TYPES,
  getFileName,
  type DocumentExporter,
  type ExportFile,
} from "@/services/documents/DocumentExporter";

function createObjectUrl({ format, content }: ExportFile): string {
  const type = format === "pdf" ? "text/html" : FILE_TYPES[format].mimeType;
  const part = typeof content === "string" ? content : new Uint8Array(content);
  return URL.createObjectURL(new Blob([part], { type }));
}

function downloadFile(file: ExportFile): void {
  const link = document.createElement("a");
  link.href = createObjectUrl(file);
  link.download = getFileName(file);
  link.click();
}

function openPrintDialog(file: ExportFile): void {
  const frame = document.createElement("iframe");
  frame.title = getFileName(file);
  frame.hidden = true;
  frame.src = createObjectUrl(file);
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

async function deliverFile(file: ExportFile): Promise<void> {
  if (file.format === "pdf") {
    openPrintDialog(file);
  } else {
    downloadFile(file);
  }
}

/**
 * A page cannot print to a file, so here the bytes of a "PDF" are its HTML, which goes to the
 * browser's print dialog and its "Save as PDF". Other formats are downloaded.
 */
export const browserDocumentExporter: DocumentExporter = {
  printPdf: async (html) => new TextEncoder().encode(html),
  shareFile: deliverFile,
  previewPdf: deliverFile,
  async saveFile(file) {
    await deliverFile(file);
    return "saved";
  },
  async readFile(url) {
    const response = await fetch(url);
    return new Uint8Array(await response.arrayBuffer());
  },
};
