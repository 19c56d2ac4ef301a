import { buildBill, buildBudgetData, TODAY } from "@test/builders";
import { expect, it } from "vitest";

import { renderPrintableReport } from "./renderPrintableReport";

const bills = Array.from({ length: 120 }, (_bill, index) => buildBill({ id: `bill-${index}` }));
const budgetData = buildBudgetData({ bills });
const FIVE_YEARS = { today: TODAY, startDate: TODAY, endDate: "2032-01-11" };

it("refuses a timeline that is too long to print", () => {
  expect(() => renderPrintableReport(budgetData, FIVE_YEARS)).toThrow(
    "31,320 items are too many for one PDF",
  );
});

it("renders the same range without its timeline", () => {
  const html = renderPrintableReport(budgetData, { ...FIVE_YEARS, sections: ["cycles"] });

  expect(html).toContain("$9,396,000.00");
});
