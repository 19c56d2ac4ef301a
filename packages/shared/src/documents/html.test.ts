import { expect, it } from "vitest";

import { html } from "./html";
import { renderTable } from "./renderTable";

it("escapes interpolated text", () => {
  const { markup } = html`<b>${"<img src=x> Tom & Jo's"}</b>`;

  expect(markup).toBe("<b>&lt;img src=x&gt; Tom &amp; Jo&#39;s</b>");
});

it("keeps a quote inside its attribute", () => {
  const { markup } = html`<b title="${'" onclick="'}"></b>`;

  expect(markup).toBe('<b title="&quot; onclick=&quot;"></b>');
});

it("escapes the text of a nested template only once", () => {
  const { markup } = html`<b>${[html`<i>${"&"}</i>`, "&"]}</b>`;

  expect(markup).toBe("<b><i>&amp;</i>&amp;</b>");
});

it("renders 0, but neither null nor false", () => {
  const { markup } = html`<b>${[null, false, 0]}</b>`;

  expect(markup).toBe("<b>0</b>");
});

it("escapes the heading, cells and total of a table", () => {
  const { markup } = renderTable(
    ["<img>"],
    [{ heading: "<img>", renderCell: (row) => row, total: "<img>" }],
  );

  expect(markup).not.toContain("<img>");
});
