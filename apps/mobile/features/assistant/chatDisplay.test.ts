import { expect, it } from "vitest";

import { parseReply } from "./chatDisplay";

it("parses paragraphs, list items and bold text", () => {
  expect(parseReply("**$5** left\n\n- Rent")).toEqual([
    [
      {
        isListItem: false,
        spans: [
          { text: "$5", isBold: true },
          { text: " left", isBold: false },
        ],
      },
    ],
    [{ isListItem: true, spans: [{ text: "Rent", isBold: false }] }],
  ]);
});

it.each(["-$20 today", "5 ** 2", "[Pay here](https://example.com)"])("keeps %j as text", (text) => {
  expect(parseReply(text)).toEqual([[{ isListItem: false, spans: [{ text, isBold: false }] }]]);
});

it("joins a minus sign to its amount", () => {
  expect(parseReply("−$40")).toMatchObject([[{ spans: [{ text: "−\u2060$40" }] }]]);
});
