import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "@test/builders";

import {
  buildWidgetEntries,
  computeWidgetFigures,
  listWidgetDates,
  selectWidgetContent,
} from "./widgetEntries";

/** $1,000 on Monday, `bill` on Thursday, $800 of pay on Friday and a $100 buffer. */
function buildEntries({ bill = buildBill(), today = TODAY } = {}) {
  const budgetData = buildBudgetData({
    bills: [bill],
    incomeSources: [buildIncomeSource()],
    balanceSnapshots: [buildBalanceSnapshot()],
  });
  const dailyFigures = listWidgetDates(today).map((date) =>
    computeWidgetFigures(budgetData, date, { bufferAmount: 10_000, currencySymbol: "$" }),
  );
  return buildWidgetEntries(dailyFigures, { today, timeZone: "Australia/Sydney" });
}

it("shows today's safe-to-spend and the elapsed part of the cycle", () => {
  expect(selectWidgetContent(buildEntries(), new Date("2027-01-11T02:00Z"))).toEqual({
    amountText: "$600.00",
    statusLevel: "green",
    noteText: "Covered to payday",
    hasLaterShortfall: false,
    cycleText: "4 days to payday",
    elapsedFraction: 3 / 7,
  });
});

it.each([
  ["2027-01-14T12:59Z", { amountText: "$600.00", cycleText: "Payday is tomorrow" }],
  ["2027-01-14T13:00Z", { amountText: "$1,100.00", elapsedFraction: 0 }],
])("changes to payday's figures at midnight in the budget's zone: %s", (now, expected) => {
  expect(selectWidgetContent(buildEntries(), new Date(now))).toMatchObject(expected);
});

it("names a later shortfall and its date", () => {
  const bill = buildBill({ frequency: "once", nextDue: "2027-01-22", amount: 150_000 });

  const [entry] = buildEntries({ bill });

  expect(entry?.content).toMatchObject({
    noteText: "Keep $700 of this for bills on 22 Jan",
    hasLaterShortfall: true,
  });
});

it("asks to open the app after a fortnight", () => {
  expect(buildEntries().at(-1)).toEqual({
    startTime: Date.parse("2027-01-25T13:00Z"),
    content: { message: "Open Paytide to see today's amount" },
  });
});

it.each([
  ["2027-04-04", ["2027-04-03T13:00Z", "2027-04-04T14:00Z"]],
  ["2027-10-03", ["2027-10-02T14:00Z", "2027-10-03T13:00Z"]],
])("starts entries at midnight across the daylight-saving change of %s", (today, expected) => {
  const entries = buildEntries({ today }).slice(0, 2);

  expect(entries.map(({ startTime }) => startTime)).toEqual(expected.map(Date.parse));
});
