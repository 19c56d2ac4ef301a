import { assistantReplyContract, getDailyMessageLimit } from "@paytide/shared";

import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";
import { requireBudgetAccess } from "../database/budgets";
import type { AssistantDependencies } from "./AssistantDependencies";
import { listLatestMessages, readExchange, writeExchange } from "./chatMessages";
import { generateReply, MAX_HISTORY_MESSAGE_COUNT } from "./generateReply";
import { loadToolContext } from "./loadToolContext";
import { countMessage, getMessageCounter, readChatUsage, refundMessage } from "./messageCounter";
import { runWithMessageLock } from "./runWithMessageLock";

export function createAssistantReply({
  firestore,
  getNow,
  getChatModel,
}: AssistantDependencies): Callable {
  return defineCallable(
    assistantReplyContract,
    async ({ budgetId, messageId, text }, callContext) => {
      const { id: userId } = await requireActiveUser(firestore, callContext);
      const now = getNow();
      const thread = { userId, budgetId };
      const { tier } = await requireBudgetAccess(firestore, { ...thread, now });
      const counter = await getMessageCounter(firestore, thread, now);

      const messages = await runWithMessageLock(
        firestore,
        { userId, messageId },
        async (isRecovery) => {
          const storedExchange = await readExchange(firestore, thread, messageId);
          if (storedExchange.length > 0) {
            return storedExchange;
          }
          // A request that crashed has already counted the message.
          if (!isRecovery) {
            await countMessage(firestore, counter, getDailyMessageLimit(tier));
          }
          try {
            const [context, history] = await Promise.all([
              loadToolContext(firestore, thread, now),
              listLatestMessages(firestore, thread, MAX_HISTORY_MESSAGE_COUNT),
            ]);
            const reply = await generateReply(getChatModel(), { question: text, history, context });
            // The member may have been revoked, or the account deleted, while the model ran.
            await requireBudgetAccess(firestore, { ...thread, now });
            const question = { id: messageId, text, createdAt: now.toISOString() };
            return await writeExchange(firestore, thread, question, reply);
          } catch (error) {
            await refundMessage(firestore, counter);
            throw error;
          }
        },
      );

      return { messages, usage: await readChatUsage(firestore, counter) };
    },
    // A request holds a whole budget in memory.
    { memory: "1GiB", concurrency: 20, timeoutSeconds: 80 },
  );
}
