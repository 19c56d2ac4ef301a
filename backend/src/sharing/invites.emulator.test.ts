import { beforeEach, describe, expect, it, vi } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { buildBudgetData } from "@test/builders";
import { createUniqueEmail } from "@test/credentials";
import { getOutcome, repeatRequest } from "@test/emulator/requestOutcomes";
import { createTestUser, runCallable, type TestUser } from "@test/emulator/runCallable";

import type { Callable } from "../callable/defineCallable";
import type { Mailer } from "../mail/Mailer";
import { createAnswerInvite } from "./answerInvite";
import { buildInviteLinks } from "./buildInviteLinks";
import { createCancelInvite } from "./cancelInvite";
import { createInviteMember } from "./inviteMember";
import { createListInvites } from "./listInvites";
import { createListMembers } from "./listMembers";
import { createRevokeMember } from "./removeMember";
import type { SharingDependencies } from "./SharingDependencies";

const sendMail = vi.fn<Mailer["sendMail"]>();
const dependencies = {
  ...getEmulatorAdmin(),
  mailer: { sendMail },
  getNow: () => now,
  getInviteLinks: () =>
    buildInviteLinks({ projectId: "demo", applicationId: "app", appleAppId: 1 }),
};
const INVITE_EXPIRY = new Date("2027-01-18");
let now: Date;
let owner: TestUser;
let partner: TestUser;

beforeEach(async () => {
  now = new Date("2027-01-11");
  sendMail.mockReset();
  const budgetData = buildBudgetData({ budget: { name: "<b>Ours</b>" } });
  owner = await createTestUser({ tier: "pro", budgetData });
  partner = await createTestUser();
});

function callFunction(
  createFunction: (dependencies: SharingDependencies) => Callable,
  user: TestUser,
  data: object = {},
) {
  return runCallable(createFunction(dependencies), user, { budgetId: owner.id, ...data });
}

const inviteMember = (email = partner.email) => callFunction(createInviteMember, owner, { email });
const answerInvite = (answer = "accepted") => callFunction(createAnswerInvite, partner, { answer });
const revokeMember = () => callFunction(createRevokeMember, owner, { memberId: partner.id });
const listInvites = () => callFunction(createListInvites, partner);
const listMembers = () => callFunction(createListMembers, owner);
const endSubscription = () =>
  dependencies.firestore
    .doc(`budgets/${owner.id}`)
    .update({ ownerTierExpiresAt: now.toISOString() });

describe("inviteMember", () => {
  it("mails a web link to the address, however it was typed", async () => {
    await inviteMember(` ${partner.email.toUpperCase()} `);

    expect(sendMail.mock.lastCall?.[0]).toMatchObject({
      to: partner.email,
      text: expect.stringContaining(
        "https://australia-southeast1-demo.cloudfunctions.net/openInvite",
      ),
    });
  });

  it("keeps the budget's name as text in the mail", async () => {
    await inviteMember();

    expect(sendMail.mock.lastCall?.[0].html).toContain("&lt;b&gt;Ours&lt;/b&gt;");
  });

  it("refuses an owner whose address is not verified", async () => {
    owner.isEmailVerified = false;

    expect(await getOutcome(inviteMember())).toBe("emailNotVerified");
  });

  it("refuses after Pro has lapsed", async () => {
    await endSubscription();

    expect(await getOutcome(inviteMember())).toBe("proRequired");
  });

  it("refuses the owner's own address", async () => {
    expect(await getOutcome(inviteMember(owner.email))).toBe("ownAddress");
  });

  it("refuses a member's address", async () => {
    await inviteMember();
    await answerInvite();

    expect(await getOutcome(inviteMember())).toBe("alreadyMember");
  });

  it("counts pending invites towards the five members", async () => {
    const outcomes = await repeatRequest(5, () => inviteMember(createUniqueEmail()));

    expect(outcomes.slice(3)).toEqual(["accepted", "memberLimitReached"]);
  });

  it("sends 20 mails a day, resends included", async () => {
    const outcomes = await repeatRequest(21, inviteMember);

    expect(outcomes.slice(19)).toEqual(["accepted", "dailyLimitReached"]);
  });

  it("leaves no invite when the mail fails", async () => {
    sendMail.mockRejectedValueOnce(new Error("SMTP status 451"));

    expect(await getOutcome(inviteMember())).toBe("unknown");
    expect(await listMembers()).toMatchObject({ invites: [] });
  });
});

describe("an invite", () => {
  beforeEach(async () => {
    await inviteMember();
  });

  it("adds the member once, although accepted twice", async () => {
    await answerInvite();
    await answerInvite();

    expect(await listMembers()).toMatchObject({
      members: [{ email: owner.email }, { email: partner.email }],
      invites: [],
    });
  });

  it("cannot be read or accepted with an unverified address", async () => {
    partner.isEmailVerified = false;

    expect(await listInvites()).toEqual({ invites: [], needsVerification: true });
    expect(await getOutcome(answerInvite())).toBe("emailNotVerified");
  });

  it("expires after seven days", async () => {
    now = INVITE_EXPIRY;

    expect(await getOutcome(answerInvite())).toBe("inviteExpired");
    expect(await listInvites()).toEqual({ invites: [], needsVerification: false });
    expect(await listMembers()).toMatchObject({ invites: [{ status: "expired" }] });
  });

  it("gets a new expiry when it is resent", async () => {
    now = INVITE_EXPIRY;

    await inviteMember();

    expect(await listInvites()).toMatchObject({
      invites: [{ expiresAt: "2027-01-25T00:00:00.000Z" }],
    });
  });

  it("shows the owner that it was declined", async () => {
    await answerInvite("declined");

    expect(await listMembers()).toMatchObject({
      members: [{ id: owner.id }],
      invites: [{ status: "declined" }],
    });
  });

  it("cannot be accepted after it was cancelled", async () => {
    await callFunction(createCancelInvite, owner, { email: partner.email });

    expect(await getOutcome(answerInvite())).toBe("inviteUnavailable");
  });

  it("cannot be accepted after Pro has lapsed", async () => {
    await endSubscription();

    expect(await getOutcome(answerInvite())).toBe("proRequired");
  });

  it("cannot be used again by a revoked member", async () => {
    await answerInvite();
    await revokeMember();

    expect(await getOutcome(answerInvite())).toBe("inviteUnavailable");
  });

  it("can be sent again to a revoked member", async () => {
    await answerInvite();
    await revokeMember();

    await inviteMember();

    expect(await getOutcome(answerInvite())).toBe("accepted");
  });

  it("is hidden from the other partners", async () => {
    await answerInvite();
    await inviteMember(createUniqueEmail());

    expect(await callFunction(createListMembers, partner)).toMatchObject({ invites: [] });
  });
});

it("revokeMember works after Pro has lapsed", async () => {
  await inviteMember();
  await answerInvite();
  await endSubscription();

  await revokeMember();

  expect(await listMembers()).toMatchObject({ members: [{ id: owner.id }] });
});
