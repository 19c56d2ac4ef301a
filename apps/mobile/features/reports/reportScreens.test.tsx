import { createMemoryMediaStore, MemoryRemoteMedia } from "@dev/fakes/createMemoryMediaStore";
import type { SavedReport } from "@paytide/shared";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
} from "@test/builders";
import { OWNER } from "@test/fakes/createSyncServices";
import { FakeDocumentExporter } from "@test/fakes/FakeDocumentExporter";
import { advanceTime, pressButton, pressControl, renderApp } from "@test/jest/renderApp";
import { screen } from "@testing-library/react-native";

import { buildMediaPath } from "@/services/media/mediaPaths";

const SAVED_REPORT: SavedReport = {
  id: "december",
  fromCycle: "2026-12-01",
  toCycle: "2026-12-31",
  pdfPath: buildMediaPath("owner", "december", "pdf"),
  sections: ["bills"],
  createdAt: "2027-01-02T00:00:00.000Z",
};

async function renderReports(route = "/reports", reports: SavedReport[] = []) {
  const remoteMedia = new MemoryRemoteMedia();
  const services = {
    documentExporter: new FakeDocumentExporter(),
    mediaStore: createMemoryMediaStore(remoteMedia),
  };
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
    reports,
  });
  await renderApp(route, { budgetData, services });
  return { ...services, remoteMedia };
}

describe("a new report", () => {
  it("is shared under the name of its range", async () => {
    const { documentExporter } = await renderReports();

    await pressControl("radio", "FY 2026–27");
    await pressButton("Share");

    expect(documentExporter.exportedFiles).toMatchObject([
      { destination: "share", fileName: "Paytide 2026-07-01 to 2027-06-30.pdf" },
    ]);
  });

  it("names the user who made it", async () => {
    const { documentExporter } = await renderReports();

    await pressButton("Share");

    expect(documentExporter.exportedFiles[0].text).toContain(OWNER.email);
  });

  it("omits a section that is switched off", async () => {
    const { documentExporter } = await renderReports();

    await pressControl("switch", "Itemised timeline");
    await pressButton("Save PDF");

    expect(documentExporter.exportedFiles[0].text).not.toContain("Itemised timeline");
  });

  it("shows progress while it prints", async () => {
    const { documentExporter } = await renderReports();
    jest.spyOn(documentExporter, "printPdf").mockReturnValue(new Promise(() => {}));

    await pressButton("Share");

    expect(screen.getByRole("progressbar", { name: "Laying out the pages…" })).toBeOnTheScreen();
  });

  it("is listed once after it is saved and then shared", async () => {
    await renderReports();

    await pressButton("Save PDF");
    await pressButton("Share");
    await pressButton("Past reports");

    expect(await screen.findAllByText("Made 11 Jan 2027")).toHaveLength(1);
  });

  it("is listed again when it is shared after its deletion", async () => {
    await renderReports();
    await pressButton("Share");
    await pressButton("Past reports");
    await pressButton(/Made 11 Jan 2027/);
    await pressButton(/Delete report/);
    await pressButton("Make a report");

    await pressButton("Share");
    await pressButton("Past reports");

    expect(await screen.findByText("Made 11 Jan 2027")).toBeOnTheScreen();
  });

  it("stays on the phone when its upload fails", async () => {
    const { documentExporter, remoteMedia } = await renderReports();
    jest.spyOn(documentExporter, "printPdf").mockResolvedValueOnce(Buffer.from("original"));
    remoteMedia.isReachable = false;

    await pressButton("Share");
    await pressButton("Past reports");
    await pressButton(/Made 11 Jan 2027/);
    await pressButton(/Open/);

    expect(documentExporter.exportedFiles[1]).toMatchObject({
      destination: "preview",
      text: "original",
    });
  });

  it("leaves no message and no record after a cancelled save", async () => {
    const { documentExporter } = await renderReports();
    jest.spyOn(documentExporter, "saveFile").mockResolvedValue("cancelled");

    await pressButton("Save PDF");
    await pressButton("Past reports");

    expect(screen.queryByText(/PDF saved|Couldn't/)).toBeNull();
    expect(await screen.findByText("No reports yet")).toBeOnTheScreen();
  });

  it("shows a failure to print", async () => {
    const { documentExporter } = await renderReports();
    jest.spyOn(documentExporter, "printPdf").mockRejectedValue(new Error("ENOSPC"));
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    await pressButton("Share");

    expect(await screen.findByText(/Couldn't share the PDF/)).toBeOnTheScreen();
  });
});

describe("a past report", () => {
  it("opens as the original file", async () => {
    const { documentExporter, mediaStore } = await renderReports("/reports/past", [SAVED_REPORT]);
    await mediaStore.put(SAVED_REPORT.pdfPath, Buffer.from("original"));

    await pressButton(/1 – 31 Dec 2026/);
    await pressButton(/Open/);

    expect(documentExporter.exportedFiles).toMatchObject([
      { destination: "preview", text: "original" },
    ]);
  });

  it("is rebuilt with its own sections when the file is not on this phone", async () => {
    const { documentExporter } = await renderReports("/reports/past", [SAVED_REPORT]);

    await pressButton(/1 – 31 Dec 2026/);
    await pressButton("Share");

    expect(documentExporter.exportedFiles[0].text.match(/(?<=<h2>)[^<]+/g)).toEqual([
      "Summary",
      "Bills",
    ]);
  });

  it("can be deleted", async () => {
    await renderReports("/reports/past", [SAVED_REPORT]);

    await pressButton(/1 – 31 Dec 2026/);
    await pressButton(/Delete report/);
    await advanceTime();

    expect(await screen.findByText("No reports yet")).toBeOnTheScreen();
  });
});
