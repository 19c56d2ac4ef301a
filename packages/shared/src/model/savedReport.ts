import { z } from "zod";

import { instantSchema, isoDateSchema, type WithId } from "./primitives";

/** The optional sections of a report's PDF, in print order. */
export const REPORT_SECTIONS = [
  "chart",
  "cycles",
  "pays",
  "bills",
  "categories",
  "setAsides",
  "timeline",
] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const savedReportSchema = z.object({
  /** The first day of the range. */
  fromCycle: isoDateSchema,
  /** The last day of the range. */
  toCycle: isoDateSchema,
  /** A `MediaStore` path, never a device file URI. */
  pdfPath: z.string().max(500),
  /** Lets a device without the file rebuild it, leaving out what the original left out. */
  sections: z
    .array(z.enum(REPORT_SECTIONS))
    .max(REPORT_SECTIONS.length)
    .default([...REPORT_SECTIONS]),
  createdAt: instantSchema,
});
export type SavedReport = WithId<z.infer<typeof savedReportSchema>>;
