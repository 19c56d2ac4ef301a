import { SafeHtml, toMarkup, type HtmlContent } from "./html";

export interface ColumnLayout {
  heading: string;
  /** Columns without a width share the remainder equally. */
  widthPercent?: number;
  isNumeric?: boolean;
  /** This column's cell in the bold last row. */
  total?: HtmlContent;
}

export interface TableColumn<Row> extends ColumnLayout {
  renderCell: (row: Row) => HtmlContent;
}

/** The rows of one `<tbody>`, which iOS prints as an unbreakable block under its own header. */
const BLOCK_ROW_COUNT = 12;

/** Renders a table whose header is on every page and whose rows never split across pages. */
export function renderTable<Row>(
  rows: readonly Row[],
  columns: readonly TableColumn<Row>[],
): SafeHtml {
  const rowMarkups = rows.map(
    (row) => `<tr>${renderCells(columns, (column) => column.renderCell(row))}</tr>`,
  );
  return renderTableFromMarkup(rowMarkups, columns);
}

/** Inserts each `<tr>` of `rowMarkups` as it is, so the caller must escape its text with `toMarkup`. */
export function renderTableFromMarkup(
  rowMarkups: readonly string[],
  columns: readonly ColumnLayout[],
): SafeHtml {
  const headerCells = columns.map(renderHeaderCell).join("");
  const totalRow = columns.some((column) => column.total !== undefined)
    ? `<tr class="total">${renderCells(columns, (column) => column.total ?? null)}</tr>`
    : "";

  const blockCount = Math.max(Math.ceil(rowMarkups.length / BLOCK_ROW_COUNT), 1);
  const blocks = Array.from({ length: blockCount }, (_block, index) => {
    const blockRows = rowMarkups.slice(index * BLOCK_ROW_COUNT, (index + 1) * BLOCK_ROW_COUNT);
    const lastRow = index === blockCount - 1 ? totalRow : "";
    return `<tbody><tr class="block-header">${headerCells}</tr>${blockRows.join("")}${lastRow}</tbody>`;
  });
  return new SafeHtml(`<table><thead><tr>${headerCells}</tr></thead>${blocks.join("")}</table>`);
}

function renderHeaderCell({ heading, widthPercent, isNumeric }: ColumnLayout): string {
  const classAttribute = isNumeric ? ' class="numeric"' : "";
  const styleAttribute = widthPercent ? ` style="width: ${widthPercent}%"` : "";
  return `<th${classAttribute}${styleAttribute}>${toMarkup(heading)}</th>`;
}

function renderCells<Column extends ColumnLayout>(
  columns: readonly Column[],
  getContent: (column: Column) => HtmlContent,
): string {
  const cells = columns.map((column) => {
    const startTag = column.isNumeric ? '<td class="numeric">' : "<td>";
    return `${startTag}${toMarkup(getContent(column))}</td>`;
  });
  return cells.join("");
}
