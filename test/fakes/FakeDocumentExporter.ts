import {
  getFileName,
  type DocumentExporter,
  type ExportFile,
} from "@/services/documents/DocumentExporter";

interface ExportedFile {
  destination: "share" | "save" | "preview";
  fileName: string;
  /** For a PDF, the HTML that was printed. */
  text: string;
}

export class FakeDocumentExporter implements DocumentExporter {
  readonly exportedFiles: ExportedFile[] = [];

  async printPdf(html: string): Promise<Uint8Array> {
    return Buffer.from(html);
  }

  async shareFile(file: ExportFile) {
    this.recordFile("share", file);
  }

  async saveFile(file: ExportFile): Promise<"saved" | "cancelled"> {
    this.recordFile("save", file);
    return "saved";
  }

  async previewPdf(file: ExportFile) {
    this.recordFile("preview", file);
  }

  /** Reads the data URL that the in-memory media store returns. */
  async readFile(url: string): Promise<Uint8Array> {
    return Buffer.from(url.split(",")[1], "base64");
  }

  private recordFile(destination: ExportedFile["destination"], file: ExportFile) {
    const text = Buffer.from(file.content).toString();
    this.exportedFiles.push({ destination, fileName: getFileName(file), text });
  }
}
