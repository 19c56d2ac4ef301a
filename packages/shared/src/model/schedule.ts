import { z } from "zod";

import type { IsoDate } from "./primitives";

export const dayOfMonthSchema = z.int().min(1).max(31);

export const businessDayAdjustmentSchema = z.enum(["none", "previous", "next"]);
export type BusinessDayAdjustment = z.infer<typeof businessDayAdjustmentSchema>;

/** Returns the id of one pay or bill occurrence, which is also the id of its override record. */
export function getOccurrenceId(sourceId: string, unadjustedDate: IsoDate): string {
  return `${sourceId}_${unadjustedDate}`;
}

/** Inverse of `getOccurrenceId`. */
export function parseOccurrenceId(occurrenceId: string): {
  sourceId: string;
  unadjustedDate: IsoDate;
} {
  const separatorIndex = occurrenceId.lastIndexOf("_");
  return {
    sourceId: occurrenceId.slice(0, separatorIndex),
    unadjustedDate: occurrenceId.slice(separatorIndex + 1),
  };
}
