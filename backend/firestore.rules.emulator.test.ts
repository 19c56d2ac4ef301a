import { LIMITS, SETUP_STEPS, userSettingsSchema } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import {
  buildSettings,
  listAllowedRoles,
  MEMBERS,
  registerRulesHooks,
  SIGNED_IN_ROLES,
} from "@test/emulator/rulesEnvironment";

registerRulesHooks();

describe("reads", () => {
  it.each([
    ["users/owner", ["owner"]],
    ["users/owner/chatMessages/first", ["owner"]],
    ["users/owner/chatUsage/day", []],
    ["users/owner/chatLocks/first", []],
    ["budgets/owner", MEMBERS],
    ["budgets/owner/records/bill:rent", MEMBERS],
    ["budgets/owner/media/revokedPhoto", MEMBERS],
    ["invites/first", ["owner", "invitee"]],
    ["usageCounters/first", []],
    ["signInCodes/first", []],
    ["tokenPolicies/owner", []],
    ["purchases/first", []],
    ["unlisted/first", []],
  ])("allows a get of %s to %j", async (path, expectedRoles) => {
    expect(await listAllowedRoles((database) => database.doc(path).get())).toEqual(expectedRoles);
  });

  it.each([
    ["users", []],
    ["users/owner/chatMessages", ["owner"]],
    ["users/owner/chatUsage", []],
    ["users/owner/chatLocks", []],
    ["budgets", []],
    ["budgets/owner/records", MEMBERS],
    ["budgets/owner/media", MEMBERS],
    ["invites", []],
    ["usageCounters", []],
    ["signInCodes", []],
    ["tokenPolicies", []],
    ["purchases", []],
  ])("allows a list of %s to %j", async (path, expectedRoles) => {
    expect(await listAllowedRoles((database) => database.collection(path).get())).toEqual(
      expectedRoles,
    );
  });

  it.each([
    ["budgets", "memberIds", "array-contains", "member", ["member"]],
    ["invites", "budgetId", "==", "owner", ["owner"]],
    ["invites", "email", "==", "invitee@example.com", ["invitee"]],
  ] as const)(
    "allows a list of %s where %s %s %s to %j",
    async (path, field, operator, value, expectedRoles) => {
      const roles = await listAllowedRoles((database) =>
        database.collection(path).where(field, operator, value).get(),
      );

      expect(roles).toEqual(expectedRoles);
    },
  );

  it.each(["records", "media", "chatMessages"])(
    "denies a collection group query of %s",
    async (name) => {
      expect(await listAllowedRoles((database) => database.collectionGroup(name).get())).toEqual(
        [],
      );
    },
  );
});

describe.each([
  ["signInCodes/first", { attemptCount: 0 }],
  ["tokenPolicies/owner", { rejectedTokens: "none" }],
  ["purchases/first", { userId: "stranger" }],
  ["users/owner", { tier: "pro" }],
  ["users/owner", { tierExpiresAt: "2099-01-01T00:00:00.000Z" }],
  ["users/owner/chatMessages/first", { text: "Changed" }],
  ["users/owner/chatUsage/day", { date: "2027-01-12" }],
  ["users/owner/chatLocks/first", { expiresAt: 0 }],
  ["budgets/owner", { ownerId: "member" }],
  ["budgets/owner", { memberIds: SIGNED_IN_ROLES }],
  ["budgets/owner", { ownerTier: "plus" }],
  ["budgets/owner/records/bill:rent", { revision: 9 }],
  ["budgets/owner/records/logbook:first", { revision: 9 }],
  ["invites/first", { status: "accepted" }],
  ["usageCounters/first", { count: 0 }],
])("the server-written %s with %j", (path, data) => {
  it("cannot be created", async () => {
    expect(await listAllowedRoles((database) => database.doc(`${path}New`).set(data))).toEqual([]);
  });

  it("cannot be updated", async () => {
    expect(await listAllowedRoles((database) => database.doc(path).update(data))).toEqual([]);
  });

  it("cannot be deleted", async () => {
    expect(await listAllowedRoles((database) => database.doc(path).delete())).toEqual([]);
  });
});

describe("settings", () => {
  it("lets only the user write them, with every field of the schema", async () => {
    const fields = userSettingsSchema.parse({
      bufferAmount: LIMITS.maxAmount,
      setupSkipped: SETUP_STEPS,
    });

    const roles = await listAllowedRoles((database) =>
      database.doc("users/owner").update(buildSettings(fields)),
    );

    expect(roles).toEqual(["owner"]);
  });

  it("lets only the user create their document", async () => {
    const data = buildSettings({ bufferAmount: 1 });

    expect(await listAllowedRoles((database) => database.doc("users/member").set(data))).toEqual([
      "member",
    ]);
  });

  it("denies a new user document with a tier", async () => {
    const data = { tier: "pro", ...buildSettings({ bufferAmount: 1 }) };

    expect(await listAllowedRoles((database) => database.doc("users/stranger").set(data))).toEqual(
      [],
    );
  });

  it.each([
    ["a negative buffer", buildSettings({ bufferAmount: -1 })],
    ["a buffer over the limit", buildSettings({ bufferAmount: LIMITS.maxAmount + 1 })],
    ["a buffer as text", buildSettings({ bufferAmount: "100" })],
    ["31 lead days", buildSettings({ reminderLeadDays: 31 })],
    ["an unknown setup step", buildSettings({ setupSkipped: ["other"] })],
    ["an unknown currency symbol", buildSettings({ currencySymbol: "£" })],
    ["an unknown field", buildSettings({ tier: "pro" })],
    ["a timestamp an hour ahead", buildSettings({ bufferAmount: 1 }, Date.now() + 3_600_000)],
  ])("denies %s", async (_, data) => {
    expect(await listAllowedRoles((database) => database.doc("users/owner").update(data))).toEqual(
      [],
    );
  });
});
