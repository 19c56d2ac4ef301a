import { toDayNumber } from "../calendar";
import {
  billSchema,
  incomeSourceSchema,
  parseOccurrenceId,
  type BillOverride,
  type BudgetData,
  type IsoDate,
  type PayOverride,
  type RecordFields,
  type ScheduleVersion,
  type Transaction,
  type WithId,
} from "../model";
import { groupBy } from "./groupBy";
import {
  listRecordedBalances,
  type RecordedBalance,
  type RecordedBalances,
} from "./recordedBalances";
import type { SourceTerms } from "./schedules";
import {
  createTermsParser,
  listTermsPeriods,
  type TermsParser,
  type TermsPeriod,
} from "./termsPeriods";

const parseBillTerms = createTermsParser(billSchema);
const parseIncomeTerms = createTermsParser(incomeSourceSchema);

/** A bill or income source, live or deleted, with its whole history. */
export interface Source<
  Terms extends SourceTerms = SourceTerms,
  Override = BillOverride | PayOverride,
> {
  id: string;
  periods: TermsPeriod<Terms>[];
  /** Keyed by unadjusted day. */
  overrides: Map<number, Override>;
  /** Keyed by the unadjusted day of the occurrence that each transaction replaces. */
  linkedTransactions: Map<number, Transaction>;
}

export type BillSource = Source<RecordFields<"bill">, BillOverride>;
export type PaySource = Source<RecordFields<"incomeSource">, PayOverride>;

/** `budgetData` indexed for the calculations of one call. */
export interface Ledger {
  budgetData: BudgetData;
  today: IsoDate;
  billSources: Map<string, BillSource>;
  paySources: Map<string, PaySource>;
  recordedBalances: RecordedBalances;
  recordedBalancesByDay: Map<number, RecordedBalance>;
}

export function buildLedger(budgetData: BudgetData, today: IsoDate): Ledger {
  const recordedBalances = listRecordedBalances(budgetData);
  return {
    budgetData,
    today,
    billSources: indexBillSources(budgetData),
    paySources: indexPaySources(budgetData),
    recordedBalances,
    recordedBalancesByDay: new Map(
      recordedBalances.map((balance) => [toDayNumber(balance.date), balance]),
    ),
  };
}

export function isInRecordedBalance(ledger: Ledger, occurrenceId: string, date: IsoDate): boolean {
  const recordedBalance = ledger.recordedBalancesByDay.get(toDayNumber(date));
  return recordedBalance?.includedEventIds.includes(occurrenceId) ?? false;
}

export function indexPaySources(budgetData: BudgetData): Map<string, PaySource> {
  const { incomeSources, scheduleVersions, payOverrides } = budgetData;
  const sources: Map<string, PaySource> = indexSources(
    incomeSources,
    scheduleVersions,
    parseIncomeTerms,
    "anchorDate",
  );
  for (const override of payOverrides) {
    sources.get(override.incomeSourceId)?.overrides.set(toDayNumber(override.payDate), override);
  }
  return sources;
}

function indexBillSources(budgetData: BudgetData): Map<string, BillSource> {
  const { bills, scheduleVersions, billOverrides, transactions } = budgetData;
  const sources: Map<string, BillSource> = indexSources(
    bills,
    scheduleVersions,
    parseBillTerms,
    "nextDue",
  );
  for (const override of billOverrides) {
    sources.get(override.billId)?.overrides.set(toDayNumber(override.dueDate), override);
  }
  for (const transaction of transactions) {
    if (transaction.billOccurrenceId !== null) {
      const { sourceId, unadjustedDate } = parseOccurrenceId(transaction.billOccurrenceId);
      sources.get(sourceId)?.linkedTransactions.set(toDayNumber(unadjustedDate), transaction);
    }
  }
  return sources;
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
    sources.set(id, { id, periods, overrides: new Map(), linkedTransactions: new Map() });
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
