import {
  appendReplyFooter,
  ASSISTANT_TOOLS,
  LIMITS,
  removeReplyFooter,
  runTool,
  type ChatMessage,
  type ChatOffer,
  type ToolContext,
} from "@paytide/shared";
import type { ChatCompletionFunctionTool, ChatCompletionMessageParam } from "openai/resources";
import { z } from "zod";

import { buildSystemPrompt } from "./buildSystemPrompt";
import type { ChatModel } from "./ChatModel";

export const MAX_HISTORY_MESSAGE_COUNT = 12;
const MAX_TOOL_ROUND_COUNT = 4;
const MAX_TOOL_CALLS_PER_ROUND = 6;
const REPLY_TIMEOUT_MS = 55_000;

const TOOL_DEFINITIONS = Object.entries(ASSISTANT_TOOLS).map(
  ([name, { description, argumentsSchema }]): ChatCompletionFunctionTool => ({
    type: "function",
    function: {
      name,
      description,
      parameters: z.toJSONSchema(argumentsSchema, { target: "openapi-3.0" }),
    },
  }),
);

interface ReplyRequest {
  question: string;
  history: readonly Pick<ChatMessage, "role" | "text">[];
  context: ToolContext;
}

export type Reply = Pick<ChatMessage, "text" | "offers">;

/** Runs the model's tool calls until it answers in text. Rejects if it fails to. */
export async function generateReply(model: ChatModel, request: ReplyRequest): Promise<Reply> {
  const messages = buildInitialMessages(request);
  const offersByType = new Map<ChatOffer["type"], ChatOffer>();
  const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);

  for (let roundIndex = 0; roundIndex <= MAX_TOOL_ROUND_COUNT; roundIndex++) {
    const toolChoice = roundIndex < MAX_TOOL_ROUND_COUNT ? "auto" : "none";
    const completion = await model.createCompletion({
      messages,
      tools: TOOL_DEFINITIONS,
      toolChoice,
      signal,
    });
    const toolCalls = completion.toolCalls.slice(0, MAX_TOOL_CALLS_PER_ROUND);
    if (toolCalls.length === 0) {
      if (removeReplyFooter(completion.text) === "") {
        throw new Error("model returned an empty reply");
      }
      return { text: appendReplyFooter(completion.text), offers: [...offersByType.values()] };
    }

    messages.push({ role: "assistant", content: completion.text || null, tool_calls: toolCalls });
    for (const { id, function: call } of toolCalls) {
      const { result, offer } = runTool(request.context, call.name, call.arguments);
      messages.push({ role: "tool", tool_call_id: id, content: JSON.stringify(result) });
      if (offer) {
        offersByType.set(offer.type, offer);
      }
    }
  }
  throw new Error(`model still called tools after ${MAX_TOOL_ROUND_COUNT} rounds`);
}

function buildInitialMessages({
  question,
  history,
  context,
}: ReplyRequest): ChatCompletionMessageParam[] {
  return [
    { role: "system", content: buildSystemPrompt(context) },
    ...history.slice(-MAX_HISTORY_MESSAGE_COUNT).map(({ role, text }) => ({
      role,
      content: (role === "assistant" ? removeReplyFooter(text) : text).slice(
        0,
        LIMITS.maxNoteLength,
      ),
    })),
    { role: "user", content: question },
  ];
}
