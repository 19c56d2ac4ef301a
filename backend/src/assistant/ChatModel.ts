import type {
  ChatCompletionFunctionTool,
  ChatCompletionMessageFunctionToolCall,
  ChatCompletionMessageParam,
} from "openai/resources";

interface CompletionRequest {
  messages: ChatCompletionMessageParam[];
  tools: ChatCompletionFunctionTool[];
  /** "none" requires a text answer. */
  toolChoice: "auto" | "none";
  signal: AbortSignal;
}

export interface Completion {
  text: string;
  toolCalls: ChatCompletionMessageFunctionToolCall[];
}

export interface ChatModel {
  createCompletion(request: CompletionRequest): Promise<Completion>;
}
