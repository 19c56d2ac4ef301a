import { html, type HtmlContent, type SafeHtml } from "./html";

export interface LabelledValue {
  label: string;
  value: HtmlContent;
}

export function renderSection(
  { title, description }: { title: string; description?: string },
  content: HtmlContent,
): SafeHtml {
  return html`<section>
    <h2>${title}</h2>
    ${description !== undefined && html`<p class="description">${description}</p>`} ${content}
  </section>`;
}

/** Renders a line for each item, with its label on the left and its value on the right. */
export function renderDetailList(items: readonly LabelledValue[]): SafeHtml {
  const lines = items.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${lines}</dl>`;
}

/** Renders up to five headline figures side by side. */
export function renderKeyFigures(items: readonly LabelledValue[]): SafeHtml {
  const figures = items.map(({ label, value }) => html`<div>${label}<b>${value}</b></div>`);
  return html`<div class="figures">${figures}</div>`;
}

export function renderColumns(columns: readonly HtmlContent[]): SafeHtml {
  return html`<div class="columns">${columns.map((column) => html`<div>${column}</div>`)}</div>`;
}

export function renderCallout(content: HtmlContent): SafeHtml {
  return html`<p class="callout">${content}</p>`;
}

export function renderMutedText(content: HtmlContent): SafeHtml {
  return html`<span class="muted">${content}</span>`;
}
