import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildRoster,
  buildSetAside,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { parseBudgetData, userSettingsSchema } from "../model";
import { renderBudgetCsv, renderBudgetJson } from "./budgetExport";

const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildRoster()],
  bills: [buildBill({ frequency: "fourWeekly", shared: true, myShare: 50, active: false })],
  setAsides: [buildSetAside({ saved: 20_000 })],
  transactions: [
    buildTransaction(),
    buildTransaction({ id: "refund", date: "2027-01-02", vendor: "Kmart", amount: -1_250 }),
  ],
});

it("exports JSON that parses back to the same budget", () => {
  const json = renderBudgetJson({
    exportedOn: TODAY,
    settings: userSettingsSchema.parse({}),
    budgetData,
  });

  expect(parseBudgetData(JSON.parse(json).budgetData)).toEqual(budgetData);
});

it("exports CSV by type and date, with money out as negative dollars", () => {
  expect(renderBudgetCsv(budgetData).split("\r\n")).toEqual([
    "\uFEFFType,Date,Name,Amount,Category,Repeats,Notes",
    "Balance,2027-01-11,,1000.00,,,",
    "Income,2027-01-21,Mine roster,650.00,,roster,Per shift",
    "Bill,2027-01-14,Rent,-300.00,Other,four-weekly,Your share 50%. Paused",
    "Set-aside,2027-01-21,Holiday,200.00,,,Target $600.00",
    "Transaction,2027-01-02,Kmart,12.50,Groceries,,",
    "Transaction,2027-01-11,Woolworths,-50.00,Groceries,,",
  ]);
});

it("keeps a name that looks like a formula as text", () => {
  const csv = renderBudgetCsv(buildBudgetData({ bills: [buildBill({ name: "=1+1" })] }));

  expect(csv).toContain(`"'=1+1"`);
});
