import { z } from "zod";

import { instantSchema, isoDateSchema, type WithId } from "./primitives";

export const savedReportSchema = z.object({
  fromCycle: isoDateSchema,
  toCycle: isoDateSchema,
  /** A `MediaStore` path, never a device file URI. */
  pdfPath: z.string().max(500),
  createdAt: instantSchema,
});
export type SavedReport = WithId<z.infer<typeof savedReportSchema>>;
