import type { ReceiptFields } from "@paytide/shared";

import type { GrayscaleImage } from "./image/grayscaleImage";

export interface ReceiptReader {
  /** Reads an image from `decodeReceiptImage`. Concurrent calls are safe. */
  readFields(image: GrayscaleImage): Promise<ReceiptFields>;
}
