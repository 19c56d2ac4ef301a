import { applyEditsContract } from "@paytide/shared";
import { expect, it } from "vitest";

import type { BackendClient } from "@/services/backend/BackendClient";
import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { addBudgetMember } from "@dev/seed/writeBudget";
import { buildBill, buildBudgetData } from "@test/builders";
import { createEmulatorClient, createSignedInClient } from "@test/emulator/createEmulatorClient";
import {
  buildExpenseChange,
  buildLogbookChange,
  buildRentChange,
  buildRequest,
  type EditContent,
} from "@test/sync/changeBuilders";

import { loadBudgetData, requireBudgetAccess } from "../database/budgets";
import { getBudgetReference } from "../database/references";

const { firestore } = getEmulatorAdmin();
const budgetData = buildBudgetData({ bills: [buildBill()] });
const RENT_RISE = buildRentChange({ amount: 32_000 });
const NOT_MEMBER_RESPONSE = {
  results: [{ refusal: { reason: "notMember" } }],
  records: [],
  revision: 0,
};

function sendAction(client: { backend: BackendClient }, budgetId: string, edits: EditContent[]) {
  return client.backend.callFunction(applyEditsContract, buildRequest(budgetId, [edits]));
}

async function createSharedBudget(tierExpiresAt: string | null = null) {
  const owner = await createSignedInClient({ tier: "pro", tierExpiresAt, budgetData });
  const member = await createSignedInClient();
  await addBudgetMember(owner.userId, member.userId);
  return { owner, member, budgetId: owner.userId };
}

function buildExpenses(count: number) {
  return Array.from({ length: count }, (_, index) => buildExpenseChange(`expense${index}`));
}

it("creates the caller's own budget with the caller's tier", async () => {
  const client = await createSignedInClient({ tier: "plus" });
  const { userId } = client;

  await sendAction(client, userId, [
    { recordType: "budget", recordId: userId, fields: { balanceDate: "2027-01-11" } },
  ]);

  const access = await requireBudgetAccess(firestore, {
    budgetId: userId,
    userId,
    now: new Date(),
  });
  expect(access).toMatchObject({ isOwner: true, memberIds: [userId], tier: "plus" });
});

it("does not create another user's budget", async () => {
  const { userId } = await createSignedInClient();

  await sendAction(await createSignedInClient(), userId, [buildExpenseChange("coffee")]);

  expect((await getBudgetReference(firestore, userId).get()).exists).toBe(false);
});

it.each(["owner", "member"] as const)("stores an edit from the %s", async (role) => {
  const sharedBudget = await createSharedBudget();

  await sendAction(sharedBudget[role], sharedBudget.budgetId, [RENT_RISE]);

  const { bills } = await loadBudgetData(firestore, sharedBudget.budgetId);
  expect(bills).toMatchObject([{ name: "Rent", amount: 32_000 }]);
});

it("refuses a revoked member", async () => {
  const { member, budgetId } = await createSharedBudget();
  await getBudgetReference(firestore, budgetId).update({ memberIds: [budgetId] });

  expect(await sendAction(member, budgetId, [RENT_RISE])).toMatchObject(NOT_MEMBER_RESPONSE);
});

it("refuses a stranger", async () => {
  const { budgetId } = await createSharedBudget();

  expect(await sendAction(await createSignedInClient(), budgetId, [RENT_RISE])).toMatchObject(
    NOT_MEMBER_RESPONSE,
  );
});

it("rejects a signed-out caller with an error that is not a refusal", async () => {
  await expect(sendAction(createEmulatorClient(), "owner", [RENT_RISE])).rejects.toMatchObject({
    kind: "unauthenticated",
    refusal: null,
  });
});

it("refuses a member once the owner's subscription has expired", async () => {
  const { member, budgetId } = await createSharedBudget("2020-01-01T00:00:00.000Z");

  const { results } = await sendAction(member, budgetId, [RENT_RISE]);

  expect(results).toMatchObject([{ refusal: { reason: "subscriptionRequired" } }]);
});

it.each([
  ["free", 0],
  ["plus", 1],
] as const)("on the %s tier stores %i logbooks", async (tier, expectedCount) => {
  const owner = await createSignedInClient({ tier, budgetData });

  await sendAction(owner, owner.userId, [buildLogbookChange()]);

  const { logbooks } = await loadBudgetData(firestore, owner.userId, ["logbook"]);
  expect(logbooks).toHaveLength(expectedCount);
});

it.each([{ ownerTier: "pro" }, { ownerId: "other" }, { memberIds: ["other"] }])(
  "refuses the server-written field %j",
  async (fields) => {
    const owner = await createSignedInClient({ budgetData });

    const { results } = await sendAction(owner, owner.userId, [
      { recordType: "budget", recordId: owner.userId, fields },
    ]);

    expect(results).toMatchObject([{ refusal: { reason: "invalidRecord" } }]);
  },
);

it("changes nothing on a replay", async () => {
  const owner = await createSignedInClient({ budgetData });
  const edits = [RENT_RISE, buildRentChange({ name: "Unit" })];
  await sendAction(owner, owner.userId, edits);

  const response = await sendAction(owner, owner.userId, edits);

  expect(response).toMatchObject({
    results: [{ status: "accepted" }],
    previousRevision: 3,
    revision: 3,
  });
});

it("gives concurrent requests distinct revisions", async () => {
  const owner = await createSignedInClient({ budgetData });

  const responses = await Promise.all(
    buildExpenses(2).map((edit) => sendAction(owner, owner.userId, [edit])),
  );

  expect(responses.map(({ revision }) => revision).sort()).toEqual([3, 4]);
});

it("accepts 100 edits in a request", async () => {
  const owner = await createSignedInClient({ budgetData });

  const { records } = await sendAction(owner, owner.userId, buildExpenses(100));

  expect(records).toHaveLength(100);
});

it("refuses 101 edits in a request", async () => {
  const owner = await createSignedInClient({ budgetData });

  await expect(sendAction(owner, owner.userId, buildExpenses(101))).rejects.toMatchObject({
    kind: "refused",
    refusal: { reason: "invalidRequest" },
  });
});
