import { applyEditsContract } from "@paytide/shared";
import type { CallableRequest } from "firebase-functions/https";
import { afterEach, expect, it, vi } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { addBudgetMember } from "@dev/seed/writeBudget";
import { buildBill, buildBudgetData } from "@test/builders";
import { createSignedInClient } from "@test/emulator/createEmulatorClient";
import { getOutcome } from "@test/emulator/requestOutcomes";

import { consumeUsage, readUsage } from "../database/usageCounter";
import { createDeleteAccount } from "./deleteAccount";
import { getSignInCodeReference } from "./signInCodes";

const { auth, firestore } = getEmulatorAdmin();
const budgetData = buildBudgetData({ bills: [buildBill()] });

/** Creates an account with a document in every collection, and returns their paths. */
async function createFullAccount() {
  const client = await createSignedInClient({ budgetData });
  const { userId, email } = client;
  const documents = {
    [`users/${userId}/chatMessages/first`]: { text: "Hello" },
    [`users/${userId}/chatLocks/first`]: {},
    [`users/${userId}/chatUsage/day`]: {},
    [getSignInCodeReference(firestore, email).path]: {},
    [`budgets/${userId}/media/partnerPhoto`]: { ownerId: "partner" },
    [`invites/sent-${userId}`]: { budgetId: userId, email: "alex@example.com" },
    [`invites/received-${userId}`]: { budgetId: "other", email },
    [`purchases/${userId}`]: { userId },
  };
  await Promise.all(Object.entries(documents).map(([path, data]) => firestore.doc(path).set(data)));
  const seededPaths = [
    `users/${userId}`,
    `budgets/${userId}`,
    `budgets/${userId}/records/bill:rent`,
  ];
  return { ...client, paths: [...seededPaths, ...Object.keys(documents)] };
}

function deleteAccount(
  { userId, email }: { userId: string; email: string },
  { signInAgeSeconds = 0, isVerified = true } = {},
) {
  const token = {
    email,
    email_verified: isVerified,
    auth_time: Date.now() / 1000 - signInAgeSeconds,
  };
  const callable = createDeleteAccount({ auth, firestore, getNow: () => new Date() });
  return getOutcome(callable.run({ data: {}, auth: { uid: userId, token } } as CallableRequest));
}

async function listExistingPaths(paths: string[]) {
  const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

afterEach(() => void vi.restoreAllMocks());

it("deletes the profile, chat, code, budget, records, media, invites and purchases", async () => {
  const account = await createFullAccount();

  await deleteAccount(account);

  expect(await listExistingPaths(account.paths)).toEqual([]);
});

it("deletes a partner's assistant thread about the budget, and no other", async () => {
  const [owner, partner] = await Promise.all([createFullAccount(), createSignedInClient()]);
  await addBudgetMember(owner.userId, partner.userId);
  const messages = firestore.collection(`users/${partner.userId}/chatMessages`);
  await messages.doc("shared").set({ budgetId: owner.userId });
  await messages.doc("own").set({ budgetId: partner.userId });

  await deleteAccount(owner);

  expect((await messages.get()).docs.map(({ id }) => id)).toEqual(["own"]);
});

it("keeps no address in the token policy", async () => {
  const account = await createSignedInClient();

  await deleteAccount(account);

  expect((await firestore.doc(`tokenPolicies/${account.userId}`).get()).get("email")).toBe("");
});

it("deletes the Auth user", async () => {
  const account = await createSignedInClient();

  await deleteAccount(account);

  expect(await getOutcome(auth.getUser(account.userId))).toBe("auth/user-not-found");
});

it("deletes the user's usage counters", async () => {
  const account = await createSignedInClient();
  const counter = { key: `scans:${account.userId}`, period: "2027-01-11", userId: account.userId };
  await consumeUsage(firestore, counter, 10);

  await deleteAccount(account);

  expect(await readUsage(firestore, counter)).toBe(0);
});

it("removes only a partner's membership and files from a shared budget", async () => {
  const [owner, partner] = await Promise.all([createFullAccount(), createSignedInClient()]);
  await addBudgetMember(owner.userId, partner.userId);
  const photoPath = `budgets/${owner.userId}/media/receipt`;
  await firestore.doc(photoPath).set({ ownerId: partner.userId });

  await deleteAccount(partner);

  const budget = await firestore.doc(`budgets/${owner.userId}`).get();
  expect(budget.get("memberIds")).toEqual([owner.userId]);
  expect(await listExistingPaths([...owner.paths, photoPath])).toEqual(owner.paths);
});

it("keeps an invite to an address that the user never verified", async () => {
  const account = await createFullAccount();

  await deleteAccount(account, { isVerified: false });

  expect(await listExistingPaths(account.paths)).toEqual([`invites/received-${account.userId}`]);
});

it("deletes nothing after a sign-in over five minutes ago", async () => {
  const account = await createFullAccount();

  const outcome = await deleteAccount(account, { signInAgeSeconds: 301 });

  expect(outcome).toBe("recentSignInRequired");
  expect(await listExistingPaths(account.paths)).toEqual(account.paths);
});

it.each([
  ["Firestore", () => vi.spyOn(firestore, "recursiveDelete")],
  ["Auth", () => vi.spyOn(auth, "deleteUser")],
])("finishes on a second run after %s fails", async (_name, createSpy) => {
  const account = await createFullAccount();
  createSpy().mockRejectedValueOnce(new Error("Service unavailable"));

  const outcomes = [await deleteAccount(account), await deleteAccount(account)];

  expect(outcomes).toEqual(["unknown", "accepted"]);
  expect(await listExistingPaths(account.paths)).toEqual([]);
});

it("succeeds again when the first response was lost", async () => {
  const account = await createSignedInClient();
  await deleteAccount(account);

  expect(await deleteAccount(account)).toBe("accepted");
});

it("stops another phone's unexpired token from recreating the budget", async () => {
  const account = await createSignedInClient({ budgetData });
  await deleteAccount(account);

  const request = account.backend.callFunction(applyEditsContract, {
    budgetId: account.userId,
    actions: [],
  });

  expect(await getOutcome(request)).toBe("unauthenticated");
});
