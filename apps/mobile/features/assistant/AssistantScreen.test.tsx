import {
  assistantReplyContract,
  clearChatThreadContract,
  getChatThreadContract,
  type ChatMessage,
  type Tier,
} from "@paytide/shared";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildChatMessage, buildChatUsage, buildReplyResponse } from "@test/assistantBuilders";
import { advanceTime, fillField, pressButton, renderApp } from "@test/jest/renderApp";

async function openAssistant({
  messages = [],
  messageCount = 0,
  tier = "free",
}: { messages?: ChatMessage[]; messageCount?: number; tier?: Tier } = {}) {
  const { backend } = await renderApp("/more", { tier });
  backend.setHandler(getChatThreadContract, () => ({
    messages,
    usage: buildChatUsage(messageCount),
  }));
  act(() => router.navigate("/assistant"));
  await advanceTime();
  return backend;
}

it("shows the typing indicator while a reply is pending", async () => {
  const backend = await openAssistant();
  backend.setHandler(assistantReplyContract, () => new Promise(() => {}));

  await pressButton(/Where is my money going/);

  expect(screen.getByLabelText("The assistant is typing")).toBeOnTheScreen();
});

it("retries a failed message under the same id", async () => {
  const backend = await openAssistant();
  await pressButton(/Where is my money going/);
  backend.setHandler(assistantReplyContract, buildReplyResponse);

  await pressButton("Retry");

  const [firstCall, secondCall] = backend.calls.filter(({ name }) => name === "assistantReply");
  expect(secondCall).toEqual(firstCall);
  expect(screen.getByText("All good.")).toBeOnTheScreen();
});

it("explains why an over-long message cannot be sent", async () => {
  await openAssistant();

  await fillField("Message", "a".repeat(2_001));

  expect(screen.getByText("Keep this to 2,000 characters or fewer.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("offers no upgrade at the paid limit", async () => {
  await openAssistant({ tier: "plus", messageCount: 200 });

  expect(await screen.findByText(/That's all for today/)).toBeOnTheScreen();
  expect(screen.queryByText("Upgrade")).toBeNull();
});

it("clears the thread after a confirmation", async () => {
  const backend = await openAssistant({ messages: [buildChatMessage()] });
  backend.setHandler(clearChatThreadContract, () => ({}));

  await pressButton("Clear chat");
  await pressButton("Clear");

  expect(await screen.findByText("Ask about your money")).toBeOnTheScreen();
});
