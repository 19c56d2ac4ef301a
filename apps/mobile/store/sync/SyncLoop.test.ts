import { buildDeleteChange } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import { buildBill, buildBudgetData, buildTransaction } from "@test/builders";
import { OWNER, PARTNER } from "@test/fakes/createSyncServices";
import { flushPromises } from "@test/fakes/FakeClock";
import { buildExpenseChange, buildRentChange, RENT_FIELDS } from "@test/sync/changeBuilders";
import { TestEnvironment } from "@test/sync/TestDevice";

const YEAR_MS = 365 * 24 * 3_600_000;

async function startTwoDevices(environment = new TestEnvironment()) {
  return {
    environment,
    phone: await environment.startDevice(),
    tablet: await environment.startDevice(),
  };
}

function buildTransactions(count: number) {
  return Array.from({ length: count }, (_, index) => buildTransaction({ id: `expense${index}` }));
}

describe("merging", () => {
  it("keeps concurrent edits of different fields, although each form saves every field", async () => {
    const { phone, tablet } = await startTwoDevices();
    await phone.setOnline(false);
    await phone.saveChanges([buildRentChange({ ...RENT_FIELDS, name: "Unit" })]);
    await tablet.saveChanges([buildRentChange({ ...RENT_FIELDS, amount: 32_000 })]);

    await phone.setOnline(true);

    expect(tablet.getState().budgetData.bills).toMatchObject([{ name: "Unit", amount: 32_000 }]);
  });

  it("keeps the later edit of a field when the earlier one arrives last", async () => {
    const { environment, phone, tablet } = await startTwoDevices();
    await phone.setOnline(false);
    await phone.saveChanges([buildRentChange({ amount: 1 })]);
    await environment.clock.advanceTime(1_000);
    await tablet.saveChanges([buildRentChange({ amount: 2 })]);

    await phone.setOnline(true);

    expect(phone.getState().budgetData.bills).toMatchObject([{ amount: 2 }]);
  });

  it("does not restore a deleted record through a later offline edit", async () => {
    const { environment, phone, tablet } = await startTwoDevices();
    await phone.setOnline(false);
    await tablet.saveChanges([buildDeleteChange("bill", "rent")]);
    await environment.clock.advanceTime(1_000);
    await phone.saveChanges([buildRentChange({ amount: 1 })]);

    await phone.setOnline(true);

    expect(phone.getState().budgetData.bills).toEqual([]);
  });

  it.each([YEAR_MS, -YEAR_MS])(
    "keeps the order of edits with a clock skew of %i ms",
    async (clockSkewMs) => {
      const { phone, tablet } = await startTwoDevices();
      phone.clockSkewMs = clockSkewMs;

      await tablet.saveChanges([buildRentChange({ amount: 1, name: "Tablet" })]);
      await phone.saveChanges([buildRentChange({ amount: 2, name: "Phone" })]);
      await tablet.saveChanges([buildRentChange({ amount: 3 })]);

      expect(tablet.getState().budgetData.bills).toMatchObject([{ amount: 3, name: "Phone" }]);
    },
  );

  it("merges user settings per field", async () => {
    const { phone, tablet } = await startTwoDevices();
    await phone.setOnline(false);
    await phone.saveSettings({ bufferAmount: 10_000 });
    await tablet.saveSettings({ reminderLeadDays: 7 });

    await phone.setOnline(true);

    expect(tablet.getState().settings).toMatchObject({ bufferAmount: 10_000, reminderLeadDays: 7 });
  });
});

describe("requests", () => {
  it("sends an action of 301 edits in four calls", async () => {
    const transactions = buildTransactions(301);
    const environment = new TestEnvironment({ budgetData: buildBudgetData({ transactions }) });
    const device = await environment.startDevice();

    await device.saveChanges(transactions.map(({ id }) => buildDeleteChange("transaction", id)));

    expect(environment.server.getBudgetData(OWNER.id)?.transactions).toEqual([]);
    expect(device.transport.applyEditsCallCount).toBe(4);
  });

  it("fetches no page for its own edit or after a restart", async () => {
    const device = await new TestEnvironment().startDevice();
    device.transport.fetchedPageCount = 0;

    await device.saveChanges([buildExpenseChange("coffee")]);
    await device.restartApp();

    expect(device.transport.fetchedPageCount).toBe(0);
  });

  it("reports progress after each page of a first sync", async () => {
    const budgetData = buildBudgetData({ transactions: buildTransactions(1_199) });
    const device = await new TestEnvironment({ budgetData }).startDevice(null);
    const loadedCounts = new Set();
    device.engine.store.subscribe(({ syncStatus }) =>
      loadedCounts.add(syncStatus.firstSyncProgress?.loadedCount),
    );

    device.auth.setUser(OWNER);
    await flushPromises();

    expect(loadedCounts).toEqual(new Set([0, 500, 1_000, undefined]));
  });
});

describe("a refusal", () => {
  async function holdPartnerEdit() {
    const environment = new TestEnvironment({ tier: "pro" });
    environment.server.setPartners(OWNER.id, [PARTNER.id]);
    const device = await environment.startDevice(PARTNER);
    await device.setOnline(false);
    await device.saveChanges([buildRentChange({ amount: 1 })]);
    environment.server.setTier(OWNER.id, "free");
    await device.setOnline(true);
    return { environment, device };
  }

  it("rolls back only the refused action, and tells the user", async () => {
    const bills = Array.from({ length: 1_999 }, (_, index) => buildBill({ id: `bill${index}` }));
    const { phone, tablet } = await startTwoDevices(
      new TestEnvironment({ budgetData: buildBudgetData({ bills }) }),
    );
    await phone.setOnline(false);
    await phone.saveChanges([buildRentChange(RENT_FIELDS), buildExpenseChange("bond")]);
    await phone.saveChanges([buildExpenseChange("coffee")]);
    await tablet.saveChanges([{ recordType: "bill", recordId: "last", fields: RENT_FIELDS }]);

    await phone.setOnline(true);

    expect(phone.getState().budgetData.transactions).toMatchObject([{ id: "coffee" }]);
    expect(phone.shownErrors).toEqual([
      "A change was undone. A budget holds up to 2,000 bills. Delete one to add another.",
    ]);
  });

  it("holds an edit across a restart when the subscription has lapsed", async () => {
    const { device } = await holdPartnerEdit();

    await device.restartApp();

    expect(device.getState()).toMatchObject({
      access: { isReadOnly: true },
      budgetData: { bills: [{ amount: 30_000 }] },
      syncStatus: { heldCount: 1, unsentCount: 0 },
    });
  });

  it("sends a held edit on retry after a renewal", async () => {
    const { environment, device } = await holdPartnerEdit();
    environment.server.setTier(OWNER.id, "pro");

    await device.engine.syncActions.retryHeldEdits();
    await flushPromises();

    expect(environment.server.getBudgetData(OWNER.id)?.bills).toMatchObject([{ amount: 1 }]);
  });

  it("drops a held edit that the user discards", async () => {
    const { device } = await holdPartnerEdit();

    await device.engine.syncActions.discardHeldEdits();

    expect(device.getState().syncStatus).toMatchObject({ heldCount: 0, unsentCount: 0 });
  });
});
