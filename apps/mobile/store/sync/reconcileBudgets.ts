import type { BudgetHeader } from "@paytide/shared";

import { createOwnBudget } from "../edits/createOwnBudget";
import type { SessionContext } from "../EngineDependencies";
import { isDefaultBudgetAction } from "../local/EditQueue";
import type { LocalDatabase } from "../local/LocalDatabase";
import { formatRevokedMessage } from "../messages";

/** The revision of a budget that holds only its default fields. */
const EMPTY_BUDGET_REVISION = 1;

/** Returns the selected budget; otherwise the user's own, unless it is empty and one is shared. */
export function getActiveBudgetId(database: LocalDatabase): string {
  const { account, budgets, userId } = database;
  const { selectedBudgetId, headers } = account;
  if (selectedBudgetId !== null && budgets.has(selectedBudgetId)) {
    return selectedBudgetId;
  }
  const sharedHeader = headers.find(({ id }) => id !== userId);
  return sharedHeader && isOwnBudgetEmpty(database) ? sharedHeader.id : userId;
}

function isOwnBudgetEmpty({ account, queue, userId }: LocalDatabase): boolean {
  const revision = account.headers.find(({ id }) => id === userId)?.revision ?? 0;
  return (
    revision <= EMPTY_BUDGET_REVISION &&
    queue.listPendingActions(userId).every(isDefaultBudgetAction)
  );
}

/** A user's own budget leaves the server's list only when their account is deleted. */
export function isAccountDeleted(database: LocalDatabase, headers: BudgetHeader[]): boolean {
  const isOwnHeader = ({ id }: BudgetHeader): boolean => id === database.userId;
  return database.account.headers.some(isOwnHeader) && !headers.some(isOwnHeader);
}

/** Makes the stored budgets match `headers`, the server's list of the user's budgets. */
export async function reconcileBudgets(
  { database, showError }: SessionContext,
  headers: BudgetHeader[],
): Promise<void> {
  const accessibleIds = [database.userId, ...headers.map(({ id }) => id)];
  const removedBudgets = [...database.budgets.values()].filter(
    ({ id }) => !accessibleIds.includes(id),
  );
  for (const budget of removedBudgets) {
    await database.removeBudget(budget);
    if (!budget.isRemovalExpected) {
      showError(formatRevokedMessage(database.getHeader(budget.id).name));
    }
  }
  for (const header of headers) {
    await database.ensureBudget(header.id);
  }

  await database.saveAccount({ headers });
  if (removedBudgets.length > 0 && isOwnBudgetEmpty(database)) {
    await database.saveAccount({ isSetupPending: true });
  }
  const existingHeader = database.account.isSetupPending && findSetupReplacement(database);
  if (existingHeader) {
    await database.saveAccount({ isSetupPending: false, selectedBudgetId: existingHeader.id });
  }
}

/** Returns a budget that makes Setup unnecessary: a shared one, or one set up on another device. */
function findSetupReplacement({ account, queue, userId }: LocalDatabase): BudgetHeader | undefined {
  const ownActions = queue.listPendingActions(userId);
  const isSetupUntouched = ownActions.length > 0 && ownActions.every(isDefaultBudgetAction);
  return account.headers.find(({ id }) => id !== userId || isSetupUntouched);
}

/** Starts Setup for a user without any budget. The server must have confirmed the budget list. */
export async function ensureAnyBudget(context: SessionContext): Promise<void> {
  const { database } = context;
  if (hasAnyBudget(database)) {
    return;
  }
  await database.runUpdate(async () => {
    if (!hasAnyBudget(database)) {
      await database.saveAccount({ isSetupPending: true });
      await createOwnBudget(context);
    }
  });
}

function hasAnyBudget({ account, budgets, userId }: LocalDatabase): boolean {
  return account.headers.length > 0 || Boolean(budgets.get(userId)?.replica.getBudgetData());
}
