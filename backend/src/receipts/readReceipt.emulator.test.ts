import { readReceiptContract } from "@paytide/shared";
import { httpsCallable, type Functions } from "firebase/functions";
import type { CallableRequest } from "firebase-functions/https";
import { expect, it } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { buildBudgetData } from "@test/builders";
import { createEmulatorClient, createSignedInClient } from "@test/emulator/createEmulatorClient";
import { renderReceipt } from "@test/receipts/renderReceipt";
import { SAMPLE_RECEIPTS } from "@test/receipts/sampleReceipts";

import { readUsage } from "../database/usageCounter";
import { createReadReceipt } from "./readReceipt";
import type { ReceiptReader } from "./ReceiptReader";

const { firestore } = getEmulatorAdmin();
const budgetData = buildBudgetData();
const { expected, ...layout } = SAMPLE_RECEIPTS.fuelByCard;
const scan = await renderReceipt(layout);

async function uploadImage(functions: Functions, budgetId: string, bytes: Buffer) {
  const callFunction = httpsCallable(functions, readReceiptContract.name);
  const { data } = await callFunction({ budgetId, imageBase64: bytes.toString("base64") });
  return data;
}

/** Runs the handler in this process on 11 January 2027, with `readFields` as the reader. */
function runHandler(userId: string, readFields: ReceiptReader["readFields"]) {
  const readReceipt = createReadReceipt({
    firestore,
    getNow: () => new Date("2027-01-11T00:00:00Z"),
    getReceiptReader: () => ({ readFields }),
  });
  const data = { budgetId: userId, imageBase64: scan.toString("base64") };
  return readReceipt.run({ data, auth: { uid: userId, token: {} } } as CallableRequest);
}

it("reads a member's receipt with the real OCR", async () => {
  const { functions, userId } = await createSignedInClient({ budgetData });

  expect(await uploadImage(functions, userId, scan)).toEqual(expected);
});

it("refuses a signed-out caller", async () => {
  const { functions } = createEmulatorClient();

  const result = uploadImage(functions, "budget-1", scan);

  await expect(result).rejects.toMatchObject({ code: "functions/unauthenticated" });
});

it("refuses another user's budget", async () => {
  const owner = await createSignedInClient({ budgetData });
  const { functions } = await createSignedInClient({ budgetData });

  const result = uploadImage(functions, owner.userId, scan);

  await expect(result).rejects.toMatchObject({ code: "functions/permission-denied" });
});

it.each([
  { reason: "notAnImage", bytes: Buffer.from("%PDF-1.7") },
  { reason: "corruptImage", bytes: scan.subarray(0, 500) },
  { reason: "imageTooLarge", bytes: Buffer.alloc(5 * 1024 * 1024 + 1) },
])("refuses an upload with reason $reason", async ({ reason, bytes }) => {
  const { functions, userId } = await createSignedInClient({ budgetData });

  const result = uploadImage(functions, userId, bytes);

  await expect(result).rejects.toMatchObject({ details: { reason } });
});

it("refuses the 101st scan of a day", async () => {
  const { userId } = await createSignedInClient({ budgetData });
  for (let scanCount = 0; scanCount < 100; scanCount++) {
    await runHandler(userId, async () => expected);
  }

  const result = runHandler(userId, async () => expected);

  await expect(result).rejects.toMatchObject({ details: { reason: "dailyLimitReached" } });
});

it("does not count a scan whose reader failed", async () => {
  const { userId } = await createSignedInClient({ budgetData });

  const result = runHandler(userId, () => Promise.reject(new Error("model request timed out")));

  await expect(result).rejects.toMatchObject({ details: { reason: "readerUnavailable" } });
  expect(await readUsage(firestore, { key: `scans:${userId}`, period: "2027-01-11" })).toBe(0);
});
