import { listSetAsideStates } from "../forecast";
import type { BudgetData, IsoDate, RecordChange } from "../model";
import type { OrphanedOccurrence } from "./orphans";
import { buildCopyChanges, buildResetChanges } from "./overrides";

export type OrphanedOverrideAction = "move" | "drop";

/** Resets each orphaned override, so that a later edit cannot bring it back unasked. */
export function planOrphanedOverrides(
  budgetData: BudgetData,
  orphans: readonly OrphanedOccurrence[],
  action: OrphanedOverrideAction,
): RecordChange[] {
  // Each orphan searches the overrides several times, so those of other sources are left out.
  const sourceIds = new Set(orphans.map(({ occurrence }) => occurrence.sourceId));
  const sourceData = {
    ...budgetData,
    billOverrides: budgetData.billOverrides.filter(({ billId }) => sourceIds.has(billId)),
    payOverrides: budgetData.payOverrides.filter(({ incomeSourceId }) =>
      sourceIds.has(incomeSourceId),
    ),
  };
  return orphans.flatMap(({ occurrence, replacement }) => [
    ...(action === "move" && replacement
      ? buildCopyChanges(sourceData, occurrence, replacement)
      : []),
    ...buildResetChanges(sourceData, occurrence),
  ]);
}

/** Points transactions and snapshots at the replacements, so that no payment counts twice. */
export function planPaymentRelinking(
  budgetData: BudgetData,
  orphans: readonly OrphanedOccurrence[],
): RecordChange[] {
  const replacementIds = new Map(
    orphans.map(({ occurrence, replacement }) => [occurrence.id, replacement?.id]),
  );
  const changes: RecordChange[] = [];
  for (const transaction of budgetData.transactions) {
    const billOccurrenceId =
      transaction.billOccurrenceId && replacementIds.get(transaction.billOccurrenceId);
    if (billOccurrenceId) {
      changes.push({
        recordType: "transaction",
        recordId: transaction.id,
        fields: { billOccurrenceId },
      });
    }
  }
  for (const snapshot of budgetData.balanceSnapshots) {
    if (snapshot.includedEventIds.some((id) => replacementIds.get(id))) {
      const includedEventIds = snapshot.includedEventIds.map((id) => replacementIds.get(id) ?? id);
      changes.push({
        recordType: "balanceSnapshot",
        recordId: snapshot.id,
        fields: { includedEventIds },
      });
    }
  }
  return changes;
}

/** A set-aside follows its bill. Without a bill it stays reserved, unless it was already spent. */
export function planSetAsideRelinking(
  budgetData: BudgetData,
  orphans: readonly OrphanedOccurrence[],
  today: IsoDate,
): RecordChange[] {
  return listSetAsideStates(budgetData, { today }).flatMap(({ setAside, bill, status }) => {
    const orphan = orphans.find(({ occurrence }) => occurrence.id === bill?.id);
    if (!orphan) {
      return [];
    }
    const fields = orphan.replacement
      ? { dueDate: orphan.replacement.unadjustedDate }
      : { billId: null, isClosed: status !== "open" };
    return [{ recordType: "setAside", recordId: setAside.id, fields }];
  });
}
