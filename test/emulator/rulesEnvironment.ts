import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from "@firebase/rules-unit-testing";
import { formatTimestamp, mergeEdit } from "@paytide/shared";
import { Bytes, setLogLevel } from "firebase/firestore";
import { afterAll, beforeAll, beforeEach, expect } from "vitest";

export type Database = ReturnType<RulesTestContext["firestore"]>;

export const SIGNED_IN_ROLES = ["owner", "member", "revoked", "stranger"];
export const MEMBERS = ["owner", "member"];
export const BUDGET = {
  ownerId: "owner",
  memberIds: MEMBERS,
  ownerTier: "pro",
  ownerTierExpiresAt: null,
};

export function buildMedia(ownerId: string, byteCount = 10) {
  return {
    ownerId,
    contentType: "image/jpeg",
    bytes: Bytes.fromUint8Array(new Uint8Array(byteCount)),
  };
}

export function buildSettings(fields: Record<string, unknown>, timeMs = Date.now()) {
  const timestamp = formatTimestamp(timeMs, "phone");
  return { settings: mergeEdit({ fields: {}, fieldTimestamps: {} }, { fields, timestamp }) };
}

export const DOCUMENTS = {
  "users/owner": { tier: "free", ...buildSettings({ bufferAmount: 1 }) },
  "users/owner/chatMessages/first": { role: "user", text: "Hello" },
  "users/owner/chatUsage/day": { date: "2027-01-11" },
  "users/owner/chatLocks/first": { expiresAt: 1 },
  "budgets/owner": BUDGET,
  "budgets/owner/records/bill:rent": { type: "bill", revision: 1 },
  "budgets/owner/records/logbook:first": { type: "logbook", revision: 2 },
  "budgets/owner/media/ownerPhoto": buildMedia("owner"),
  "budgets/owner/media/revokedPhoto": buildMedia("revoked"),
  "invites/first": { budgetId: "owner", email: "invitee@example.com", status: "pending" },
  "usageCounters/first": { count: 10 },
  "signInCodes/first": { attemptCount: 5 },
  "tokenPolicies/owner": { rejectedTokens: "unverified", email: "owner@example.com" },
  "purchases/first": { userId: "owner" },
  "unlisted/first": { ownerId: "owner" },
};

let environment: RulesTestEnvironment;
const databasesByRole = new Map<string, Database>();

export function writeDocuments(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    const batch = database.batch();
    Object.entries(documents).forEach(([path, data]) => batch.set(database.doc(path), data));
    await batch.commit();
  });
}

export function getOwnerDatabase({ isVerified }: { isVerified: boolean }) {
  const claims = { email: "owner@example.com", email_verified: isVerified };
  return environment.authenticatedContext("owner", claims).firestore();
}

/** Runs `operation` as each role, and returns the roles that the rules allow. */
export async function listAllowedRoles(
  operation: (database: Database, role: string) => Promise<unknown>,
) {
  const allowedRoles: string[] = [];
  for (const [role, database] of databasesByRole) {
    await operation(database, role).then(
      () => allowedRoles.push(role),
      (error) => expect(error).toMatchObject({ code: "permission-denied" }),
    );
  }
  return allowedRoles;
}

async function startEnvironment() {
  setLogLevel("silent");
  const rules = readFileSync(new URL("../../backend/firestore.rules", import.meta.url), "utf8");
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
}

/** Loads the rules into a project of the test file's own, and rewrites `DOCUMENTS` per test. */
export function registerRulesHooks() {
  beforeAll(startEnvironment);
  beforeEach(() => writeDocuments(DOCUMENTS));
  afterAll(() => environment.cleanup());
}
