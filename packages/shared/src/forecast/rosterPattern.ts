import { toDayNumber } from "../calendar";
import type { Cents, IncomeTerms, RosterBlock } from "../model";

export interface PatternShift {
  day: number;
  ratePerShift: Cents;
  /** 0 for the roster's first block, then one for each of `extraRosterBlocks`. */
  blockIndex: number;
}

export function listRosterBlocks(terms: IncomeTerms): RosterBlock[] {
  const firstBlock = {
    onDays: terms.rosterOnDays ?? 1,
    offDays: terms.rosterOffDays ?? 0,
    ratePerShift: terms.ratePerShift ?? 0,
  };
  return [firstBlock, ...terms.extraRosterBlocks];
}

export function countPatternDays(terms: IncomeTerms): number {
  return listRosterBlocks(terms).reduce((total, block) => total + block.onDays + block.offDays, 0);
}

/** Lists the shifts of one set of terms. The pattern repeats in both directions from its start. */
export function listPatternShifts(
  terms: IncomeTerms,
  startDay: number,
  endDay: number,
): PatternShift[] {
  const blocks = listRosterBlocks(terms);
  const patternDayCount = countPatternDays(terms);
  const rosterStartDay = toDayNumber(terms.rosterStartDate ?? terms.anchorDate);
  const firstDay = terms.firstShiftDate
    ? Math.max(startDay, toDayNumber(terms.firstShiftDate))
    : startDay;
  const lastDay = terms.endDate ? Math.min(endDay, toDayNumber(terms.endDate)) : endDay;
  const patternIndex = Math.floor((firstDay - rosterStartDay) / patternDayCount);

  const shifts: PatternShift[] = [];
  let blockStartDay = rosterStartDay + patternIndex * patternDayCount;
  while (blockStartDay <= lastDay) {
    blocks.forEach(({ onDays, offDays, ratePerShift }, blockIndex) => {
      const lastShiftDay = Math.min(blockStartDay + onDays - 1, lastDay);
      for (let day = Math.max(blockStartDay, firstDay); day <= lastShiftDay; day++) {
        shifts.push({ day, ratePerShift, blockIndex });
      }
      blockStartDay += onDays + offDays;
    });
  }
  return shifts;
}
