import type { SyncRecord } from "@paytide/shared";
import { FieldValue } from "firebase-admin/firestore";

import {
  getBudgetReference,
  getRecordReference,
  getUserReference,
} from "../../backend/src/database/references";
import {
  buildBudgetDocuments,
  buildUserProfile,
  type AccountContent,
} from "./buildServerDocuments";
import { getEmulatorAdmin } from "./emulatorAdmin";

/** Keeps a commit under the emulator's limit on the size of a request. */
const BATCH_SIZE = 500;

interface SeededAccountOptions extends AccountContent {
  email: string;
  password: string;
}

/** Creates an emulator account with a verified address. Its budget's id equals its user id. */
export async function createSeededAccount({
  email,
  password,
  ...content
}: SeededAccountOptions): Promise<{ userId: string; budgetId: string }> {
  const { auth, firestore } = getEmulatorAdmin();
  const { uid: userId } = await auth.createUser({ email, password, emailVerified: true });
  const profile = buildUserProfile(content);

  await getUserReference(firestore, userId).set(profile);
  if (content.budgetData) {
    const { header, records } = buildBudgetDocuments(userId, profile, content.budgetData);
    await writeRecords(userId, records);
    await getBudgetReference(firestore, userId).set(header);
  }
  return { userId, budgetId: userId };
}

async function writeRecords(budgetId: string, records: readonly SyncRecord[]): Promise<void> {
  const { firestore } = getEmulatorAdmin();
  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const record of records.slice(startIndex, startIndex + BATCH_SIZE)) {
      batch.set(getRecordReference(firestore, budgetId, record), record);
    }
    await batch.commit();
  }
}

export async function addBudgetMember(budgetId: string, userId: string): Promise<void> {
  const { firestore } = getEmulatorAdmin();
  await getBudgetReference(firestore, budgetId).update({
    memberIds: FieldValue.arrayUnion(userId),
  });
}
