import { expect, it } from "vitest";

import { renderCsv } from "./renderCsv";

it.each([
  "=1+1",
  "+61 400",
  "-1+1",
  "@SUM(A1)",
  " =1+1",
  "\t=1+1",
  "=1+1\nnext",
  "-1\n+1",
  "＝1+1",
])("keeps %j as text", (text) => {
  expect(renderCsv([[text]])).toBe(`\uFEFF"'${text}"`);
});

it("keeps negative amounts numeric", () => {
  expect(renderCsv([["-12.50", -3]])).toBe("\uFEFF-12.50,-3");
});

it("quotes commas and quotes, and keeps accents", () => {
  expect(renderCsv([['Café "Zoë", Perth', null]])).toBe('\uFEFF"Café ""Zoë"", Perth",');
});
