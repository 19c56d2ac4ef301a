import { dirname } from "node:path";

import type { ReceiptFields } from "@paytide/shared";
import { createWorker, OEM, PSM, type Worker } from "tesseract.js";

import { extractTextRegion, type TextRegion } from "./image/extractTextRegion";
import type { GrayscaleImage } from "./image/grayscaleImage";
import { isolateRows, renderForOcr, type RenderOptions, type RowRange } from "./image/renderForOcr";
import type { TextLine } from "./parsing/candidates";
import { extractFields } from "./parsing/extractFields";
import type { ReceiptReader } from "./ReceiptReader";

const FIRST_RENDERING: RenderOptions = {
  glyphHeight: 24,
  blurSigma: 0.8,
  widthFactor: 1.3,
  gamma: 1.4,
};
/** Renderings that differ widely make different mistakes, which a vote can then remove. */
const FURTHER_RENDERINGS: RenderOptions[] = [
  { glyphHeight: 26, blurSigma: 1, widthFactor: 1, gamma: 1 },
  { glyphHeight: 24, blurSigma: 1, widthFactor: 1.5, gamma: 1 },
  { glyphHeight: 32, blurSigma: 0.5, widthFactor: 1.2, gamma: 0.7 },
  { glyphHeight: 22, blurSigma: 0.5, widthFactor: 1.2, gamma: 2 },
];

/** The rereads of one field stop once they add up to this fraction of the receipt's height. */
const REREAD_BUDGET = 0.7;

interface TesseractReader extends ReceiptReader {
  /** Ends the worker thread, which otherwise keeps the process alive. */
  close(): Promise<void>;
}

/** Reads receipts one at a time on a worker thread, which starts with the first receipt. */
export function createTesseractReader(): TesseractReader {
  let worker: Worker | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function close(): Promise<void> {
    await worker?.terminate();
    worker = undefined;
  }

  function readFields(image: GrayscaleImage): Promise<ReceiptFields> {
    const result = queue.then(async () => {
      worker ??= await startWorker();
      return recognizeFields(worker, image);
    });
    // A failed job can leave the WebAssembly instance unusable, so the next read starts a new one.
    queue = result.catch(close);
    return result;
  }

  return { readFields, close };
}

async function recognizeFields(worker: Worker, image: GrayscaleImage): Promise<ReceiptFields> {
  const region = await extractTextRegion(image);
  if (!region) {
    return { vendor: null, date: null, total: null };
  }
  const lines = await recognizeLines(worker, region, FIRST_RENDERING);
  return extractFields(lines, (rowRanges) => rereadRows(worker, region, rowRanges));
}

async function startWorker(): Promise<Worker> {
  const worker = await createWorker("eng", OEM.LSTM_ONLY, {
    // The default is a CDN.
    langPath: dirname(require.resolve("@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz")),
    cacheMethod: "none",
    // Without a handler, a failed job both rejects and throws an uncaught exception.
    errorHandler: (error) => console.error("Tesseract job failed", error),
  });
  await worker.setParameters({
    // One block keeps each label on the same line as its amount.
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    preserve_interword_spaces: "1",
    tessedit_do_invert: "0",
    user_defined_dpi: "300",
    debug_file: "/dev/null",
  });
  return worker;
}

async function* rereadRows(
  worker: Worker,
  region: TextRegion,
  rowRanges: readonly RowRange[],
): AsyncIterable<TextLine[]> {
  if (rowRanges.length === 0) {
    return;
  }
  const excerpt = isolateRows(region, rowRanges);
  const readingCount = Math.ceil((REREAD_BUDGET * region.image.height) / excerpt.image.height);
  for (const options of FURTHER_RENDERINGS.slice(0, readingCount)) {
    yield recognizeLines(worker, excerpt, options);
  }
}

async function recognizeLines(
  worker: Worker,
  region: TextRegion,
  options: RenderOptions,
): Promise<(TextLine & RowRange)[]> {
  const { png, height } = await renderForOcr(region, options);
  const { data } = await worker.recognize(png, {}, { blocks: true, text: false });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ text, confidence, bbox }) => ({
      text: text.trim(),
      confidence: confidence / 100,
      top: bbox.y0 / height,
      bottom: bbox.y1 / height,
    }));
}
