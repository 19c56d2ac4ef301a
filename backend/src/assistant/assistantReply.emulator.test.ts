import { randomUUID } from "node:crypto";

import { assistantReplyContract, getChatThreadContract } from "@paytide/shared";
import { describe, expect, it, vi } from "vitest";

import { scriptedModel } from "@dev/backend/scriptedModel";
import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { addBudgetMember } from "@dev/seed/writeBudget";
import { buildWeeklyBudget } from "@test/assistantBuilders";
import { createTestUser, runCallable, type TestUser } from "@test/emulator/runCallable";

import { getBudgetReference, getRecordReference, getUserReference } from "../database/references";
import { createAssistantReply } from "./assistantReply";
import { createClearChatThread, createGetChatThread } from "./chatThread";

const { firestore } = getEmulatorAdmin();

/** Creates a budget, and the assistant's functions with the clock at 11 pm in Sydney. */
async function createFixture(tier: "free" | "pro" = "free") {
  const owner = await createTestUser({
    tier,
    budgetData: buildWeeklyBudget(),
    settings: { bufferAmount: 10_000 },
  });
  const budgetId = owner.id;
  const createCompletion = vi.fn(scriptedModel.createCompletion);
  const getNow = vi.fn(() => new Date("2027-01-11T12:00:00Z"));
  const dependencies = { firestore, getNow, getChatModel: () => ({ createCompletion }) };

  async function sendMessage(user: TestUser | null = owner, fields: object = {}) {
    const request = { budgetId, messageId: randomUUID(), text: "What can I spend?", ...fields };
    const response = await runCallable(createAssistantReply(dependencies), user, request);
    return assistantReplyContract.responseSchema.parse(response);
  }
  async function sendTenMessages() {
    for (let index = 0; index < 10; index++) {
      await sendMessage();
    }
  }
  async function getThread(user: TestUser | null = owner) {
    const response = await runCallable(createGetChatThread(dependencies), user, { budgetId });
    return getChatThreadContract.responseSchema.parse(response);
  }
  function clearThread(user = owner) {
    return runCallable(createClearChatThread(dependencies), user, { budgetId });
  }
  async function addMember() {
    const member = await createTestUser();
    await addBudgetMember(budgetId, member.id);
    return member;
  }
  function revokeMembers() {
    return getBudgetReference(firestore, budgetId).update({ memberIds: [owner.id] });
  }
  return {
    owner,
    createCompletion,
    getNow,
    sendMessage,
    sendTenMessages,
    getThread,
    clearThread,
    addMember,
    revokeMembers,
  };
}

it("answers the owner from their budget, and stores the exchange", async () => {
  const { sendMessage, getThread } = await createFixture();

  const response = await sendMessage();

  expect(response.messages).toMatchObject([
    { role: "user", text: "What can I spend?" },
    { role: "assistant", text: expect.stringMatching(/\$600.*not financial advice\.$/s) },
  ]);
  expect(await getThread()).toEqual(response);
});

it("answers a member in a thread that the owner cannot see", async () => {
  const { sendMessage, getThread, addMember } = await createFixture("pro");

  const { messages } = await sendMessage(await addMember());

  expect(messages[1]?.text).toContain("$700");
  expect((await getThread()).messages).toEqual([]);
});

describe.each(["sendMessage", "getThread"] as const)("%s", (requestName) => {
  it("refuses a signed-out caller", async () => {
    const fixture = await createFixture();

    await expect(fixture[requestName](null)).rejects.toMatchObject({ code: "unauthenticated" });
  });

  it("refuses a stranger", async () => {
    const fixture = await createFixture();

    const response = fixture[requestName](await createTestUser());

    await expect(response).rejects.toMatchObject({ code: "permission-denied" });
  });

  it("refuses a revoked member", async () => {
    const fixture = await createFixture("pro");
    const member = await fixture.addMember();
    await fixture.sendMessage(member);

    await fixture.revokeMembers();

    await expect(fixture[requestName](member)).rejects.toMatchObject({ code: "permission-denied" });
  });
});

