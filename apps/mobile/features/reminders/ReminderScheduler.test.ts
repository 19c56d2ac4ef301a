import {
  getLocalDate,
  REMINDER_ITEM_SEARCHES,
  userSettingsSchema,
  type Bill,
} from "@paytide/shared";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { FakePushService } from "@dev/fakes/FakePushService";
import { buildBill, buildBudgetData } from "@test/builders";
import { MemoryStorage } from "@test/fakes/MemoryStorage";

import { ReminderScheduler } from "./ReminderScheduler";

const laterBill = buildBill({ frequency: "once", nextDue: "2027-01-21" });
const imminentBill = { ...laterBill, id: "phone", name: "Phone", nextDue: "2027-01-12" };

let push: FakePushService;
let storage: MemoryStorage;
let scheduler: ReminderScheduler;

beforeEach(() => {
  vi.setSystemTime("2027-01-11T02:00Z");
  push = new FakePushService();
  storage = new MemoryStorage();
  scheduler = new ReminderScheduler(push, storage);
});

afterEach(() => vi.useRealTimers());

function scheduleBills(bills: Bill[], { budgetId = "owner", reminderLeadDays = 3 } = {}) {
  const budget = { id: budgetId, startingBalance: 10_000_000 };
  const budgetData = buildBudgetData({ budget, bills });
  const settings = userSettingsSchema.parse({ reminderLeadDays });
  const query = { ...settings, today: getLocalDate(new Date(), budgetData.budget.timezone) };
  const items = REMINDER_ITEM_SEARCHES.flatMap((searchItems) => searchItems(budgetData, query));
  return scheduler.updateNotifications({ budget: budgetData.budget, settings, items });
}

function deliverUntil(time: string) {
  vi.setSystemTime(time);
  push.deliverDue(new Date());
}

function listPendingTitles() {
  return push.listPending().map(({ title }) => title);
}

it("replaces a notification when its bill's amount changes", async () => {
  await scheduleBills([laterBill]);

  await scheduleBills([{ ...laterBill, amount: 32_000 }]);

  expect(push.listPending()).toMatchObject([{ body: "$320.00", route: "/bill/rent" }]);
});

it("makes no call when no reminder changed", async () => {
  await scheduleBills([laterBill]);
  push.calls.length = 0;

  await scheduleBills([{ ...laterBill, category: "Housing" }]);

  expect(push.calls).toEqual([]);
});

it("writes nothing to storage when no reminder changed", async () => {
  await scheduleBills([laterBill]);
  const setItem = vi.spyOn(storage, "setItem");

  await scheduleBills([{ ...laterBill, category: "Housing" }]);

  expect(setItem).not.toHaveBeenCalled();
});

it("cancels a deleted bill's notification from an earlier launch", async () => {
  await scheduleBills([laterBill]);
  scheduler = new ReminderScheduler(push, storage);

  await scheduleBills([]);

  expect(listPendingTitles()).toEqual([]);
});

it("joins the late reminders from a run of edits into one", async () => {
  await scheduleBills([imminentBill]);
  deliverUntil("2027-01-11T02:00:30Z");

  await scheduleBills([imminentBill, { ...imminentBill, id: "gas" }]);

  expect(push.listPending()).toMatchObject([{ title: "2 bills, $600.00", route: "/reminders" }]);
});

it("does not repeat a delivered reminder after a restart and an edit", async () => {
  await scheduleBills([imminentBill]);
  deliverUntil("2027-01-11T03:00Z");
  scheduler = new ReminderScheduler(push, storage);

  await scheduleBills([
    { ...imminentBill, amount: 6_000 },
    { ...imminentBill, id: "gas", name: "Gas" },
  ]);

  expect(listPendingTitles()).toEqual(["Gas due Tue 12 Jan"]);
});

it("does not repeat a delivered reminder when the lead days shrink", async () => {
  await scheduleBills([laterBill], { reminderLeadDays: 7 });
  deliverUntil("2027-01-15T02:00Z");

  await scheduleBills([laterBill], { reminderLeadDays: 1 });

  expect(listPendingTitles()).toEqual([]);
});

it("does not repeat the reminder of a bill that stays overdue for months", async () => {
  await scheduleBills([imminentBill]);
  deliverUntil("2027-06-01T02:00Z");

  await scheduleBills([imminentBill]);

  expect(listPendingTitles()).toEqual([]);
});

it("keeps a notification that the phone is late in showing", async () => {
  await scheduleBills([laterBill]);
  vi.setSystemTime("2027-01-17T22:05Z");

  await scheduleBills([laterBill]);

  expect(push.listPending()).toMatchObject([{ fireTime: Date.parse("2027-01-17T22:00Z") }]);
});

it("sends a reminder that was missed without permission once that is granted", async () => {
  push.permission = { status: "denied", canAskAgain: true };
  await scheduleBills([laterBill]);
  deliverUntil("2027-01-19T02:00Z");
  await push.register();

  await scheduleBills([laterBill]);

  expect(listPendingTitles()).toEqual(["Rent due Thu 21 Jan"]);
});

it("holds only the new budget's notifications after a switch", async () => {
  await scheduleBills([laterBill]);

  await scheduleBills([imminentBill], { budgetId: "partner" });

  expect(listPendingTitles()).toEqual(["Phone due Tue 12 Jan"]);
});

it("sends only the reminders that were missed on switching back", async () => {
  await scheduleBills([imminentBill, laterBill]);
  deliverUntil("2027-01-11T03:00Z");
  await scheduleBills([], { budgetId: "partner" });
  deliverUntil("2027-01-19T02:00Z");

  await scheduleBills([imminentBill, laterBill]);

  expect(listPendingTitles()).toEqual(["Rent due Thu 21 Jan"]);
});

it("leaves nothing behind when cleared during an update", async () => {
  await Promise.all([scheduleBills([laterBill]), scheduler.clearNotifications()]);

  expect(listPendingTitles()).toEqual([]);
  expect(await storage.listKeys("")).toEqual([]);
});

it("schedules a notification on the next update after the phone refused it", async () => {
  vi.spyOn(push, "schedule").mockRejectedValueOnce(new Error("Alarm refused"));
  await expect(scheduleBills([laterBill])).rejects.toThrow("Alarm refused");

  await scheduleBills([laterBill]);

  expect(listPendingTitles()).toEqual(["Rent due Thu 21 Jan"]);
});
