import escapeHtml from "escape-html";

/** Markup that `html` inserts as it is. Never construct one from a user's text. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

/** Text is escaped; `null` and `false` render nothing. */
export type HtmlContent = string | number | SafeHtml | null | false | readonly HtmlContent[];

export function toMarkup(content: HtmlContent): string {
  if (typeof content === "string") {
    return escapeHtml(content);
  }
  if (content === null || content === false) {
    return "";
  }
  if (content instanceof SafeHtml) {
    return content.markup;
  }
  if (typeof content === "number") {
    return String(content);
  }
  // `join` would copy the megabytes of a long table again at each level of nesting.
  return content.reduce<string>((markup, child) => markup + toMarkup(child), "");
}

/** A template tag that escapes each interpolated value, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): SafeHtml {
  return new SafeHtml(
    literals.reduce(
      (markup, literal, index) => markup + toMarkup(values[index - 1] ?? null) + literal,
    ),
  );
}
