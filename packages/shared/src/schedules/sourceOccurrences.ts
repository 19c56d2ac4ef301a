import { addMonths } from "../calendar";
import { listBillOccurrences, listPays, listScheduleDates, type Occurrence } from "../forecast";
import { applyRecordChanges, LIMITS, type BudgetData, type IsoDate } from "../model";
import { planSourceSave, type SourceFields } from "../planning";

const HISTORY_MONTH_COUNT = 24;
const UPCOMING_DATE_COUNT = 24;

export interface SourceOccurrences {
  /** The first occurrence that is still to be paid. */
  next: Occurrence | undefined;
  /** In date order, with late, overdue and skipped ones. */
  upcoming: Occurrence[];
  /** Latest first. */
  recent: Occurrence[];
}

export function listSourceOccurrences(
  budgetData: BudgetData,
  { sourceId, today }: { sourceId: string; today: IsoDate },
): SourceOccurrences {
  const sourceData = selectSourceData(budgetData, sourceId);
  const terms = sourceData.bills[0] ?? sourceData.incomeSources[0];
  const dates = terms
    ? listScheduleDates(terms, { startDate: today, count: UPCOMING_DATE_COUNT })
    : [];
  const query = {
    today,
    startDate:
      terms?.frequency === "once" ? LIMITS.minDate : addMonths(today, -HISTORY_MONTH_COUNT),
    endDate: dates[UPCOMING_DATE_COUNT - 1] ?? LIMITS.maxDate,
  };
  const occurrences = [...listBillOccurrences(sourceData, query), ...listPays(sourceData, query)];
  const isUpcoming = (occurrence: Occurrence): boolean =>
    isPending(occurrence) || occurrence.date > today;
  return {
    next: occurrences.find(isPending),
    upcoming: occurrences.filter(isUpcoming),
    recent: occurrences.filter((occurrence) => !isUpcoming(occurrence)).reverse(),
  };
}

/** Returns the budget as a save from today would leave it, without its other bills and income. */
export function previewSourceSave(
  budgetData: BudgetData,
  input: SourceFields,
  today: IsoDate,
): BudgetData {
  const sourceData = selectSourceData(budgetData, input.sourceId);
  return applyRecordChanges(sourceData, planSourceSave(sourceData, { ...input, today }));
}

function isPending({ status }: Occurrence): boolean {
  return ["due", "overdue", "expected", "late"].includes(status);
}

/** Returns the budget without its other bills and income, which then cost no calculation. */
export function selectSourceData(budgetData: BudgetData, sourceId: string): BudgetData {
  return {
    ...budgetData,
    bills: budgetData.bills.filter(({ id }) => id === sourceId),
    incomeSources: budgetData.incomeSources.filter(({ id }) => id === sourceId),
    scheduleVersions: budgetData.scheduleVersions.filter(
      (version) => version.sourceId === sourceId,
    ),
  };
}
