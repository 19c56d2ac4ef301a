export const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
} as const;

export type FileFormat = keyof typeof FILE_TYPES;

export interface ExportFile {
  /** The file name without its extension. It may contain a user's text. */
  baseName: string;
  format: FileFormat;
  content: string | Uint8Array;
}

/** Each method works offline and rejects only on a failure, never on a cancellation. */
export interface DocumentExporter {
  /** Prints the result of `renderDocument` to an A4 PDF. */
  printPdf(html: string): Promise<Uint8Array>;
  /** Resolves when the share sheet closes. Neither platform reports whether anything was sent. */
  shareFile(file: ExportFile): Promise<void>;
  /** Writes to a directory that the user picks, and never replaces a file there. */
  saveFile(file: ExportFile): Promise<"saved" | "cancelled">;
  /** Shows the pages of a PDF in the system's print preview. */
  previewPdf(file: ExportFile): Promise<void>;
  /** Reads a file on this device, such as one whose URL came from `MediaStore`. */
  readFile(url: string): Promise<Uint8Array>;
}

const RESERVED_CHARACTERS = /[\s\\/:*?"<>|%#]+/g;

/** Returns a name that every file system accepts: "Report.pdf", or "Report (2).pdf" for a copy. */
export function getFileName({ baseName, format }: ExportFile, copyNumber = 1): string {
  const suffix = copyNumber > 1 ? ` (${copyNumber})` : "";
  return `${baseName.replace(RESERVED_CHARACTERS, " ").trim()}${suffix}.${format}`;
}
