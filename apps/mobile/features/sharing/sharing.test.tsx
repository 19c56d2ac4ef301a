import {
  answerInviteContract,
  inviteMemberContract,
  leaveBudgetContract,
  listInvitesContract,
  recordSignInContract,
  type Invite,
} from "@paytide/shared";
import { screen } from "@testing-library/react-native";

import { TEST_PASSWORD } from "@test/credentials";
import { OWNER, PARTNER } from "@test/fakes/createSyncServices";
import { advanceTime, fillField, pressButton, renderApp } from "@test/jest/renderApp";

const INVITE: Invite = {
  id: "invite",
  budgetId: OWNER.id,
  budgetName: "Household",
  ownerEmail: OWNER.email,
  email: PARTNER.email,
  status: "pending",
  memberId: null,
  sentAt: "2027-01-10T00:00:00.000Z",
  expiresAt: "2027-01-17T00:00:00.000Z",
};

/** Renders the app signed out, for a user who has an account and `invites` but no budget. */
async function renderInvitee(route: string, invites: Invite[]) {
  const { auth, backend, server } = await renderApp(route, { isSignedIn: false, tier: "pro" });
  auth.addAccount(PARTNER, TEST_PASSWORD);
  backend.setHandler(recordSignInContract, () => ({}));
  backend.setHandler(listInvitesContract, () => ({ invites, needsVerification: false }));
  backend.setHandler(answerInviteContract, ({ answer }) => {
    invites.pop();
    server.setPartners(OWNER.id, answer === "accepted" ? [PARTNER.id] : []);
    return {};
  });
}

async function signInPartner() {
  await fillField("E-mail", PARTNER.email);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Sign in");
  await advanceTime();
}

describe("an invitee without a budget", () => {
  it("joins without the link, and skips Setup", async () => {
    await renderInvitee("/", [INVITE]);
    await signInPartner();

    await pressButton("Join budget");

    expect(await screen.findByRole("button", { name: /^Safe to spend/ })).toBeOnTheScreen();
  });

  it("gets Setup after declining", async () => {
    await renderInvitee("/", [INVITE]);
    await signInPartner();

    await pressButton("Decline");
    await pressButton("Decline invite");

    expect(await screen.findByText(/^Step 1 of 5/)).toBeOnTheScreen();
  });

  it("gets Setup after following the link of an expired invite", async () => {
    await renderInvitee("/invite", []);
    await pressButton("Sign in");
    await signInPartner();

    await pressButton("Go to my budget");

    expect(await screen.findByText(/^Step 1 of 5/)).toBeOnTheScreen();
  });
});

it("goes back to sign-in from a link that started the app", async () => {
  await renderInvitee("/invite", []);

  await pressButton("Back");

  expect(screen.getByLabelText("Password")).toBeOnTheScreen();
});

describe("an owner", () => {
  it("is told on Plus that sharing needs Pro", async () => {
    await renderApp("/sharing", { tier: "plus" });

    await pressButton("Invite a partner");

    expect(screen.getByText("Sharing a budget comes with Pro.")).toBeOnTheScreen();
  });

  it("keeps the address when an invite is refused", async () => {
    const { backend } = await renderApp("/sharing", { tier: "pro" });
    backend.setRefusal(inviteMemberContract, {
      reason: "memberLimitReached",
      userMessage: "No room.",
    });
    await pressButton("Invite a partner");
    await fillField("E-mail", PARTNER.email);

    await pressButton("Send invite");

    expect(screen.getByText("No room.")).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(PARTNER.email);
  });
});

describe("a partner", () => {
  it("is told on Home that a lapse made the budget view-only", async () => {
    await renderApp("/", {
      role: "partner",
      tier: "pro",
      tierExpiresAt: "2027-01-05T00:00:00.000Z",
    });

    expect(screen.getByText("This budget is view-only")).toBeOnTheScreen();
  });

  it("can invite only after switching to their own budget", async () => {
    await renderApp("/sharing", { role: "partner", tier: "pro" });
    expect(screen.queryByText("Invite a partner")).toBeNull();

    await pressButton(/Your own/);

    expect(screen.getByText("Invite a partner")).toBeOnTheScreen();
  });

  it("leaves after confirming", async () => {
    const { backend } = await renderApp("/sharing", { role: "partner", tier: "pro" });
    backend.setHandler(leaveBudgetContract, () => ({}));

    await pressButton("Leave this budget");
    await pressButton("Leave");

    expect(backend.calls).toContainEqual({ name: "leaveBudget", request: { budgetId: "owner" } });
    expect(screen.getByText("You've left the shared budget")).toBeOnTheScreen();
  });
});
