import { getLocalDate, verifyPurchaseContract } from "@paytide/shared";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { createRefusal } from "../callable/refusal";
import { requireActiveUser } from "../callable/requireUser";
import { createHashedId, getPurchasesCollection } from "../database/references";
import { consumeUsage } from "../database/usageCounter";
import { buildPurchaseRecord, purchaseRecordSchema } from "./purchaseRecord";
import { writePurchase } from "./writePurchase";

export type BillingDependencies = Pick<
  BackendDependencies,
  "firestore" | "getNow" | "getPurchaseVerifier"
>;

/** Stops one user from spending the project's quota at the stores. */
const VERIFICATIONS_PER_DAY = 100;

const PURCHASE_REFUSALS = {
  dailyLimitReached: {
    reason: "dailyLimitReached",
    userMessage: "That's too many tries for today. Your purchase is safe: restore it tomorrow.",
  },
  invalidPurchase: {
    reason: "invalidPurchase",
    userMessage:
      "The store couldn't confirm that purchase. If you were charged, try Restore purchases.",
  },
  purchaseInUse: {
    reason: "purchaseInUse",
    userMessage:
      "The subscription on this phone belongs to another Paytide account. Sign in to that one to use or change it.",
  },
};

export function createVerifyPurchase({
  firestore,
  getNow,
  getPurchaseVerifier,
}: BillingDependencies): Callable {
  return defineCallable(verifyPurchaseContract, async ({ store, token }, context) => {
    const { id: userId } = await requireActiveUser(firestore, context);
    const now = getNow();
    const counter = { key: `verifications:${userId}`, period: getLocalDate(now, "UTC"), userId };
    if (!(await consumeUsage(firestore, counter, VERIFICATIONS_PER_DAY)).isAllowed) {
      throw createRefusal(PURCHASE_REFUSALS.dailyLimitReached, "resource-exhausted");
    }
    const subscription = await getPurchaseVerifier(store).fetchSubscription(token);
    if (!subscription) {
      throw createRefusal(PURCHASE_REFUSALS.invalidPurchase);
    }

    const reference = getPurchasesCollection(firestore).doc(createHashedId(store, subscription.id));
    const purchase = buildPurchaseRecord(subscription, { userId, store, now });
    return firestore.runTransaction(async (transaction) => {
      const stored = purchaseRecordSchema
        .optional()
        .parse((await transaction.get(reference)).data());
      // A lapse ends the binding, because Apple reuses the id when a store account resubscribes.
      if (stored && stored.userId !== userId && new Date(stored.expiresAt) > now) {
        throw createRefusal(PURCHASE_REFUSALS.purchaseInUse, "permission-denied");
      }
      return { tier: await writePurchase(transaction, reference, purchase, now) };
    });
  });
}
