import { compareDates, toDayRange, type DayRange } from "../calendar";
import { LIMITS, type BudgetData, type IsoDate } from "../model";
import { isBillUnpaid } from "./billEvents";
import { buildLedger } from "./ledger";
import { collectBills, collectPays, splitSearchRange } from "./occurrences";
import type { Source } from "./sources";
import type { BillEvent, IncomeEvent, Occurrence } from "./types";

/** Lists each bill's first unpaid occurrence in date order. A finished bill has none. */
export function listNextBills(budgetData: BudgetData, { today }: { today: IsoDate }): BillEvent[] {
  const ledger = buildLedger(budgetData, today);
  return listFirstMatches([...ledger.billSources.values()], today, (source, range) =>
    collectBills(ledger, range, [source]).filter(isBillUnpaid),
  ).sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/** Lists each income source's first late or expected pay in date order. */
export function listNextPays(budgetData: BudgetData, { today }: { today: IsoDate }): IncomeEvent[] {
  const ledger = buildLedger(budgetData, today);
  return listFirstMatches([...ledger.paySources.values()], today, (source, range) => {
    const canBeLate = source.periods.some(({ terms }) => terms.frequency === "once");
    const startDay = canBeLate ? 0 : range.startDay;
    return collectPays(ledger, { ...range, startDay }, [source]).filter(
      ({ status }) => status === "expected" || status === "late",
    );
  }).sort((first, second) => compareDates(first.date, second.date));
}

function listFirstMatches<SourceType extends Source, Event extends Occurrence>(
  sources: readonly SourceType[],
  today: IsoDate,
  listMatches: (source: SourceType, range: DayRange) => Event[],
): Event[] {
  const ranges = splitSearchRange(toDayRange({ startDate: today, endDate: LIMITS.maxDate }));
  return sources.flatMap((source) => {
    for (const range of ranges) {
      const [match] = listMatches(source, range).sort((first, second) =>
        compareDates(first.date, second.date),
      );
      if (match) {
        return [match];
      }
    }
    return [];
  });
}
