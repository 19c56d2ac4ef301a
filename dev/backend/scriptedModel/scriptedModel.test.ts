import { expect, it } from "vitest";

import { SUGGESTED_PROMPTS } from "@/features/assistant/suggestedPrompts";
import { buildChatMessage, buildToolContext } from "@test/assistantBuilders";
import { buildTransaction } from "@test/builders";

import { generateReply } from "../../../backend/src/assistant/generateReply";
import { scriptedModel } from ".";

const context = buildToolContext({ transactions: [buildTransaction()] });

function requestReply(question: string) {
  return generateReply(scriptedModel, { question, history: [], context });
}

it.each(SUGGESTED_PROMPTS)("answers the suggested prompt $text with a figure", async ({ text }) => {
  expect((await requestReply(text)).text).toMatch(/\*\*.*\$\d/s);
});

it.each([
  ["whats safe to spend", "You can spend **$550**"],
  ["What did I spend this month?", "Groceries: $50"],
  ["Which bills are due before payday?", "1 bill due by Thu 14 Jan"],
  ["balance on 22 Jan?", "**$1,950** on Fri 22 Jan"],
  ["Are my set-asides on track?", "no set-asides yet"],
  ["What will my balance be in 20 years?", "next five years"],
  ["Should I buy bitcoin?", "can't recommend"],
  ["hello", "I can answer these"],
])("answers %j with %j", async (question, expectedText) => {
  expect((await requestReply(question)).text).toContain(expectedText);
});

it.each([
  ["Help me save $2,000 for a holiday in 6 months", "Holiday", 200_000, "2027-07-11"],
  ["save 1.5k by christmas", "Savings goal", 150_000, "2027-12-25"],
  [
    "I want to save 20000 for a house deposit by June 2029",
    "House deposit",
    2_000_000,
    "2029-06-30",
  ],
  ["Can I afford a $1,200 laptop?", "Laptop", 120_000, "2027-01-11"],
  ["can i afford to buy new tyres for $640.50 next week", "New tyres", 64_050, "2027-01-18"],
])("makes an offer for %j", async (question, name, amount, date) => {
  expect((await requestReply(question)).offers).toMatchObject([{ name, amount, date }]);
});

it("asks for a missing price, and uses the answer", async () => {
  const { text } = await requestReply("Can I afford a bike?");
  const history = [
    buildChatMessage({ text: "Can I afford a bike?" }),
    buildChatMessage({ role: "assistant", text }),
  ];

  const { offers } = await generateReply(scriptedModel, {
    question: "about 400",
    history,
    context,
  });

  expect(offers).toMatchObject([{ name: "Bike", amount: 40_000 }]);
});
