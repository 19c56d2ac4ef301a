import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import { json } from "node:stream/consumers";

import type { ChatCompletionCreateParams, ChatCompletionMessage } from "openai/resources";

import { listenOnLoopback } from "../listenOnLoopback";

/** "noResponse" leaves the request open, so that the client times out. */
type ModelResponse = { status: number; body: string } | "noResponse";

interface ModelRequest {
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: ChatCompletionCreateParams;
}

export interface ModelServer {
  baseUrl: string;
  requests: ModelRequest[];
  /** Each request consumes one response. A request with none left gets a 400. */
  enqueueResponses(...responses: ModelResponse[]): void;
  close(): Promise<void>;
}

/** Starts a loopback server that speaks the Chat Completions protocol. */
export async function startModelServer(): Promise<ModelServer> {
  const requests: ModelRequest[] = [];
  const responseQueue: ModelResponse[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as ChatCompletionCreateParams;
    requests.push({ path: request.url, headers: request.headers, body });
    const nextResponse =
      responseQueue.shift() ?? buildErrorResponse(400, "response queue is empty");
    if (nextResponse !== "noResponse") {
      const headers = { "content-type": "application/json", "retry-after-ms": "1" };
      response.writeHead(nextResponse.status, headers).end(nextResponse.body);
    }
  });
  const host = await listenOnLoopback(server);

  return {
    baseUrl: `http://${host}/v1`,
    requests,
    enqueueResponses(...responses) {
      responseQueue.push(...responses);
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}

export function buildTextResponse(content: string | null, finishReason = "stop"): ModelResponse {
  return buildCompletionResponse({ content }, finishReason);
}

export function buildToolCallResponse(name: string, argumentsJson: string): ModelResponse {
  const toolCall = {
    id: `call_${name}`,
    type: "function",
    function: { name, arguments: argumentsJson },
  } as const;
  return buildCompletionResponse({ content: null, tool_calls: [toolCall] }, "tool_calls");
}

export function buildErrorResponse(status: number, message: string): ModelResponse {
  return { status, body: JSON.stringify({ error: { message } }) };
}

function buildCompletionResponse(
  message: Partial<ChatCompletionMessage>,
  finishReason: string,
): ModelResponse {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: "assistant", refusal: null, ...message },
  };
  const completion = {
    id: "completion-1",
    object: "chat.completion",
    created: 0,
    model: "mock",
    choices: [choice],
  };
  return { status: 200, body: JSON.stringify(completion) };
}
