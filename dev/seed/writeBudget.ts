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

  const batch = firestore.batch().set(getUserReference(firestore, userId), profile);
  if (content.budgetData) {
    const { header, records } = buildBudgetDocuments(userId, profile, content.budgetData);
    batch.set(getBudgetReference(firestore, userId), header);
    records.forEach((record) => batch.set(getRecordReference(firestore, userId, record), record));
  }
  await batch.commit();
  return { userId, budgetId: userId };
}

export async function addBudgetMember(budgetId: string, userId: string): Promise<void> {
  const { firestore } = getEmulatorAdmin();
  await getBudgetReference(firestore, budgetId).update({
    memberIds: FieldValue.arrayUnion(userId),
  });
}
