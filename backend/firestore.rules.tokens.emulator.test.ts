import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { describe, it } from "vitest";

import {
  buildMedia,
  buildSettings,
  getOwnerDatabase,
  registerRulesHooks,
  writeDocuments,
  type Database,
} from "@test/emulator/rulesEnvironment";

registerRulesHooks();

const OPERATIONS: Record<string, (database: Database) => Promise<unknown>> = {
  "writing settings": (database) =>
    database.doc("users/owner").update(buildSettings({ bufferAmount: 2 })),
  "listing chat": (database) => database.collection("users/owner/chatMessages").get(),
  "listing budgets": (database) =>
    database.collection("budgets").where("memberIds", "array-contains", "owner").get(),
  "listing records": (database) => database.collection("budgets/owner/records").get(),
  "writing media": (database) =>
    database.doc("budgets/owner/media/ownerPhoto").set(buildMedia("owner")),
  "reading an invite": (database) => database.doc("invites/first").get(),
};

function writePolicy(rejectedTokens: string, email = "owner@example.com") {
  return writeDocuments({ "tokenPolicies/owner": { rejectedTokens, email } });
}

describe.each(Object.entries(OPERATIONS))("%s", (_name, runOperation) => {
  it("is denied to an unverified token once the address's owner has signed in", async () => {
    await writePolicy("unverified");

    await assertFails(runOperation(getOwnerDatabase({ isVerified: false })));
  });

  it("is allowed to an unverified token of a user who verified while signed in", async () => {
    await writePolicy("none");

    await assertSucceeds(runOperation(getOwnerDatabase({ isVerified: false })));
  });

  it("is denied once the account's address differs from the one that was verified", async () => {
    await writePolicy("unverified", "original@example.com");

    await assertFails(runOperation(getOwnerDatabase({ isVerified: true })));
  });

  it("is denied to a token of a deleted account", async () => {
    await writePolicy("all");

    await assertFails(runOperation(getOwnerDatabase({ isVerified: true })));
  });
});
