export * from "./blocks";
export { html, toMarkup, type HtmlContent, type SafeHtml } from "./html";
export { PAGE_LAYOUT, PRINT_COLORS } from "./printStyles";
export * from "./renderCsv";
export * from "./renderDocument";
export * from "./renderTable";
export * from "./waveMark";
