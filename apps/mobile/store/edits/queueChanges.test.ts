import { buildDeleteChange, type RecordChange } from "@paytide/shared";
import { describe, expect, it, vi } from "vitest";

import { buildBill, buildBudgetData, buildTransaction } from "@test/builders";
import { buildExpenseHistory } from "@test/sync/buildExpenseHistory";
import {
  buildExpenseChange,
  buildLogbookChange,
  buildRentChange,
  RENT_FIELDS,
} from "@test/sync/changeBuilders";
import { TestEnvironment, type TestDevice } from "@test/sync/TestDevice";

import { MESSAGES } from "../messages";

async function saveAndUndo(device: TestDevice, changes: RecordChange[]) {
  const result = await device.saveChanges(changes);
  expect.assert(result.ok);
  await device.saveChanges(result.undoChanges);
}

describe("saving", () => {
  it("publishes an action's changes once, and not again on confirmation", async () => {
    const device = await new TestEnvironment().startDevice();
    const publishedData = new Set();
    device.engine.store.subscribe(({ budgetData }) => publishedData.add(budgetData));

    await device.saveChanges([buildRentChange({ amount: 1 }), buildExpenseChange("coffee")]);

    expect(device.getState().syncStatus.unsentCount).toBe(0);
    expect(publishedData.size).toBe(1);
  });

  it("keeps the identity of unchanged collections and records", async () => {
    const budgetData = buildBudgetData({
      bills: [buildBill(), buildBill({ id: "power" })],
      transactions: [buildTransaction()],
    });
    const device = await new TestEnvironment({ budgetData }).startDevice();
    const previousData = device.getState().budgetData;

    await device.saveChanges([buildRentChange({ amount: 1 })]);

    expect(device.getState().budgetData.transactions).toBe(previousData.transactions);
    expect(device.getState().budgetData.bills[1]).toBe(previousData.bills[1]);
  });

  it("writes only the edited record, its queue entry and the sync position", async () => {
    const budgetData = buildExpenseHistory(500);
    const device = await new TestEnvironment({ budgetData }).startDevice();
    const setItems = vi.spyOn(device.storage, "setItems");

    await device.saveChanges([buildExpenseChange("expense7", 1)]);

    const writtenKeys = setItems.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    expect(new Set(writtenKeys)).toEqual(
      new Set([
        expect.stringMatching(/^paytide:users:owner:actions:/),
        "paytide:users:owner:account",
        "paytide:users:owner:budgets:owner:records:transaction:expense7",
        "paytide:users:owner:budgets:owner:cursor",
      ]),
    );
  });

  it("stores none of an action when one change is invalid, and names the cause", async () => {
    const device = await new TestEnvironment().startDevice();

    const result = await device.saveChanges([
      buildExpenseChange("coffee"),
      buildRentChange({ name: " " }),
    ]);

    expect(result).toEqual({ ok: false, userMessage: "Enter a name." });
    expect(device.getState().budgetData.transactions).toEqual([]);
  });

  it("refuses the 2,001st bill while offline", async () => {
    const bills = Array.from({ length: 2_000 }, (_, index) => buildBill({ id: `bill${index}` }));
    const device = await new TestEnvironment({
      budgetData: buildBudgetData({ bills }),
    }).startDevice();
    await device.setOnline(false);

    const result = await device.saveChanges([buildRentChange(RENT_FIELDS)]);

    expect(result).toEqual({
      ok: false,
      userMessage: "A budget holds up to 2,000 bills. Delete one to add another.",
    });
  });

  it("refuses a logbook on the free tier without a request", async () => {
    const device = await new TestEnvironment().startDevice();

    const result = await device.saveChanges([buildLogbookChange()]);

    expect(result).toEqual({
      ok: false,
      userMessage: "Changing a logbook needs Paytide Plus or Pro.",
    });
    expect(device.transport.applyEditsCallCount).toBe(0);
  });

  it("refuses an edit of a record that another device deleted", async () => {
    const environment = new TestEnvironment();
    const device = await environment.startDevice();
    const otherDevice = await environment.startDevice();
    await otherDevice.saveChanges([buildDeleteChange("bill", "rent")]);

    const result = await device.saveChanges([buildRentChange({ amount: 1 })]);

    expect(result).toEqual({ ok: false, userMessage: MESSAGES.recordDeleted });
  });

  it("refuses an out-of-range setting", async () => {
    const device = await new TestEnvironment().startDevice();

    const result = await device.saveSettings({ reminderLeadDays: 31 });

    expect(result).toEqual({ ok: false, userMessage: "Enter 0 to 30 days." });
  });
});

describe("undo", () => {
  it.each([
    ["an edit", [buildRentChange({ amount: 1, endDate: "2027-06-30" })]],
    ["a creation", [buildExpenseChange("coffee")]],
    ["a deletion", [buildDeleteChange("bill", "rent")]],
    ["the deletion of a category cap", [buildDeleteChange("categoryCap", "cap_fuel")]],
    ["two changes to one field", [buildRentChange({ amount: 1 }), buildRentChange({ amount: 2 })]],
  ])("reverses %s", async (_, changes) => {
    const budgetData = buildBudgetData({
      bills: [buildBill(), buildBill({ id: "power" })],
      categoryCaps: [{ id: "cap_fuel", category: "Fuel", amount: 10_000 }],
    });
    const device = await new TestEnvironment({ budgetData }).startDevice();

    await saveAndUndo(device, changes);

    expect(device.getState().budgetData).toEqual(budgetData);
  });

  it("resets a new override instead of deleting it", async () => {
    const device = await new TestEnvironment().startDevice();
    const fields = { billId: "rent", dueDate: "2027-01-14", status: "skipped" } as const;

    await saveAndUndo(device, [
      { recordType: "billOverride", recordId: "rent_2027-01-14", fields },
    ]);

    expect(device.getState().budgetData.billOverrides).toMatchObject([{ status: "due" }]);
  });
});
