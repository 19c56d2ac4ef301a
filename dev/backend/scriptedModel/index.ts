import type { ChatModel } from "../../../backend/src/assistant/ChatModel";
import { describeResult } from "./describeResults";
import { findToolName, GOAL_QUESTION, PRICE_QUESTION, selectStep } from "./selectStep";

/** Matches a question to one real tool by keywords, and puts the tool's result into words. */
export const scriptedModel: ChatModel = {
  async createCompletion({ messages }) {
    const [systemPrompt = "", ...texts] = messages.flatMap(({ role, content }) =>
      role !== "tool" && typeof content === "string" ? [content] : [],
    );
    const calendar = JSON.parse(systemPrompt.slice(systemPrompt.lastIndexOf("\n")));
    const step = selectStep(getFullQuestion(texts), calendar);
    if ("text" in step) {
      return { text: step.text, toolCalls: [] };
    }

    const lastMessage = messages.at(-1);
    if (lastMessage?.role === "tool") {
      return { text: describeResult(step.toolName, String(lastMessage.content)), toolCalls: [] };
    }
    const call = { name: step.toolName, arguments: JSON.stringify(step.toolArguments) };
    return { text: "", toolCalls: [{ id: "call_1", type: "function", function: call }] };
  },
};

/** Joins an answer such as "$900" to the question that the model asked about. */
function getFullQuestion(texts: readonly string[]): string {
  const question = texts.at(-1) ?? "";
  const isAnswer =
    [GOAL_QUESTION, PRICE_QUESTION].includes(texts.at(-2) ?? "") && !findToolName(question);
  return isAnswer ? `${getFullQuestion(texts.slice(0, -2))}. ${question}` : question;
}
