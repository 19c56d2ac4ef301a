import {
  answerInviteContract,
  cancelInviteContract,
  inviteMemberContract,
  leaveBudgetContract,
  listInvitesContract,
  listMembersContract,
  revokeMemberContract,
  verifyPurchaseContract,
  type CallableContract,
} from "@paytide/shared";
import { beforeEach, expect, it } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { addBudgetMember } from "@dev/seed/writeBudget";
import { buildBudgetData } from "@test/builders";
import { createUniqueEmail } from "@test/credentials";
import { createEmulatorClient, createSignedInClient } from "@test/emulator/createEmulatorClient";

async function createClients() {
  const [owner, member, revoked, stranger] = await Promise.all([
    createSignedInClient({ tier: "pro", budgetData: buildBudgetData() }),
    createSignedInClient(),
    createSignedInClient(),
    createSignedInClient(),
  ]);
  return { member, revoked, stranger, signedOut: createEmulatorClient(), owner };
}

let clients: Awaited<ReturnType<typeof createClients>>;
let budgetId: string;

beforeEach(async () => {
  clients = await createClients();
  const { owner, member, revoked } = clients;
  budgetId = owner.userId;
  await addBudgetMember(budgetId, member.userId);
  await addBudgetMember(budgetId, revoked.userId);
  await owner.backend.callFunction(revokeMemberContract, { budgetId, memberId: revoked.userId });
});

/** Returns each role's response or the reason for its refusal. The owner calls last. */
async function callAsEachRole(contract: CallableContract, request: object = {}) {
  const outcomesByRole: Record<string, unknown> = {};
  for (const [role, { backend }] of Object.entries(clients)) {
    outcomesByRole[role] = await backend
      .callFunction(contract, { budgetId, ...request })
      .catch((error) => error.refusal?.reason ?? error.kind);
  }
  return outcomesByRole;
}

async function sendInvite(email = createUniqueEmail()) {
  await clients.owner.backend.callFunction(inviteMemberContract, { budgetId, email });
  return email;
}

async function readBudget() {
  return (await getEmulatorAdmin().firestore.doc(`budgets/${budgetId}`).get()).data();
}

function buildOutcomes(signedInOutcome: unknown, exceptions: object = {}) {
  const entries = ["owner", "member", "revoked", "stranger"].map((role) => [role, signedInOutcome]);
  return { ...Object.fromEntries(entries), signedOut: "unauthenticated", ...exceptions };
}

it("inviteMember accepts only the owner", async () => {
  const outcomes = await callAsEachRole(inviteMemberContract, { email: createUniqueEmail() });

  expect(outcomes).toEqual(buildOutcomes("notOwner", { owner: {} }));
});

it("cancelInvite accepts only the owner", async () => {
  const outcomes = await callAsEachRole(cancelInviteContract, { email: await sendInvite() });

  expect(outcomes).toEqual(buildOutcomes("notOwner", { owner: {} }));
});

it("revokeMember accepts only the owner", async () => {
  const outcomes = await callAsEachRole(revokeMemberContract, { memberId: clients.member.userId });

  expect(outcomes).toEqual(buildOutcomes("notOwner", { owner: {} }));
});

it("revokeMember never removes the owner", async () => {
  const outcomes = await callAsEachRole(revokeMemberContract, { memberId: budgetId });

  expect(outcomes).toEqual(buildOutcomes("notOwner", { owner: "ownerCannotLeave" }));
});

it("revokeMember deletes the member's assistant thread about the budget", async () => {
  const memberId = clients.member.userId;
  const message = getEmulatorAdmin().firestore.doc(`users/${memberId}/chatMessages/first`);
  await message.set({ budgetId });

  await clients.owner.backend.callFunction(revokeMemberContract, { budgetId, memberId });

  expect((await message.get()).exists).toBe(false);
});

it("leaveBudget removes only a partner", async () => {
  const outcomes = await callAsEachRole(leaveBudgetContract);

  expect(outcomes).toEqual(buildOutcomes({}, { owner: "ownerCannotLeave" }));
  expect(await readBudget()).toMatchObject({ memberIds: [budgetId] });
});

it("listMembers answers only members", async () => {
  const members = [clients.owner, clients.member].map(({ userId, email }) => ({
    id: userId,
    email,
  }));
  const memberList = { members, invites: [] };

  const outcomes = await callAsEachRole(listMembersContract);

  expect(outcomes).toEqual(buildOutcomes("notMember", { owner: memberList, member: memberList }));
});

it("listInvites shows nobody an invite to another address", async () => {
  await sendInvite();

  const outcomes = await callAsEachRole(listInvitesContract);

  expect(outcomes).toEqual(buildOutcomes({ invites: [], needsVerification: false }));
});

it("answerInvite accepts only the invited address", async () => {
  await sendInvite(clients.stranger.email);

  const outcomes = await callAsEachRole(answerInviteContract, { answer: "accepted" });

  expect(outcomes).toEqual(buildOutcomes("inviteUnavailable", { stranger: {} }));
});

it("verifyPurchase keeps a member's purchase from the budget and from everyone else", async () => {
  const proof = { store: "appStore", token: `plus:${budgetId}` };

  const outcomes = await callAsEachRole(verifyPurchaseContract, proof);

  expect(outcomes).toEqual(buildOutcomes("purchaseInUse", { member: { tier: "plus" } }));
  expect(await readBudget()).toMatchObject({ ownerTier: "pro", ownerTierExpiresAt: null });
});
