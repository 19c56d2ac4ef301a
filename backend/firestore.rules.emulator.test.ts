import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import {
  formatTimestamp,
  LIMITS,
  mergeEdit,
  SETUP_STEPS,
  userSettingsSchema,
} from "@paytide/shared";
import { Bytes, setLogLevel } from "firebase/firestore";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

type Database = ReturnType<RulesTestContext["firestore"]>;

const SIGNED_IN_ROLES = ["owner", "member", "revoked", "stranger"];
const MEMBERS = ["owner", "member"];
const BUDGET = { ownerId: "owner", memberIds: MEMBERS, ownerTier: "pro", ownerTierExpiresAt: null };

function buildMedia(ownerId: string, byteCount = 10) {
  return {
    ownerId,
    contentType: "image/jpeg",
    bytes: Bytes.fromUint8Array(new Uint8Array(byteCount)),
  };
}

function buildSettings(fields: Record<string, unknown>, timeMs = Date.now()) {
  const timestamp = formatTimestamp(timeMs, "phone");
  return { settings: mergeEdit({ fields: {}, fieldTimestamps: {} }, { fields, timestamp }) };
}

const DOCUMENTS = {
  "users/owner": { tier: "free", ...buildSettings({ bufferAmount: 1 }) },
  "users/owner/chatMessages/first": { role: "user", text: "Hello" },
  "budgets/owner": BUDGET,
  "budgets/owner/records/bill:rent": { type: "bill", revision: 1 },
  "budgets/owner/records/logbook:first": { type: "logbook", revision: 2 },
  "budgets/owner/media/ownerPhoto": buildMedia("owner"),
  "budgets/owner/media/revokedPhoto": buildMedia("revoked"),
  "invites/first": { budgetId: "owner", email: "invitee@example.com", status: "pending" },
  "usageCounters/first": { count: 10 },
  "unlisted/first": { ownerId: "owner" },
};

let environment: RulesTestEnvironment;
const databasesByRole = new Map<string, Database>();

function writeDocuments(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    const batch = database.batch();
    Object.entries(documents).forEach(([path, data]) => batch.set(database.doc(path), data));
    await batch.commit();
  });
}

/** Runs `operation` as each role, and returns the roles that the rules allow. */
async function listAllowedRoles(operation: (database: Database, role: string) => Promise<unknown>) {
  const allowedRoles: string[] = [];
  for (const [role, database] of databasesByRole) {
    await operation(database, role).then(
      () => allowedRoles.push(role),
      (error) => expect(error).toMatchObject({ code: "permission-denied" }),
    );
  }
  return allowedRoles;
}

beforeAll(async () => {
  setLogLevel("silent");
  const rules = readFileSync(new URL("firestore.rules", import.meta.url), "utf8");
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules },
  });
  const addRole = (role: string, email: string, isVerified: boolean) =>
    databasesByRole.set(
      role,
      environment.authenticatedContext(role, { email, email_verified: isVerified }).firestore(),
    );

  SIGNED_IN_ROLES.forEach((role) => addRole(role, `${role}@example.com`, true));
  addRole("invitee", "Invitee@example.com", true);
  addRole("unverifiedInvitee", "invitee@example.com", false);
  databasesByRole.set("signedOut", environment.unauthenticatedContext().firestore());
});

beforeEach(() => writeDocuments(DOCUMENTS));

afterAll(() => environment.cleanup());

describe("reads", () => {
  it.each([
    ["users/owner", ["owner"]],
    ["users/owner/chatMessages/first", ["owner"]],
    ["budgets/owner", MEMBERS],
    ["budgets/owner/records/bill:rent", MEMBERS],
    ["budgets/owner/media/revokedPhoto", MEMBERS],
    ["invites/first", ["owner", "invitee"]],
    ["usageCounters/first", []],
    ["unlisted/first", []],
  ])("allows a get of %s to %j", async (path, expectedRoles) => {
    expect(await listAllowedRoles((database) => database.doc(path).get())).toEqual(expectedRoles);
  });

  it.each([
    ["users", []],
    ["users/owner/chatMessages", ["owner"]],
    ["budgets", []],
    ["budgets/owner/records", MEMBERS],
    ["budgets/owner/media", MEMBERS],
    ["invites", []],
    ["usageCounters", []],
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
  ["users/owner", { tier: "pro" }],
  ["users/owner", { tierExpiresAt: "2099-01-01T00:00:00.000Z" }],
  ["users/owner/chatMessages/first", { text: "Changed" }],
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

describe("media", () => {
  function listUploadingRoles(buildData: (role: string) => object) {
    return listAllowedRoles((database, role) =>
      database.collection("budgets/owner/media").add(buildData(role)),
    );
  }

  it("lets members add their own file at the size limit", async () => {
    expect(await listUploadingRoles((role) => buildMedia(role, LIMITS.maxStoredFileBytes))).toEqual(
      MEMBERS,
    );
  });

  it.each([
    [{ ownerTierExpiresAt: "2099-08-09T08:09:08.000Z" }, MEMBERS],
    [{ ownerTierExpiresAt: "2020-01-01T00:00:00.000Z" }, ["owner"]],
    [{ ownerTier: "plus" }, ["owner"]],
  ])("with %j allows an upload to %j", async (tierFields, expectedRoles) => {
    await writeDocuments({ "budgets/owner": { ...BUDGET, ...tierFields } });

    expect(await listUploadingRoles(buildMedia)).toEqual(expectedRoles);
  });

  it.each([
    ["a file over the size limit", buildMedia("owner", LIMITS.maxStoredFileBytes + 1)],
    ["another user as ownerId", buildMedia("someoneElse")],
    ["an HTML file", { ...buildMedia("owner"), contentType: "text/html" }],
    ["text as bytes", { ...buildMedia("owner"), bytes: "text" }],
    ["an extra field", { ...buildMedia("owner"), note: "text" }],
  ])("denies %s", async (_, data) => {
    expect(await listUploadingRoles(() => data)).toEqual([]);
  });

  describe.each([
    ["budgets/owner/media/ownerPhoto", ["owner"]],
    ["budgets/owner/media/revokedPhoto", []],
  ])("%s", (path, expectedRoles) => {
    it("is replaced only by its owner while a member", async () => {
      expect(
        await listAllowedRoles((database, role) => database.doc(path).set(buildMedia(role))),
      ).toEqual(expectedRoles);
    });

    it("is deleted only by its owner while a member", async () => {
      const roles = await listAllowedRoles((database) =>
        writeDocuments(DOCUMENTS).then(() => database.doc(path).delete()),
      );

      expect(roles).toEqual(expectedRoles);
    });
  });
});
