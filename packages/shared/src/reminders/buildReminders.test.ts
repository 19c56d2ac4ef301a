import { describe, expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { addDays } from "../calendar";
import { buildReminders, listCurrentReminderItems } from "./buildReminders";

const QUERY = { today: TODAY, reminderLeadDays: 3, bufferAmount: 10_000 };
const oneOffBill = buildBill({ frequency: "once", nextDue: "2027-01-21" });

function buildFundedBudget(fields: Parameters<typeof buildBudgetData>[0]) {
  const balanceSnapshots = [buildBalanceSnapshot({ balance: 900_000_000 })];
  return buildBudgetData({ balanceSnapshots, ...fields });
}

describe("bills", () => {
  it("reminds of a $200 bill shared at 50% with $100 as your share", () => {
    const bill = { ...oneOffBill, amount: 20_000, shared: true, myShare: 50 };

    const reminders = buildReminders(buildFundedBudget({ bills: [bill] }), QUERY);

    expect(reminders).toMatchObject([
      { date: "2027-01-18", title: "Rent due Thu 21 Jan", body: "$100.00 (your share)" },
    ]);
  });

  it("follows an occurrence's new date and amount", () => {
    const billOverrides = [
      buildBillOverride({ dueDate: "2027-01-21", actualDate: "2027-01-25", amount: 31_050 }),
    ];

    const reminders = buildReminders(
      buildFundedBudget({ bills: [oneOffBill], billOverrides }),
      QUERY,
    );

    expect(reminders).toMatchObject([{ date: "2027-01-22", body: "$310.50" }]);
  });

  it.each([
    ["2027-01-12", "Rent due Tue 12 Jan"],
    ["2027-01-11", "Rent due today"],
    ["2027-01-08", "Rent overdue since Fri 8 Jan"],
  ])("reminds today of a bill due on %s", (nextDue, title) => {
    const budgetData = buildFundedBudget({ bills: [{ ...oneOffBill, nextDue }] });

    expect(buildReminders(budgetData, QUERY)).toMatchObject([{ date: TODAY, title }]);
  });

  it.each([
    ["paid", { billOverrides: [buildBillOverride({ dueDate: "2027-01-21", status: "paid" })] }],
    [
      "skipped",
      { billOverrides: [buildBillOverride({ dueDate: "2027-01-21", status: "skipped" })] },
    ],
    [
      "linked to a receipt",
      { transactions: [buildTransaction({ billOccurrenceId: "rent_2027-01-21" })] },
    ],
  ])("omits a bill that is %s", (_, records) => {
    const budgetData = buildFundedBudget({ bills: [oneOffBill], ...records });

    expect(buildReminders(budgetData, QUERY)).toEqual([]);
  });
});

describe("set-asides", () => {
  it("reminds of the missing $400 seven days before a set-aside is due", () => {
    const budgetData = buildFundedBudget({ setAsides: [buildSetAside({ saved: 20_000 })] });

    const reminders = buildReminders(budgetData, { ...QUERY, reminderLeadDays: 7 });

    expect(reminders).toMatchObject([
      {
        date: "2027-01-14",
        title: "Holiday due Thu 21 Jan",
        body: "$400.00 still to put aside, of $600.00",
      },
    ]);
  });

  it.each([{ saved: 60_000 }, { isClosed: true }])("omits a set-aside with %o", (fields) => {
    const budgetData = buildFundedBudget({ setAsides: [buildSetAside(fields)] });

    expect(buildReminders(budgetData, QUERY)).toEqual([]);
  });
});

describe("low balances", () => {
  function buildDip(amount: number) {
    return buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot()],
      incomeSources: [buildIncomeSource({ anchorDate: "2027-01-29" })],
      transactions: [buildTransaction({ date: "2027-01-20", amount })],
    });
  }

  it("reminds once of a run of days under the buffer", () => {
    expect(buildReminders(buildDip(95_000), QUERY)).toMatchObject([
      {
        date: "2027-01-17",
        title: "Low balance Wed 20 Jan",
        body: "$50.00 forecast, under your $100.00 buffer",
      },
    ]);
  });

  it("reminds of an overdraft although the balance is already under the buffer", () => {
    const reminders = buildReminders(buildDip(105_000), { ...QUERY, bufferAmount: 200_000 });

    expect(reminders).toMatchObject([
      { date: "2027-01-17", body: "Forecast to be $50.00 overdrawn" },
    ]);
  });

  it("does not count a balance equal to the buffer", () => {
    expect(buildReminders(buildDip(90_000), QUERY)).toEqual([]);
  });
});

