import type { TableColumn } from "../../documents";
import type { Cents } from "../../model";
import { sumCents } from "../../money";

/** Returns a column of amounts whose total is their sum over `rows`. */
export function buildSumColumn<Row>(
  heading: string,
  rows: readonly Row[],
  getAmount: (row: Row) => Cents,
  formatAmount: (amount: Cents) => string,
): TableColumn<Row> {
  return {
    heading,
    isNumeric: true,
    renderCell: (row) => formatAmount(getAmount(row)),
    total: formatAmount(sumCents(rows, getAmount)),
  };
}
