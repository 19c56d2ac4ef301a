import { createToolContext, type BudgetData, type ChatMessage } from "@paytide/shared";

import { buildBill, buildBudgetData, buildIncomeSource, TODAY } from "./builders";

/** $1,000 in the bank, $300 of rent each Thursday and $800 of pay each Friday. */
export function buildWeeklyBudget(collections: Partial<BudgetData> = {}) {
  return buildBudgetData({
    budget: { startingBalance: 100_000 },
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
    ...collections,
  });
}

/** The weekly budget with a $100 buffer, which leaves $600 safe to spend. */
export function buildToolContext(collections: Partial<BudgetData> = {}) {
  return createToolContext(
    buildWeeklyBudget(collections),
    { bufferAmount: 10_000, currencySymbol: "$" },
    TODAY,
  );
}

export function buildChatMessage(fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: crypto.randomUUID(),
    role: "user",
    text: "How am I going?",
    createdAt: `${TODAY}T02:00:00.000Z`,
    offers: [],
    ...fields,
  };
}

export function buildChatUsage(messageCount: number) {
  return { messageCount, resetsAt: `${TODAY}T13:00:00.000Z` };
}

/** Returns what `assistantReply` responds to `request` with. */
export function buildReplyResponse(request: { messageId: string; text: string }) {
  const messages = [
    buildChatMessage({ id: request.messageId, text: request.text }),
    buildChatMessage({ id: `${request.messageId}_reply`, role: "assistant", text: "All good." }),
  ];
  return { messages, usage: buildChatUsage(1) };
}
