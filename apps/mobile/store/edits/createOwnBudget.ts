import { budgetSchema, DEFAULT_VALUE_TIMESTAMP, getLocalDate } from "@paytide/shared";

import type { SessionContext } from "../EngineDependencies";

/** Creates the user's empty budget on this device, dated today in the device's time zone. */
export async function createOwnBudget({
  database,
  clock,
  createId,
}: SessionContext): Promise<void> {
  const budgetId = database.userId;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const balanceDate = getLocalDate(new Date(clock.getTimeMs()), timeZone);
  const edit = {
    id: createId(),
    budgetId,
    recordType: "budget",
    recordId: budgetId,
    fields: budgetSchema.parse({ balanceDate, timezone: timeZone }),
    timestamp: DEFAULT_VALUE_TIMESTAMP,
  };

  const budget = await database.ensureBudget(budgetId);
  await budget.saveCursor({ hasCompletedFirstSync: true });
  await database.queue.addAction({ id: createId(), budgetId, edits: [edit] });
}