describe("grouping", () => {
  const weeklyBills = Array.from({ length: 200 }, (_, index) =>
    buildBill({ id: `bill-${index}`, amount: 1_000, nextDue: addDays("2027-01-14", index % 7) }),
  );

  it("joins a day's items and keeps each amount", () => {
    const budgetData = buildFundedBudget({
      bills: [oneOffBill, { ...oneOffBill, id: "phone", name: "Phone", amount: 5_900 }],
      setAsides: [buildSetAside()],
    });

    const [reminder] = buildReminders(budgetData, QUERY);

    expect(reminder?.title).toBe("2 bills, $359.00 · 1 set-aside");
    expect(reminder?.body.split("\n")).toEqual([
      "Holiday due Thu 21 Jan: $600.00 still to put aside, of $600.00",
      "Rent due Thu 21 Jan: $300.00",
      "Phone due Thu 21 Jan: $59.00",
    ]);
  });

  it("fits 200 bills into 64 reminders, the last of which asks to open the app", () => {
    const reminders = buildReminders(buildFundedBudget({ bills: weeklyBills }), QUERY);

    expect(reminders).toHaveLength(64);
    expect(reminders[63]).toMatchObject({
      date: "2027-03-15",
      title: "Open Paytide to keep your reminders coming",
    });
  });

  it("has every occurrence of 200 weekly bills for the nine weeks before the final reminder", () => {
    const reminders = buildReminders(buildFundedBudget({ bills: weeklyBills }), QUERY);

    const itemIds = reminders.flatMap(({ items }) => items.map(({ id }) => id));
    expect([itemIds.length, new Set(itemIds).size]).toEqual([1_800, 1_800]);
  });

  it("totals the bills that do not fit in the text", () => {
    const [reminder] = buildReminders(buildFundedBudget({ bills: weeklyBills }), QUERY);

    expect(reminder?.title).toBe("29 bills, $290.00");
    expect(reminder?.body.split("\n").slice(20)).toEqual(["Also: 9 bills, $90.00"]);
  });

  it("ends a yearly bill's reminders with the request to open the app", () => {
    const bills = [buildBill({ frequency: "yearly", nextDue: "2028-01-10" })];

    expect(buildReminders(buildFundedBudget({ bills }), QUERY)).toMatchObject([
      { date: "2028-01-07", body: "$300.00" },
      { date: "2029-01-07", items: [] },
    ]);
  });
});

it.each([-64, 1.5, NaN])("rejects reminderLeadDays of %d", (reminderLeadDays) => {
  expect(() => buildReminders(buildBudgetData(), { ...QUERY, reminderLeadDays })).toThrow(
    `reminderLeadDays ${reminderLeadDays} is not a non-negative integer`,
  );
});

it("lists as current only the items within the lead days, soonest first", () => {
  const budgetData = buildFundedBudget({
    bills: [buildBill({ nextDue: "2027-01-12" })],
    setAsides: [
      buildSetAside({ dueDate: "2027-01-14" }),
      buildSetAside({ id: "rego", name: "Rego", dueDate: "2027-01-15" }),
    ],
  });

  const items = listCurrentReminderItems(budgetData, QUERY);

  expect(items.map(({ name }) => name)).toEqual(["Rent", "Holiday"]);
});
