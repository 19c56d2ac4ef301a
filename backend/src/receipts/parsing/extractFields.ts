import type { ReceiptFields } from "@paytide/shared";

import { rankCandidates, type Candidate, type TextLine } from "./candidates";
import { findDates } from "./findDates";
import { findTotals } from "./findTotals";
import { findVendors } from "./findVendors";
import { selectDateLines, selectHeaderLines, selectTotalLines } from "./selectLines";

const MIN_ACCEPTED_SCORE = 0.5;
const CONCLUSIVE_MARGIN = 0.92;

/**
 * Extracts each field from `lines` by a weighted vote. While a field is in doubt, `rereadLines`
 * supplies further OCR readings of the lines that may hold it.
 */
export async function extractFields<Line extends TextLine>(
  lines: readonly Line[],
  rereadLines: (lines: readonly Line[]) => AsyncIterable<readonly TextLine[]>,
): Promise<ReceiptFields> {
  return {
    vendor: await selectValue(findVendors, lines, rereadLines(selectHeaderLines(lines))),
    date: await selectValue(findDates, lines, rereadLines(selectDateLines(lines))),
    total: await selectValue(findTotals, lines, rereadLines(selectTotalLines(lines))),
  };
}

async function selectValue<Value>(
  findCandidates: (lines: readonly TextLine[]) => Candidate<Value>[],
  firstReading: readonly TextLine[],
  furtherReadings: AsyncIterable<readonly TextLine[]>,
): Promise<Value | null> {
  let candidates = rankCandidates(findCandidates(firstReading));
  if (!hasConclusiveMargin(candidates)) {
    for await (const reading of furtherReadings) {
      candidates = rankCandidates([...candidates, ...findCandidates(reading)]);
      if (hasConclusiveMargin(candidates)) {
        break;
      }
    }
  }
  const [best] = candidates;
  return best && best.score >= MIN_ACCEPTED_SCORE ? best.value : null;
}

function hasConclusiveMargin([best, second]: readonly Candidate<unknown>[]): boolean {
  return (best?.score ?? 0) - (second?.score ?? 0) >= CONCLUSIVE_MARGIN;
}