it.each([0, 2_001])("refuses a message of %i characters", async (length) => {
  const { owner, sendMessage } = await createFixture();

  const response = sendMessage(owner, { text: "a".repeat(length) });

  await expect(response).rejects.toMatchObject({ code: "invalid-argument" });
});

it("gives a free user exactly 10 replies to 20 simultaneous messages", async () => {
  const { sendMessage, getThread } = await createFixture();

  const results = await Promise.allSettled(Array.from({ length: 20 }, () => sendMessage()));

  const errorCodes = results.flatMap((result) =>
    result.status === "rejected" ? [result.reason.code] : [],
  );
  expect(errorCodes).toEqual(Array(10).fill("resource-exhausted"));
  expect((await getThread()).messages.filter(({ role }) => role === "assistant")).toHaveLength(10);
});

it("answers an 11th message on a paid tier", async () => {
  const { sendMessage, sendTenMessages } = await createFixture("pro");
  await sendTenMessages();

  expect((await sendMessage()).usage.messageCount).toBe(11);
});

it("starts a new count at midnight in the budget's zone", async () => {
  const { sendMessage, getNow } = await createFixture();
  await sendMessage();

  getNow.mockReturnValue(new Date("2027-01-11T13:00:00Z"));

  expect((await sendMessage()).usage.messageCount).toBe(1);
});

it("gives no extra message after a move to a zone that is on the next date", async () => {
  const { owner, sendMessage, sendTenMessages } = await createFixture();
  await sendTenMessages();

  await getRecordReference(firestore, owner.id, { type: "budget", id: owner.id }).update(
    "fields.timezone",
    "Pacific/Auckland",
  );

  await expect(sendMessage()).rejects.toMatchObject({ details: { reason: "dailyLimitReached" } });
});

it("gives back a message whose reply failed", async () => {
  const { sendMessage, getThread, createCompletion } = await createFixture();
  createCompletion.mockRejectedValue(new Error("model request timed out"));

  await expect(sendMessage()).rejects.toMatchObject({ code: "unknown" });

  expect(await getThread()).toMatchObject({ messages: [], usage: { messageCount: 0 } });
});

it("counts a day's 31st failed message", async () => {
  const { sendMessage, getThread, createCompletion } = await createFixture();
  createCompletion.mockRejectedValue(new Error("model request timed out"));

  for (let index = 0; index < 31; index++) {
    await expect(sendMessage()).rejects.toThrow();
  }

  expect((await getThread()).usage.messageCount).toBe(1);
});

it("returns the stored reply to a retry, without counting it again", async () => {
  const { owner, sendMessage } = await createFixture();
  const messageId = randomUUID();
  const firstResponse = await sendMessage(owner, { messageId });

  expect(await sendMessage(owner, { messageId })).toEqual(firstResponse);
});

it("calls the model once when a retry overlaps the first request", async () => {
  const { owner, sendMessage, createCompletion } = await createFixture();
  const fields = { messageId: randomUUID(), text: "Hello" };

  const responses = await Promise.all([sendMessage(owner, fields), sendMessage(owner, fields)]);

  expect(responses.map(({ usage }) => usage.messageCount)).toEqual([1, 1]);
  expect(createCompletion).toHaveBeenCalledTimes(1);
});

it("does not count the retry of a request that crashed", async () => {
  const { owner, sendMessage } = await createFixture();
  const messageId = randomUUID();
  await getUserReference(firestore, owner.id)
    .collection("chatLocks")
    .doc(messageId)
    .set({ expiresAtMs: 0 });

  expect((await sendMessage(owner, { messageId })).usage.messageCount).toBe(0);
});

it("clears the thread without resetting the count", async () => {
  const { sendMessage, getThread, clearThread } = await createFixture();
  await sendMessage();

  await clearThread();

  expect(await getThread()).toMatchObject({ messages: [], usage: { messageCount: 1 } });
});

it("keeps the owner's thread when a member clears theirs", async () => {
  const { sendMessage, getThread, clearThread, addMember } = await createFixture("pro");
  await sendMessage();

  await clearThread(await addMember());

  expect((await getThread()).messages).toHaveLength(2);
});
