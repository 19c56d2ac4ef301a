import type { ReceiptFields } from "@paytide/shared";

import { rankCandidates, type Candidate, type TextLine } from "./candidates";
import { findDates, selectDateLines } from "./findDates";
import { findTotals } from "./findTotals";
import { findVendors, selectVendorLines } from "./findVendors";
import { selectTotalLines } from "./parseAmountLines";

export interface PageReading<Line extends TextLine> {
  lines: readonly Line[];
  /** Each function reads one of `lines` again, in a different way from the others. */
  lineReaders: readonly ((line: Line) => Promise<TextLine>)[];
}

// A margin is the lead of the best candidate's score over the next.
const MIN_ACCEPTED_MARGIN = 0.5;
const CONCLUSIVE_MARGIN = 1.6;
/** Per field. It bounds the time spent on a page full of dates or payments, such as a statement. */
const MAX_REREAD_LINE_COUNT = 10;

/** Extracts each field by a weighted vote, and takes further readings while one is in doubt. */
export async function extractFields<Line extends TextLine>(
  page: PageReading<Line>,
): Promise<ReceiptFields> {
  const vendors = await countVotes(page, findVendors, selectVendorLines);
  const dates = await countVotes(page, findDates, selectDateLines);
  const totals = await countVotes(page, findTotals, selectTotalLines);
  return {
    // Readings of a name that tie differ by a letter, so either is of more use than none.
    vendor: vendors[0]?.value ?? null,
    date: getAcceptedValue(dates),
    total: getAcceptedValue(totals),
  };
}

/** Returns one field's candidates, with the best first. `selectLines` picks the lines to reread. */
async function countVotes<Value, Line extends TextLine>(
  { lines, lineReaders }: PageReading<Line>,
  findCandidates: (lines: readonly TextLine[]) => Candidate<Value>[],
  selectLines: (lines: readonly TextLine[]) => readonly TextLine[],
): Promise<Candidate<Value>[]> {
  let candidates = rankCandidates(findCandidates(lines));
  const selectedLines = selectLines(lines).slice(0, MAX_REREAD_LINE_COUNT);
  for (const readLine of lineReaders) {
    if (isConclusive(candidates)) {
      break;
    }
    const reading: TextLine[] = [];
    for (const line of lines) {
      reading.push(selectedLines.includes(line) ? await readLine(line) : line);
    }
    candidates = rankCandidates([...candidates, ...findCandidates(reading)]);
  }
  return candidates;
}

function getAcceptedValue<Value>(candidates: readonly Candidate<Value>[]): Value | null {
  const [best] = candidates;
  return best && getMargin(candidates) >= MIN_ACCEPTED_MARGIN ? best.value : null;
}

function isConclusive(candidates: readonly Candidate<unknown>[]): boolean {
  return getMargin(candidates) >= CONCLUSIVE_MARGIN;
}

function getMargin([best, second]: readonly Candidate<unknown>[]): number {
  return (best?.score ?? 0) - (second?.score ?? 0);
}
