import { assistantReplyContract, getChatThreadContract } from "@paytide/shared";
import { expect, it, vi } from "vitest";

import { buildChatMessage, buildChatUsage, buildReplyResponse } from "@test/assistantBuilders";
import { FakeBackendClient } from "@test/fakes/FakeBackendClient";
import { FakeNetworkMonitor } from "@test/fakes/FakeNetworkMonitor";
import { MemoryStorage } from "@test/fakes/MemoryStorage";

import { ChatSession } from "./ChatSession";

const message = buildChatMessage();

async function openSession(storage = new MemoryStorage()) {
  const network = new FakeNetworkMonitor();
  const backend = new FakeBackendClient(network);
  backend.setHandler(assistantReplyContract, buildReplyResponse);
  const waitForSync = vi.fn(async () => true);
  const session = new ChatSession({
    backend,
    storage,
    keyPrefix: "chat:",
    budgetId: "owner",
    waitForSync,
  });
  const stopPersisting = session.persistChanges();
  await session.restoreState();
  return {
    session,
    getState: session.store.getState,
    backend,
    network,
    storage,
    stopPersisting,
    waitForSync,
  };
}

it("restores the thread and the draft after a restart", async () => {
  const { session, storage } = await openSession();
  await session.sendMessage(message);
  session.setDraft("Can I aff");

  const { getState } = await openSession(storage);

  expect(getState()).toMatchObject({
    draft: "Can I aff",
    messages: [message, { text: "All good." }],
  });
});

it("keeps a failed message, with its id, across a restart", async () => {
  const { session, storage, network } = await openSession();
  network.setOnline(false);
  await session.sendMessage(message);

  const { getState } = await openSession(storage);

  expect(getState().unansweredMessages).toEqual([message]);
});

it("recovers a lost reply on refresh", async () => {
  const { session, getState, backend, network } = await openSession();
  network.setOnline(false);
  await session.sendMessage(message);
  network.setOnline(true);
  backend.setHandler(getChatThreadContract, () =>
    buildReplyResponse({ messageId: message.id, text: message.text }),
  );

  await session.refreshThread();

  expect(getState()).toMatchObject({
    unansweredMessages: [],
    messages: [message, { text: "All good." }],
  });
});

it("ignores a refresh that a reply overtook", async () => {
  const { session, getState, backend } = await openSession();
  backend.setHandler(getChatThreadContract, async () => {
    await session.sendMessage(message);
    return { messages: [], usage: buildChatUsage(0) };
  });

  await session.refreshThread();

  expect(getState().messages).toHaveLength(2);
});

it("sends one request for a double tap", async () => {
  const { session, backend } = await openSession();

  await Promise.all([session.sendMessage(message), session.sendMessage(buildChatMessage())]);

  expect(backend.calls).toHaveLength(1);
});

it("returns a message to the draft when the server reports the limit", async () => {
  const { session, getState, backend } = await openSession();
  backend.setRefusal(assistantReplyContract, { reason: "dailyLimitReached", userMessage: "" });

  const outcome = await session.sendMessage(message);

  expect(outcome).toBe("limitReached");
  expect(getState()).toMatchObject({ draft: "How am I going?", unansweredMessages: [] });
});

it("stores no reply that arrives after sign-out", async () => {
  const { session, storage, stopPersisting } = await openSession();
  const request = session.sendMessage(message);

  stopPersisting();
  storage.items.clear();
  await request;

  expect(storage.items.size).toBe(0);
});

it("keeps the draft when the stored thread is corrupt", async () => {
  const storage = new MemoryStorage([
    ["chat:messages", "[{"],
    ["chat:draft", '"Hello"'],
  ]);

  const { getState } = await openSession(storage);

  expect(getState()).toMatchObject({ messages: [], draft: "Hello" });
});

it("fails without a request when the unsent edits do not sync in time", async () => {
  const { session, backend, waitForSync } = await openSession();
  waitForSync.mockResolvedValue(false);

  const outcome = await session.sendMessage(message);

  expect(outcome).toBe("failed");
  expect(backend.calls).toEqual([]);
});
