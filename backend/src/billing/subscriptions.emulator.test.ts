import { randomUUID } from "node:crypto";

import { budgetHeaderSchema, getBudgetAccess } from "@paytide/shared";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { buildBudgetData } from "@test/builders";
import { getOutcome } from "@test/emulator/requestOutcomes";
import { createTestUser, runCallable, type TestUser } from "@test/emulator/runCallable";

import { deleteUserData } from "../accounts/deleteUserData";
import { createHashedId } from "../database/references";
import type { PurchaseVerifier, StoreSubscription } from "./PurchaseVerifier";
import { createRefreshSubscriptions } from "./refreshSubscriptions";
import { createVerifyPurchase } from "./verifyPurchase";

const { firestore } = getEmulatorAdmin();
const subscriptionsByToken = new Map<string, StoreSubscription>();
const fetchSubscription = vi.fn<PurchaseVerifier["fetchSubscription"]>();
const dependencies = {
  firestore,
  getNow: () => now,
  getPurchaseVerifier: () => ({ fetchSubscription }),
};
let now: Date;
let owner: TestUser;

beforeEach(async () => {
  // In the past, so that no other suite's purchase is due for a check.
  now = new Date("2020-01-11");
  owner = await createTestUser({ budgetData: buildBudgetData() });
  fetchSubscription
    .mockReset()
    .mockImplementation(async (token) => subscriptionsByToken.get(token) ?? null);
});

function addSubscription(fields: Partial<StoreSubscription> = {}) {
  const token = randomUUID();
  const subscription: StoreSubscription = {
    id: token,
    token,
    tier: "pro",
    expiresAt: new Date("2020-02-11"),
    willRenew: false,
    ...fields,
  };
  subscriptionsByToken.set(token, subscription);
  onTestFinished(async () => {
    await firestore.doc(`purchases/${createHashedId("playStore", token)}`).delete();
  });
  return subscription;
}

function verifyPurchase(user: TestUser, { token }: { token: string }) {
  return runCallable(createVerifyPurchase(dependencies), user, { store: "playStore", token });
}

async function subscribeOwner(fields: Partial<StoreSubscription> = {}) {
  const subscription = addSubscription(fields);
  await verifyPurchase(owner, subscription);
  return subscription;
}

async function runRefresh(scheduleTime: string) {
  now = new Date(scheduleTime);
  await createRefreshSubscriptions(dependencies).run({ scheduleTime });
}

async function readBudgetTier() {
  const header = budgetHeaderSchema.parse(
    (await firestore.doc(`budgets/${owner.id}`).get()).data(),
  );
  return getBudgetAccess(header, owner.id, now).tier;
}

describe("verifyPurchase", () => {
  it("writes the tier and its expiry on the user and their budget", async () => {
    await subscribeOwner();

    const snapshots = await firestore.getAll(
      firestore.doc(`users/${owner.id}`),
      firestore.doc(`budgets/${owner.id}`),
    );
    expect(snapshots.map((snapshot) => snapshot.data())).toMatchObject([
      { tier: "pro", tierExpiresAt: "2020-02-11T00:00:00.000Z", settings: {} },
      { ownerTier: "pro", ownerTierExpiresAt: "2020-02-11T00:00:00.000Z" },
    ]);
  });

  it("refuses a token that the store does not know", async () => {
    expect(await getOutcome(verifyPurchase(owner, { token: "unknown" }))).toBe("invalidPurchase");
  });

  it("binds a purchase to one of two users who claim it at once", async () => {
    const subscription = addSubscription();
    const users = [owner, await createTestUser()];

    // The emulator can fail a contended query with an error that the SDK does not retry.
    const outcomes = await Promise.all(
      users.map((user) =>
        getOutcome(
          verifyPurchase(user, subscription).catch(() => verifyPurchase(user, subscription)),
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(["accepted", "purchaseInUse"]);
  });

  it("lets another user take over a subscription that lapsed and was bought again", async () => {
    const subscription = await subscribeOwner();
    now = new Date("2020-06-01");
    subscription.expiresAt = new Date("2020-07-01");

    expect(await verifyPurchase(await createTestUser(), subscription)).toEqual({ tier: "pro" });
    expect(await readBudgetTier()).toBe("free");
  });

  it("keeps Pro when the Plus purchase that it replaced is sent again", async () => {
    const plusSubscription = await subscribeOwner({
      tier: "plus",
      expiresAt: new Date("2020-02-20"),
    });
    await subscribeOwner();

    expect(await verifyPurchase(owner, plusSubscription)).toEqual({ tier: "pro" });
  });

  it("prefers a current Plus to a lapsed Pro", async () => {
    await subscribeOwner({ tier: "plus" });

    await subscribeOwner({ expiresAt: new Date("2020-01-01") });

    expect(await readBudgetTier()).toBe("plus");
  });
});

describe("refreshSubscriptions", () => {
  it("applies a renewal", async () => {
    const subscription = await subscribeOwner({ willRenew: true });
    subscription.expiresAt = new Date("2020-03-11");

    await runRefresh("2020-02-11T00:15:00Z");

    now = new Date("2020-03-10");
    expect(await readBudgetTier()).toBe("pro");
  });

  it.each([
    ["2020-02-11T00:45:00Z", "pro"],
    ["2020-02-11T01:00:00Z", "free"],
  ])("at %s gives %s while a renewal due at midnight is missing", async (time, expected) => {
    await subscribeOwner({ willRenew: true });

    await runRefresh(time);

    expect(await readBudgetTier()).toBe(expected);
  });

  it("applies a refund within six hours", async () => {
    const subscription = await subscribeOwner();
    subscription.expiresAt = new Date("2020-01-11T01:00:00Z");

    await runRefresh("2020-01-11T06:00:00Z");

    expect(await readBudgetTier()).toBe("free");
  });

  it("restores the tier when a failed payment is recovered", async () => {
    const subscription = await subscribeOwner();
    await runRefresh("2020-02-12");
    subscription.expiresAt = new Date("2020-03-20");

    await runRefresh("2020-02-20");

    expect(await readBudgetTier()).toBe("pro");
  });

  it("keeps the paid period when the store stops recognising the token", async () => {
    subscriptionsByToken.delete((await subscribeOwner()).token);

    await runRefresh("2020-01-12");

    expect(await readBudgetTier()).toBe("pro");
  });

  it("checks again on the next run after a store outage", async () => {
    const subscription = await subscribeOwner({ tier: "plus" });
    subscription.tier = "pro";
    await fetchSubscription.withImplementation(
      () => Promise.reject(new Error("Status 503")),
      () => runRefresh("2020-01-12T00:00:00Z"),
    );

    await runRefresh("2020-01-12T00:15:00Z");

    expect(await readBudgetTier()).toBe("pro");
  });

  it("stores nothing for an account that is deleted during the look-up", async () => {
    await subscribeOwner();
    fetchSubscription.mockImplementation(() =>
      deleteUserData(firestore, { ...owner, signedInAt: now }).then(() => null),
    );

    await runRefresh("2020-01-11T06:00:00Z");

    expect((await firestore.doc(`users/${owner.id}`).get()).exists).toBe(false);
  });

  it("stops checking 60 days after a lapse", async () => {
    const { token } = await subscribeOwner();
    await runRefresh("2020-04-12");
    fetchSubscription.mockClear();

    await runRefresh("2020-12-01");

    expect(fetchSubscription).not.toHaveBeenCalledWith(token);
  });
});
