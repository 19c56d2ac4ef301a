import { listRecordedBalances } from "../forecast/recordedBalances";
import type { BudgetData, IsoDate, RecordChange } from "../model";

/** Records whether the balance entered on `date`, if there is one, reflects `eventIds`. */
export function planInclusion(
  budgetData: BudgetData,
  { date, eventIds, isIncluded }: { date: IsoDate; eventIds: string[]; isIncluded: boolean },
): RecordChange[] {
  const balance = listRecordedBalances(budgetData).find((entry) => entry.date === date);
  if (!balance?.snapshotId) {
    return [];
  }
  if (eventIds.every((id) => balance.includedEventIds.includes(id) === isIncluded)) {
    return [];
  }
  const otherIds = balance.includedEventIds.filter((id) => !eventIds.includes(id));
  const includedEventIds = isIncluded ? [...otherIds, ...eventIds] : otherIds;
  return [
    { recordType: "balanceSnapshot", recordId: balance.snapshotId, fields: { includedEventIds } },
  ];
}
