import {
  budgetHeaderSchema,
  BudgetReplica,
  EDIT_REFUSALS,
  getBudgetAccess,
  syncRecordSchema,
  type BudgetAccess,
  type BudgetData,
  type BudgetHeader,
  type RecordType,
} from "@paytide/shared";
import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";

import { createRefusal } from "../callable/refusal";
import { getBudgetReference, getRecordsCollection } from "./references";

export function parseBudgetHeader(snapshot: DocumentSnapshot): BudgetHeader | null {
  return snapshot.exists ? budgetHeaderSchema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function createReplica(recordSnapshots: readonly DocumentSnapshot[]): BudgetReplica {
  const records = recordSnapshots
    .filter((snapshot) => snapshot.exists)
    .map((snapshot) => syncRecordSchema.parse(snapshot.data()));
  const replica = new BudgetReplica();
  replica.confirmRecords(records);
  return replica;
}

/** Returns a member's role and the effective tier. Refuses a non-member and a missing budget alike. */
export async function requireBudgetAccess(
  firestore: Firestore,
  { budgetId, userId, now }: { budgetId: string; userId: string; now: Date },
): Promise<BudgetAccess> {
  const header = parseBudgetHeader(await getBudgetReference(firestore, budgetId).get());
  if (!header?.memberIds.includes(userId)) {
    throw createRefusal(EDIT_REFUSALS.notMember, "permission-denied");
  }
  return getBudgetAccess(header, userId, now);
}

/** Reads a budget without checking access. With `recordTypes`, the other collections stay empty. */
export async function loadBudgetData(
  firestore: Firestore,
  budgetId: string,
  recordTypes?: readonly RecordType[],
): Promise<BudgetData> {
  const records = getRecordsCollection(firestore, budgetId);
  const query = recordTypes ? records.where("type", "in", ["budget", ...recordTypes]) : records;
  const { docs } = await query.get();
  const budgetData = createReplica(docs).getBudgetData();
  if (!budgetData) {
    throw new Error(`Budget ${budgetId} has no valid record of type budget`);
  }
  return budgetData;
}
