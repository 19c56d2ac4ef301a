import { chromium } from "@playwright/test";
import { extractText, getDocumentProxy } from "unpdf";

import { getChromiumLaunchOptions } from "./chromium";

/** Prints `html` with Chromium, the engine of Android's web view, and reads the file back. */
export async function printPdf(html: string) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.setContent(html, { timeout: 0 });
    const bytes = await page.pdf({ preferCSSPageSize: true });
    const pdf = await getDocumentProxy(new Uint8Array(bytes));
    const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
    const { text } = await extractText(pdf);
    return {
      bytes,
      pageSize: { width: Math.round(width), height: Math.round(height) },
      pageTexts: text.map((pageText) => pageText.replace(/\s+/g, " ")),
    };
  } finally {
    await browser.close();
  }
}
