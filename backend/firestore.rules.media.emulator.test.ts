import { LIMITS } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import {
  BUDGET,
  buildMedia,
  DOCUMENTS,
  listAllowedRoles,
  MEMBERS,
  registerRulesHooks,
  writeDocuments,
} from "@test/emulator/rulesEnvironment";

registerRulesHooks();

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
