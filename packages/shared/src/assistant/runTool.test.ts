import { expect, it } from "vitest";

import { buildToolContext } from "@test/assistantBuilders";
import { buildBill, buildSetAside, buildTransaction, TODAY } from "@test/builders";

import type { BudgetData } from "../model";
import { runTool } from "./runTool";

function callTool(name: string, toolArguments: object, collections?: Partial<BudgetData>) {
  return runTool(buildToolContext(collections), name, JSON.stringify(toolArguments));
}

it("returns safe-to-spend as formatted text", () => {
  const { result } = callTool("get_safe_to_spend", {});

  expect(result).toMatchObject({ safeToSpend: "$600", perDay: "$150", untilDate: "Fri 15 Jan" });
});

it("rounds the daily amount down to whole dollars, as Home does", () => {
  const { result } = callTool("get_safe_to_spend", {}, { transactions: [buildTransaction()] });

  expect(result).toMatchObject({ safeToSpend: "$550", perDay: "$137" });
});

it("forecasts to a date", () => {
  const { result } = callTool("get_forecast", { endDate: "2027-01-22" });

  expect(result).toMatchObject({
    end: { balance: "$2,000" },
    lowest: { balance: "$700", date: "Thu 14 Jan" },
  });
});

it("leaves transfers out of spending", () => {
  const transactions = [
    buildTransaction(),
    buildTransaction({ id: "transfer", category: "Transfer", amount: -90_000 }),
  ];

  const { result } = callTool(
    "get_spending_by_category",
    { startDate: TODAY, endDate: TODAY },
    { transactions },
  );

  expect(result).toEqual({
    period: "11 Jan",
    total: "$50",
    categories: [{ name: "Groceries", spent: "$50", transactionCount: 1, capPerPayCycle: null }],
  });
});

it("totals the user's share of every bill but lists only 20", () => {
  const bills = [buildBill({ shared: true, myShare: 50 })];

  const { result } = callTool("list_upcoming_bills", { endDate: "2028-01-11" }, { bills });

  expect(result).toMatchObject({ billCount: 52, total: "$7,800" });
  expect(result).toHaveProperty("earliestBills.length", 20);
});

it("lists a set-aside's progress", () => {
  const { result } = callTool(
    "list_set_asides",
    {},
    { setAsides: [buildSetAside({ saved: 20_000 })] },
  );

  expect(result).toMatchObject({ setAsides: [{ name: "Holiday", saved: "$200", perPay: "$400" }] });
});

it("divides a savings target among paydays and offers the set-aside", () => {
  const output = callTool("plan_savings_target", {
    name: "Bali",
    dollars: "$1,000",
    dueDate: "2027-01-31",
  });

  expect(output).toMatchObject({
    result: { payCount: 3, perPay: "$333.34", unaffordablePart: null },
    offer: { type: "setAside", name: "Bali", amount: 100_000, date: "2027-01-31" },
  });
});

it("reports the part of a savings target that the forecast cannot fund", () => {
  const { result } = callTool("plan_savings_target", {
    name: "Bali",
    dollars: "3000",
    dueDate: "2027-01-31",
  });

  expect(result).toMatchObject({ unaffordablePart: "$600" });
});

it.each([
  { dollars: "600", date: TODAY, verdict: "affordable" },
  { dollars: "600.01", date: TODAY, verdict: "belowBuffer" },
  { dollars: "700.01", date: TODAY, verdict: "overdrawn" },
  { dollars: "1100", date: "2027-01-16", verdict: "affordable" },
  { dollars: "1100", date: "2032-01-11", verdict: "affordable" },
])("rates $dollars on $date as $verdict", ({ verdict, ...purchase }) => {
  const { result } = callTool("check_purchase", { name: "Laptop", ...purchase });

  expect(result).toMatchObject({ verdict });
});

it.each([
  { date: TODAY, dueDate: "2027-01-21", target: 60_000 },
  { date: "2027-01-16", dueDate: "2027-01-31", target: 240_000 },
])("warns when a purchase on $date needs a set-aside's money", ({ date, ...setAside }) => {
  const setAsides = [buildSetAside(setAside)];

  const { result } = callTool(
    "check_purchase",
    { name: "Laptop", dollars: "500", date },
    { setAsides },
  );

  expect(result).toMatchObject({ verdict: "usesReservedMoney" });
});

it.each([
  ["constructor", "{}", /does not exist/],
  ["get_forecast", '{"endDate":', /JSON/],
  ["get_forecast", "{}", /endDate/],
  ["get_forecast", '{"endDate":"2027-01-10"}', /outside the forecast/],
  ["get_forecast", '{"endDate":"2032-01-12"}', /outside the forecast/],
  ["get_spending_by_category", '{"startDate":"2027-01-10","endDate":"2027-01-09"}', /is before/],
  ["check_purchase", '{"name":"TV","dollars":"-5","date":"2027-01-11"}', /not an amount/],
])("returns an error for %s with %s", (name, argumentsJson, pattern) => {
  const output = runTool(buildToolContext(), name, argumentsJson);

  expect(output).toEqual({ result: { error: expect.stringMatching(pattern) } });
});
