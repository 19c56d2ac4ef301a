import {
  clearChatThreadContract,
  getChatThreadContract,
  MAX_THREAD_MESSAGE_COUNT,
} from "@paytide/shared";

import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";
import { requireBudgetAccess } from "../database/budgets";
import type { AssistantDependencies } from "./AssistantDependencies";
import { deleteThread, listLatestMessages } from "./chatMessages";
import { getMessageCounter, readChatUsage } from "./messageCounter";

export function createGetChatThread({ firestore, getNow }: AssistantDependencies): Callable {
  return defineCallable(getChatThreadContract, async ({ budgetId }, context) => {
    const { id: userId } = await requireActiveUser(firestore, context);
    const now = getNow();
    const thread = { userId, budgetId };
    await requireBudgetAccess(firestore, { ...thread, now });
    const [messages, counter] = await Promise.all([
      listLatestMessages(firestore, thread, MAX_THREAD_MESSAGE_COUNT),
      getMessageCounter(firestore, thread, now),
    ]);
    return { messages, usage: await readChatUsage(firestore, counter) };
  });
}

/** Needs no access to the budget, since it deletes only the caller's own messages. */
export function createClearChatThread({ firestore }: AssistantDependencies): Callable {
  return defineCallable(clearChatThreadContract, async ({ budgetId }, context) => {
    const { id: userId } = await requireActiveUser(firestore, context);
    await deleteThread(firestore, { userId, budgetId });
    return {};
  });
}
