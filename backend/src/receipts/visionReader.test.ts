import OpenAI from "openai";
import { afterEach, beforeEach, expect, it } from "vitest";

import {
  buildErrorResponse,
  buildTextResponse,
  startModelServer,
  type ModelServer,
} from "@test/fakes/modelServer";

import { createVisionReader } from "./visionReader";

const IMAGE = { pixels: new Uint8Array(64).fill(255), width: 8, height: 8 };
const REPLY = { vendor: "Banksia Grocer", date: "2027-02-03", total: "$1,023.45" };

let server: ModelServer;
beforeEach(async () => {
  server = await startModelServer();
});
afterEach(() => server.close());

function readImage(timeout = 30_000) {
  const client = new OpenAI({
    baseURL: server.baseUrl,
    apiKey: "test-key",
    timeout,
    maxRetries: 0,
  });
  return createVisionReader(client, "vision-model").readFields(IMAGE);
}

it("sends the image and a reply schema to the configured model", async () => {
  server.enqueueResponses(buildTextResponse(JSON.stringify(REPLY)));

  await readImage();

  const url = expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//);
  expect(server.requests).toMatchObject([
    {
      path: "/v1/chat/completions",
      headers: { authorization: "Bearer test-key" },
      body: {
        model: "vision-model",
        messages: [{ role: "system" }, { role: "user", content: [{ image_url: { url } }] }],
        response_format: { json_schema: { schema: { required: ["vendor", "date", "total"] } } },
      },
    },
  ]);
});

it("returns the total in cents", async () => {
  server.enqueueResponses(buildTextResponse(JSON.stringify(REPLY)));

  const fields = await readImage();

  expect(fields).toEqual({ vendor: "Banksia Grocer", date: "2027-02-03", total: 102_345 });
});

it.each([
  ["vendor", " "],
  ["vendor", "x".repeat(101)],
  ["date", "2027-02-30"],
  ["date", "03/02/2027"],
  ["total", "about twenty"],
  ["total", "100000000.00"],
  ["total", null],
])("empties only %s when the model returns %j", async (field, value) => {
  server.enqueueResponses(buildTextResponse(JSON.stringify({ ...REPLY, [field]: value })));

  const fields = await readImage();

  expect(fields).toEqual({ ...REPLY, total: 102_345, [field]: null });
});

it.each([
  ["an empty reply", buildTextResponse(""), /empty reply/],
  ["malformed JSON", buildTextResponse('{"vendor":'), /JSON/],
  ["a reply of another shape", buildTextResponse('{"shop":"Banksia"}'), /vendor/],
  ["a rate limit", buildErrorResponse(429, "Too many requests"), /429/],
])("rejects on %s", async (_description, response, expectedMessage) => {
  server.enqueueResponses(response);

  await expect(readImage()).rejects.toThrow(expectedMessage);
});

it("rejects when the model exceeds the client's timeout", async () => {
  server.enqueueResponses("noResponse");

  await expect(readImage(300)).rejects.toThrow(OpenAI.APIConnectionTimeoutError);
});
