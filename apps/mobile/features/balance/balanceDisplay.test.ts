import { listBalanceChecklist } from "@paytide/shared";
import { expect, it } from "vitest";

import { buildBill, buildBudgetData, buildIncomeSource, TODAY } from "@test/builders";

import { describeBalanceAge, isBalanceStale, listVisibleChecklistItems } from "./balanceDisplay";

const BALANCE = { snapshotId: "snapshot", date: TODAY, balance: 0, includedEventIds: [] };

it.each([
  ["2027-01-11", "checked today"],
  ["2027-01-12", "checked yesterday"],
  ["2027-01-20", "checked 9 days ago"],
])("on %s describes a balance of 11 January as %s", (today, expectedText) => {
  expect(describeBalanceAge(BALANCE, today)).toBe(expectedText);
});

it("does not describe the default starting balance as checked", () => {
  expect(describeBalanceAge({ ...BALANCE, snapshotId: null }, TODAY)).toBe("not entered yet");
});

it("treats a balance as stale from its seventh day", () => {
  expect(isBalanceStale(BALANCE, "2027-01-17")).toBe(false);
  expect(isBalanceStale(BALANCE, "2027-01-18")).toBe(true);
});

it("keeps today's preselected pay in a shortened checklist", () => {
  const lateInvoices = ["Invoice 1", "Invoice 2"].map((name, index) =>
    buildIncomeSource({
      id: `invoice-${index}`,
      name,
      frequency: "once",
      anchorDate: "2027-01-05",
    }),
  );
  const budgetData = buildBudgetData({
    incomeSources: [...lateInvoices, buildIncomeSource({ anchorDate: TODAY })],
    bills: [buildBill()],
  });

  const items = listVisibleChecklistItems(listBalanceChecklist(budgetData, { today: TODAY }), 1);

  expect(items.map(({ event }) => event.name)).toEqual(["Invoice 1", "Wages"]);
});
