import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createDocumentExporter } from "./createDocumentExporter";
import type { ExportFile } from "./DocumentExporter";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);
const PDF_FILE: ExportFile = {
  baseName: "Paytide 2026-07-01 to 2027-06-30",
  format: "pdf",
  content: PDF_BYTES,
};

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe("printPdf", () => {
  const printedFile = new File(Paths.cache, "printed.pdf");

  beforeEach(() => {
    printedFile.write(PDF_BYTES);
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
  });

  it("asks for A4 with margins, at a fixed text size", async () => {
    await createDocumentExporter().printPdf("<p>Report</p>");

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: "<p>Report</p>",
      width: 595,
      height: 842,
      margins: { top: 40, right: 40, bottom: 48, left: 40 },
      textZoom: 100,
    });
  });

  it("returns the bytes in place of the temporary file", async () => {
    const bytes = await createDocumentExporter().printPdf("<p>Report</p>");

    expect(bytes).toEqual(PDF_BYTES);
    expect(printedFile.exists).toBe(false);
  });

  it("rejects when printing fails", async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(createNativeError("ERR_PDF_WRITE"));

    await expect(createDocumentExporter().printPdf("")).rejects.toThrow("ERR_PDF_WRITE");
  });
});

describe("shareFile", () => {
  function getSharedFile() {
    return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
  }

  it("shares the content under its name and type", async () => {
    await createDocumentExporter().shareFile(PDF_FILE);

    expect(getSharedFile().name).toBe("Paytide 2026-07-01 to 2027-06-30.pdf");
    expect(getSharedFile().textSync()).toBe("%PDF");
    expect(jest.mocked(shareAsync).mock.lastCall?.[1]?.mimeType).toBe("application/pdf");
  });

  it("removes reserved characters from the name", async () => {
    await createDocumentExporter().shareFile({
      baseName: "Ute 4/4: #2?",
      format: "csv",
      content: "",
    });

    expect(getSharedFile().name).toBe("Ute 4 4 2.csv");
  });

  it("deletes the shared file at the next launch", async () => {
    await createDocumentExporter().shareFile(PDF_FILE);

    createDocumentExporter();

    expect(getSharedFile().exists).toBe(false);
  });

  it("rejects when the share sheet fails", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(createNativeError("ERR_SHARING_FAILED"));

    await expect(createDocumentExporter().shareFile(PDF_FILE)).rejects.toThrow(
      "ERR_SHARING_FAILED",
    );
  });
});

describe("saveFile", () => {
  const pickedDirectory = new Directory(Paths.document, "picked");

  beforeEach(() => {
    pickedDirectory.create();
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(pickedDirectory);
  });

  afterEach(() => {
    pickedDirectory.delete();
  });

  it("writes the file to the picked directory", async () => {
    const result = await createDocumentExporter().saveFile(PDF_FILE);

    expect(result).toBe("saved");
    expect(new File(pickedDirectory, "Paytide 2026-07-01 to 2027-06-30.pdf").textSync()).toBe(
      "%PDF",
    );
  });

  it("numbers a second copy instead of replacing the first", async () => {
    await createDocumentExporter().saveFile(PDF_FILE);

    await createDocumentExporter().saveFile(PDF_FILE);

    expect(pickedDirectory.list().map((file) => file.name)).toContain(
      "Paytide 2026-07-01 to 2027-06-30 (2).pdf",
    );
  });

  it("reports a closed picker as cancelled", async () => {
    const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(createNativeError(code));

    await expect(createDocumentExporter().saveFile(PDF_FILE)).resolves.toBe("cancelled");
  });

  it("rejects when the picker fails", async () => {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockRejectedValue(createNativeError("ERR_UNEXPECTED"));

    await expect(createDocumentExporter().saveFile(PDF_FILE)).rejects.toThrow("ERR_UNEXPECTED");
  });

  it("leaves no empty file after a failed write", async () => {
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("ENOSPC");
    });

    const result = createDocumentExporter().saveFile({ ...PDF_FILE, baseName: "Report" });

    await expect(result).rejects.toThrow("ENOSPC");
    expect(pickedDirectory.list()).toEqual([]);
  });
});

describe("previewPdf", () => {
  it("resolves when the preview is closed without printing", async () => {
    jest.mocked(printAsync).mockRejectedValueOnce(createNativeError("ERR_PRINT_INCOMPLETE"));

    await expect(createDocumentExporter().previewPdf(PDF_FILE)).resolves.toBeUndefined();
  });
});
