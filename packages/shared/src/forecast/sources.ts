import { toDayNumber } from "../calendar";
import {
  billSchema,
  incomeSourceSchema,
  parseOccurrenceId,
  type BillOverride,
  type BudgetData,
  type PayOverride,
  type RecordFields,
  type ScheduleVersion,
  type Transaction,
  type WithId,
} from "../model";
import { groupBy } from "./groupBy";
import { listLeaveRanges, type LeaveRange } from "./leave";
import type { SourceTerms } from "./schedules";
import {
  createTermsParser,
  listTermsPeriods,
  type TermsParser,
  type TermsPeriod,
} from "./termsPeriods";

const parseBillTerms = createTermsParser(billSchema);
const parseIncomeTerms = createTermsParser(incomeSourceSchema);

/** What makes one occurrence differ from its terms. Empty for a day that a version reassigns. */
interface OccurrenceException<Override> {
  override?: Override;
  /** The override's `actualDate`. */
  actualDay?: number;
  /** The transaction that replaces the occurrence. */
  linkedTransaction?: Transaction;
}

/** A bill or income source, live or deleted, with its whole history. */
export interface Source<
  Terms extends SourceTerms = SourceTerms,
  Override = BillOverride | PayOverride,
> {
  id: string;
  periods: TermsPeriod<Terms>[];
  /** Keyed by unadjusted day. */
  exceptions: Map<number, OccurrenceException<Override>>;
}

export type BillSource = Source<RecordFields<"bill">, BillOverride>;

export interface PaySource extends Source<RecordFields<"incomeSource">, PayOverride> {
  leaveRanges: LeaveRange[];
}

export function indexPaySources(budgetData: BudgetData): Map<string, PaySource> {
  const { incomeSources, scheduleVersions, payOverrides, leavePeriods } = budgetData;
  const sources = indexSources<RecordFields<"incomeSource">, PayOverride>(
    incomeSources,
    scheduleVersions,
    parseIncomeTerms,
    "anchorDate",
  );
  for (const override of payOverrides) {
    const source = sources.get(override.incomeSourceId);
    source?.exceptions.set(toDayNumber(override.payDate), toException(override));
  }
  return new Map(
    [...sources].map(([id, source]) => {
      // Leave never scales a one-off, and a contractor has a source for each invoice.
      const isOneOff = source.periods.every(({ terms }) => terms.frequency === "once");
      return [id, { ...source, leaveRanges: isOneOff ? [] : listLeaveRanges(leavePeriods, id) }];
    }),
  );
}

export function indexBillSources(budgetData: BudgetData): Map<string, BillSource> {
  const { bills, scheduleVersions, billOverrides, transactions } = budgetData;
  const sources: Map<string, BillSource> = indexSources(
    bills,
    scheduleVersions,
    parseBillTerms,
    "nextDue",
  );
  for (const override of billOverrides) {
    sources
      .get(override.billId)
      ?.exceptions.set(toDayNumber(override.dueDate), toException(override));
  }
  for (const transaction of transactions) {
    if (transaction.billOccurrenceId !== null) {
      const { sourceId, unadjustedDate } = parseOccurrenceId(transaction.billOccurrenceId);
      const day = toDayNumber(unadjustedDate);
      const exceptions = sources.get(sourceId)?.exceptions;
      exceptions?.set(day, { ...exceptions.get(day), linkedTransaction: transaction });
    }
  }
  return sources;
}

function toException<Override extends BillOverride | PayOverride>(
  override: Override,
): OccurrenceException<Override> {
  return {
    override,
    actualDay: override.actualDate ? toDayNumber(override.actualDate) : undefined,
  };
}

/** A version does not name its record type, so `anchorField` identifies a deleted source's. */
function indexSources<Terms extends SourceTerms, Override>(
  records: readonly WithId<NoInfer<Terms>>[],
  versions: readonly ScheduleVersion[],
  parseTerms: TermsParser<Terms>,
  anchorField: "anchorDate" | "nextDue",
): Map<string, Source<Terms, Override>> {
  const versionsBySourceId = groupBy(versions, (version) => version.sourceId);
  const sources = new Map<string, Source<Terms, Override>>();

  function addSource(id: string, currentTerms?: Terms): void {
    const periods = listTermsPeriods(currentTerms, versionsBySourceId.get(id) ?? [], parseTerms);
    const exceptions = new Map<number, OccurrenceException<Override>>();
    periods[0]?.reassignedDays.forEach((_, day) => exceptions.set(day, {}));
    sources.set(id, { id, periods, exceptions });
  }

  for (const record of records) {
    addSource(record.id, record);
  }
  for (const { sourceId, fields } of versions) {
    if (anchorField in fields && !sources.has(sourceId)) {
      addSource(sourceId);
    }
  }
  return sources;
}
