import { getEffectiveTier, type Tier } from "@paytide/shared";
import type { DocumentReference, Transaction } from "firebase-admin/firestore";

import { getBudgetReference, getUserReference } from "../database/references";
import { purchaseRecordSchema, selectBetterPurchase, type PurchaseRecord } from "./purchaseRecord";

/**
 * Stores `purchase`, and copies the best of its user's purchases to the user and their budget.
 * Returns the effective tier. No other code changes a tier.
 */
export async function writePurchase(
  transaction: Transaction,
  reference: DocumentReference,
  purchase: PurchaseRecord,
  now: Date,
): Promise<Tier> {
  const { userId } = purchase;
  const budget = await transaction.get(getBudgetReference(reference.firestore, userId));
  const { docs } = await transaction.get(reference.parent.where("userId", "==", userId));
  const { tier, expiresAt } = docs
    .filter(({ id }) => id !== reference.id)
    .map((snapshot) => purchaseRecordSchema.parse(snapshot.data()))
    .reduce((best, other) => selectBetterPurchase(best, other, now), purchase);

  transaction.set(reference, purchase);
  transaction.set(
    getUserReference(reference.firestore, userId),
    { tier, tierExpiresAt: expiresAt },
    { merge: true },
  );
  if (budget.exists) {
    transaction.update(budget.ref, { ownerTier: tier, ownerTierExpiresAt: expiresAt });
  }
  return getEffectiveTier(tier, expiresAt, now);
}
