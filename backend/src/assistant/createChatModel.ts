import type OpenAI from "openai";

import type { ChatModel } from "./ChatModel";

/** Bounds the cost of a request. A reasoning model's hidden tokens count towards it. */
const MAX_COMPLETION_TOKENS = 4_000;

/** Answers with `model`. `client` sets the endpoint, the timeout and the retries. */
export function createChatModel(client: OpenAI, model: string): ChatModel {
  if (model === "") {
    throw new Error("model is empty: set the CHAT_MODEL parameter");
  }
  return {
    async createCompletion({ messages, tools, toolChoice, signal }) {
      const { choices } = await client.chat.completions.create(
        {
          model,
          messages,
          tools,
          tool_choice: toolChoice,
          max_completion_tokens: MAX_COMPLETION_TOKENS,
        },
        { signal },
      );
      const [choice] = choices;
      // Truncated text can end in the middle of an amount.
      if (choice?.finish_reason === "length") {
        throw new Error(`model ${model} exceeded ${MAX_COMPLETION_TOKENS} completion tokens`);
      }
      return {
        text: choice?.message.content ?? "",
        toolCalls: choice?.message.tool_calls?.filter((call) => call.type === "function") ?? [],
      };
    },
  };
}
