import { dirname } from "node:path";

import type { ReceiptFields } from "@paytide/shared";
import { createWorker, OEM, type Worker } from "tesseract.js";

import { extractTextRegion } from "./image/extractTextRegion";
import type { GrayscaleImage } from "./image/grayscaleImage";
import { recognizePage } from "./ocr/recognizePage";
import { extractFields } from "./parsing/extractFields";
import type { ReceiptReader } from "./ReceiptReader";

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
  return extractFields(await recognizePage(worker, region));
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
    tessedit_do_invert: "0",
    user_defined_dpi: "300",
    debug_file: "/dev/null",
  });
  return worker;
}
