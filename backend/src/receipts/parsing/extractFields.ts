import type { Cents, IsoDate, ReceiptFields } from "@paytide/shared";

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

interface FieldVote<Value> {
  /** Ranked, with the best first. */
  candidates: Candidate<Value>[];
  findCandidates: (lines: readonly TextLine[]) => Candidate<Value>[];
  selectLines: (lines: readonly TextLine[]) => readonly TextLine[];
}

// A margin is the lead of the best candidate's score over the next.
const MIN_ACCEPTED_MARGIN = 0.5;
const CONCLUSIVE_MARGIN = 1.6;
/** Per field. It bounds the time spent on a page full of dates or payments, such as a statement. */
const MAX_REREAD_LINE_COUNT = 10;

/** Extracts each field by a weighted vote, and takes further readings while one is in doubt. */
export async function extractFields<Line extends TextLine>(
  pages: AsyncIterable<PageReading<Line>> | Iterable<PageReading<Line>>,
): Promise<ReceiptFields> {
  const vendor: FieldVote<string> = {
    candidates: [],
    findCandidates: findVendors,
    selectLines: selectVendorLines,
  };
  const date: FieldVote<IsoDate> = {
    candidates: [],
    findCandidates: findDates,
    selectLines: selectDateLines,
  };
  const total: FieldVote<Cents> = {
    candidates: [],
    findCandidates: findTotals,
    selectLines: selectTotalLines,
  };
  for await (const page of pages) {
    vendor.candidates = await countVotes(vendor, page);
    date.candidates = await countVotes(date, page);
    total.candidates = await countVotes(total, page);
    if ([vendor, date, total].every((vote) => getMargin(vote.candidates) >= MIN_ACCEPTED_MARGIN)) {
      break;
    }
  }
  return {
    // Readings of a name that tie differ by a letter, so either is of more use than none.
    vendor: vendor.candidates[0]?.value ?? null,
    date: getAcceptedValue(date.candidates),
    total: getAcceptedValue(total.candidates),
  };
}

/** Returns the candidates of `vote` after adding the readings of `page`. */
async function countVotes<Value, Line extends TextLine>(
  vote: FieldVote<Value>,
  { lines, lineReaders }: PageReading<Line>,
): Promise<Candidate<Value>[]> {
  let candidates = rankCandidates([...vote.candidates, ...vote.findCandidates(lines)]);
  const selectedLines = vote.selectLines(lines).slice(0, MAX_REREAD_LINE_COUNT);
  for (const readLine of lineReaders) {
    if (isConclusive(candidates)) {
      break;
    }
    const reading: TextLine[] = [];
    for (const line of lines) {
      reading.push(selectedLines.includes(line) ? await readLine(line) : line);
    }
    candidates = rankCandidates([...candidates, ...vote.findCandidates(reading)]);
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
