import { printPdf } from "@test/printPdf";
import { beforeAll, describe, expect, it } from "vitest";

import { renderDocument } from "./renderDocument";
import { renderTable } from "./renderTable";

const ROW_COUNT = 80;
const rows = Array.from({ length: ROW_COUNT }, () => `START ${"wrapped text ".repeat(25)} END`);
const documentHtml = renderDocument({
  documentType: "Test",
  title: 'Zoë"}</style>',
  subtitle: "Three lines to a row",
  details: [],
  body: renderTable(rows, [{ heading: "HEADING", renderCell: (row) => row }]),
});

function countMatches(text: string, word: string) {
  return text.split(word).length - 1;
}

describe.each([
  ["Android's styles", documentHtml],
  ["iOS's styles", documentHtml.replace("-webkit-touch-callout: none", "display: block")],
])("a long table that Chromium prints with %s", (_name, html) => {
  let pdf: Awaited<ReturnType<typeof printPdf>>;

  beforeAll(async () => {
    pdf = await printPdf(html);
  });

  it("is on A4 pages", () => {
    expect(pdf.pageSize).toEqual({ width: 595, height: 842 });
  });

  it("has the title, as text, above each page after the first", () => {
    const hasTitleByPage = pdf.pageTexts.map((text) => text.includes('Test: Zoë"}</style>,'));

    expect(hasTitleByPage.lastIndexOf(false)).toBe(0);
  });

  it("has every row", () => {
    expect(countMatches(pdf.pageTexts.join(), "START")).toBe(ROW_COUNT);
  });

  it("has its header above the first row of every page", () => {
    const pagesWithoutHeader = pdf.pageTexts.filter(
      (text) => !text.split("START")[0].includes("HEADING"),
    );

    expect(pdf.pageTexts.length).toBeGreaterThan(2);
    expect(pagesWithoutHeader).toEqual([]);
  });

  it("splits no row across pages", () => {
    const startCounts = pdf.pageTexts.map((text) => countMatches(text, "START"));
    const endCounts = pdf.pageTexts.map((text) => countMatches(text, "END"));

    expect(endCounts).toEqual(startCounts);
  });
});
