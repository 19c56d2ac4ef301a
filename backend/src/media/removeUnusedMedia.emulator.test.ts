import { randomUUID } from "node:crypto";

import { createEmptyRecord, DAY_MS } from "@paytide/shared";
import { expect, it } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";

import { getRecordReference } from "../database/references";
import { removeUnusedBudgetMedia } from "./removeUnusedMedia";

const { firestore } = getEmulatorAdmin();

async function uploadFile() {
  const budgetId = randomUUID();
  const file = firestore.doc(`budgets/${budgetId}/media/file.jpg`);
  const { writeTime } = await file.set({ ownerId: randomUUID() });
  return {
    file,
    async writeRecord(type: string, fields: Record<string, unknown>) {
      const record = { ...createEmptyRecord(type, "record"), fields };
      await getRecordReference(firestore, budgetId, record).set(record);
    },
    async runRemoval({ fileAgeDays }: { fileAgeDays: number }) {
      const getNow = () => new Date(writeTime.toMillis() + fileAgeDays * DAY_MS);
      await removeUnusedBudgetMedia({ firestore, getNow }, budgetId);
    },
  };
}

it("removes the file of a record that was deleted over 60 days ago", async () => {
  const { file, writeRecord, runRemoval } = await uploadFile();
  await writeRecord("transaction", { receiptPath: file.path, isDeleted: true });

  await runRemoval({ fileAgeDays: 61 });

  expect((await file.get()).exists).toBe(false);
});

it.each([
  ["transaction", "receiptPath"],
  ["report", "pdfPath"],
])("keeps the file of a live %s", async (type, pathField) => {
  const { file, writeRecord, runRemoval } = await uploadFile();
  await writeRecord(type, { [pathField]: file.path });

  await runRemoval({ fileAgeDays: 1000 });

  expect((await file.get()).exists).toBe(true);
});

it("keeps an old file whose record was deleted under 60 days ago", async () => {
  const { file, writeRecord, runRemoval } = await uploadFile();
  await writeRecord("transaction", { receiptPath: file.path });
  await writeRecord("transaction", { receiptPath: file.path, isDeleted: true });

  await runRemoval({ fileAgeDays: 60 });

  expect((await file.get()).exists).toBe(true);
});

it("keeps a recent file whose record has not arrived", async () => {
  const { file, runRemoval } = await uploadFile();

  await runRemoval({ fileAgeDays: 59 });

  expect((await file.get()).exists).toBe(true);
});
