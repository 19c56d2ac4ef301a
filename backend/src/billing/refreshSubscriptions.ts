import { FUNCTIONS_REGION } from "@paytide/shared";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { getPurchasesCollection } from "../database/references";
import { buildPurchaseRecord, getNextCheckTime, purchaseRecordSchema } from "./purchaseRecord";
import type { BillingDependencies } from "./verifyPurchase";
import { writePurchase } from "./writePurchase";

const SCHEDULE_OPTIONS = {
  schedule: "every 15 minutes",
  region: FUNCTIONS_REGION,
  timeoutSeconds: 540,
};
const PAGE_SIZE = 20;

async function refreshPurchase(
  { firestore, getNow, getPurchaseVerifier }: BillingDependencies,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const stored = purchaseRecordSchema.parse(snapshot.data());
  const { store, token } = stored.proof;
  const subscription = await getPurchaseVerifier(store).fetchSubscription(token);
  const now = getNow();
  // A wrong setting makes every token look invalid, which must not end periods that were paid for.
  const purchase = subscription
    ? buildPurchaseRecord(subscription, { userId: stored.userId, store, now })
    : { ...stored, nextCheckAt: getNextCheckTime(stored.expiresAt, now) };

  await firestore.runTransaction(async (transaction) => {
    // An upgrade or an account deletion during the look-up makes its result stale.
    const { updateTime } = await transaction.get(snapshot.ref);
    if (updateTime?.isEqual(snapshot.updateTime)) {
      await writePurchase(transaction, snapshot.ref, purchase, now);
    }
  });
}

/** Applies renewals, refunds and plan changes without the app. A failed check stays due. */
export function createRefreshSubscriptions(dependencies: BillingDependencies): ScheduleFunction {
  return onSchedule(SCHEDULE_OPTIONS, async () => {
    const dueQuery = getPurchasesCollection(dependencies.firestore)
      .where("nextCheckAt", "<=", dependencies.getNow().toISOString())
      .orderBy("nextCheckAt")
      .limit(PAGE_SIZE);

    let page = await dueQuery.get();
    while (!page.empty) {
      await Promise.all(
        page.docs.map((snapshot) =>
          refreshPurchase(dependencies, snapshot).catch((error: unknown) =>
            logger.error(`Refresh of purchase ${snapshot.id} failed`, error),
          ),
        ),
      );
      page = await dueQuery.startAfter(page.docs.at(-1)).get();
    }
  });
}
