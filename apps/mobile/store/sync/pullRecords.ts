import type { SessionContext } from "../EngineDependencies";
import type { StoredBudget } from "../local/StoredBudget";

const PAGE_SIZE = 500;

/** Downloads the records that changed after the cursor. Reads nothing when the cursor is current. */
export async function pullRecords(
  { database, syncTransport }: SessionContext,
  budget: StoredBudget,
): Promise<void> {
  const announcedRevision = database.getHeader(budget.id).revision;
  let hasNextPage =
    budget.cursor.revision < announcedRevision || !budget.cursor.hasCompletedFirstSync;

  while (hasNextPage && database.hasBudget(budget)) {
    const records = await syncTransport.fetchRecords(budget.id, budget.cursor.revision, PAGE_SIZE);
    const revision = records.at(-1)?.revision ?? budget.cursor.revision;
    hasNextPage = records.length === PAGE_SIZE;
    const cursor = hasNextPage ? { revision } : { revision, hasCompletedFirstSync: true };

    await database.runUpdate(async () => {
      if (database.hasBudget(budget)) {
        await budget.saveRecords(records);
        await budget.saveCursor(cursor);
      }
    });
  }
}
