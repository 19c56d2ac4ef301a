import {
  LIMITS,
  SUBSCRIPTION_REQUIRED_REASON,
  type ActionResult,
  type ApplyEditsResponse,
  type EditAction,
} from "@paytide/shared";

import { saveServerTime } from "../edits/editClock";
import type { SessionContext } from "../EngineDependencies";
import { isDefaultBudgetAction, type QueuedAction } from "../local/EditQueue";
import type { LocalDatabase } from "../local/LocalDatabase";
import type { StoredBudget } from "../local/StoredBudget";
import { formatHeldMessage, formatRefusedMessage } from "../messages";
import { restampActions } from "./restampActions";

/** Sends the pending actions of `budget` in order, until none is left. */
export async function pushEdits(context: SessionContext, budget: StoredBudget): Promise<void> {
  const { database, syncTransport } = context;
  let actions = selectBatch(database, budget.id);
  while (actions.length > 0) {
    const response = await syncTransport.applyEdits({ budgetId: budget.id, actions });
    await database.runUpdate(async () => {
      if (database.hasBudget(budget)) {
        await storeResponse(context, budget, response);
      }
    });
    actions = selectBatch(database, budget.id);
  }
}

/** Returns the oldest actions that fit one request. A larger action is sent in consecutive parts. */
function selectBatch(database: LocalDatabase, budgetId: string): EditAction[] {
  const pendingActions = database.queue.listPendingActions(budgetId);
  // A budget on the server makes other devices skip Setup, so an untouched one stays local.
  if (database.account.isSetupPending && pendingActions.every(isDefaultBudgetAction)) {
    return [];
  }
  const batch: EditAction[] = [];
  let editCount = 0;
  for (const action of pendingActions) {
    const edits = action.edits.slice(0, LIMITS.maxEditsPerRequest);
    editCount += edits.length;
    if (editCount > LIMITS.maxEditsPerRequest) {
      break;
    }
    batch.push({ id: action.id, edits });
  }
  return batch;
}

/** Stores the records before it removes their actions, so an interruption only causes a replay. */
async function storeResponse(
  context: SessionContext,
  budget: StoredBudget,
  response: ApplyEditsResponse,
): Promise<void> {
  await saveServerTime(context, response.serverTimeMs);
  await budget.saveRecords(response.records);
  if (response.previousRevision === budget.cursor.revision) {
    await budget.saveCursor({ revision: response.revision });
  }
  await settleActions(context, response.results);

  if (response.results.some(({ status }) => status === "needsRestamp")) {
    const restampedCount = await restampActions(context, budget.id, (edit) =>
      budget.replica.getConfirmedRecord(edit.recordType, edit.recordId),
    );
    if (restampedCount === 0) {
      throw new Error(
        `Edits of budget ${budget.id} are ahead of server time ${response.serverTimeMs}`,
      );
    }
  }
}

async function settleActions(
  { database, showError }: SessionContext,
  results: readonly ActionResult[],
): Promise<void> {
  const resultsByActionId = new Map(results.map((result) => [result.actionId, result]));
  const finishedActions: QueuedAction[] = [];
  const changedActions: QueuedAction[] = [];
  const userMessages = new Set<string>();

  for (const action of database.queue.listActions()) {
    const result = resultsByActionId.get(action.id);
    if (result?.status === "accepted" && action.edits.length > LIMITS.maxEditsPerRequest) {
      changedActions.push({ ...action, edits: action.edits.slice(LIMITS.maxEditsPerRequest) });
    } else if (result?.status === "accepted") {
      finishedActions.push(action);
    } else if (
      result?.status === "refused" &&
      result.refusal.reason === SUBSCRIPTION_REQUIRED_REASON
    ) {
      changedActions.push({ ...action, isHeld: true });
      userMessages.add(formatHeldMessage(result.refusal.userMessage));
    } else if (result?.status === "refused") {
      finishedActions.push(action);
      userMessages.add(formatRefusedMessage(result.refusal.userMessage));
    }
  }

  await database.queue.replaceActions(changedActions);
  await database.queue.removeActions(finishedActions);
  userMessages.forEach((userMessage) => showError(userMessage));
}
