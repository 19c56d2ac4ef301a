import { randomBytes } from "node:crypto";

import { LIMITS } from "@paytide/shared";
import { expect, it } from "vitest";

import { addBudgetMember } from "@dev/seed/writeBudget";
import { buildBudgetData } from "@test/builders";
import { createSignedInClient } from "@test/emulator/createEmulatorClient";

import { createFirestoreMedia } from "./createFirestoreMedia";
import { buildMediaPath } from "./mediaPaths";

const BYTES = Uint8Array.of(1, 2, 3);

async function uploadAsOwner(bytes: Uint8Array = BYTES) {
  const client = await createSignedInClient({ tier: "pro", budgetData: buildBudgetData() });
  const media = createFirestoreMedia(client);
  const path = buildMediaPath(client.userId, "receipt", "jpg");
  await media.uploadFile(path, bytes);
  return { media, path, budgetId: client.userId };
}

async function createPartnerMedia(budgetId: string) {
  const client = await createSignedInClient();
  await addBudgetMember(budgetId, client.userId);
  return createFirestoreMedia(client);
}

it("gives a partner the exact bytes of the largest allowed file", async () => {
  const bytes = randomBytes(LIMITS.maxStoredFileBytes);
  const { path, budgetId } = await uploadAsOwner(bytes);
  const partnerMedia = await createPartnerMedia(budgetId);

  const downloadedBytes = await partnerMedia.downloadFile(path);

  expect(downloadedBytes && bytes.equals(downloadedBytes)).toBe(true);
});

it("accepts the retry of an upload that had succeeded", async () => {
  const { media, path } = await uploadAsOwner();

  await media.uploadFile(path, BYTES);

  expect(await media.downloadFile(path)).toEqual(BYTES);
});

it("finds no file after its removal", async () => {
  const { media, path } = await uploadAsOwner();

  await media.removeFile(path);

  expect(await media.downloadFile(path)).toBeNull();
});

it("leaves another member's file in place, without an error", async () => {
  const { media, path, budgetId } = await uploadAsOwner();
  const partnerMedia = await createPartnerMedia(budgetId);

  await partnerMedia.removeFile(path);

  expect(await media.downloadFile(path)).toEqual(BYTES);
});

it("refuses a download by a user outside the budget", async () => {
  const { path } = await uploadAsOwner();
  const otherMedia = createFirestoreMedia(await createSignedInClient());

  await expect(otherMedia.downloadFile(path)).rejects.toMatchObject({
    cause: { code: "permission-denied" },
  });
});
