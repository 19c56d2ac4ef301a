import { verifyPurchaseContract, type PaidTier, type Tier } from "@paytide/shared";
import {
  deepLinkToSubscriptions,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from "expo-iap";
import { Platform } from "react-native";

import { applicationId } from "@/constants/application.json";

import type { BackendClient } from "../backend/BackendClient";
import type { Billing, LegalUrls, PurchaseOutcome } from "./Billing";
import { buildPurchaseRequest, fetchOffer } from "./storeOffers";

const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  [ErrorCode.UserCancelled, { status: "cancelled" }],
  [ErrorCode.DeferredPayment, { status: "pending" }],
  [ErrorCode.Pending, { status: "pending" }],
]);

function isPaid({ purchaseState }: Purchase): boolean {
  return purchaseState === "purchased";
}

function isAcknowledged(purchase: Purchase): boolean {
  return "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid === true;
}

async function listActivePurchases(): Promise<Purchase[]> {
  await initConnection();
  return (await getAvailablePurchases()).filter(isPaid);
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  await initConnection();
  const purchases =
    Platform.OS === "ios" ? await getPendingTransactionsIOS() : await getAvailablePurchases();
  return purchases.filter((purchase) => isPaid(purchase) && !isAcknowledged(purchase));
}

/** Finishes a purchase only after the server has it. Until then, the store keeps reporting it. */
async function verifyPurchases(backend: BackendClient, purchases: Purchase[]): Promise<Tier> {
  const store = Platform.OS === "ios" ? "appStore" : "playStore";
  let tier: Tier = "free";
  for (const purchase of purchases) {
    const token = purchase.purchaseToken ?? "";
    tier = (await backend.callFunction(verifyPurchaseContract, { store, token })).tier;
    if (!isAcknowledged(purchase)) {
      // The user has their tier by now, and `completePurchases` repeats a finish that failed.
      await finishTransaction({ purchase, isConsumable: false }).catch((error: unknown) =>
        console.warn(`finishTransaction failed for product ${purchase.productId}`, error),
      );
    }
  }
  return tier;
}

async function purchaseTier(backend: BackendClient, tier: PaidTier): Promise<PurchaseOutcome> {
  const activePurchases = await listActivePurchases();
  // Rejects before any charge when the subscription to be replaced belongs to another user.
  await verifyPurchases(backend, activePurchases);

  const result = await requestPurchase(
    buildPurchaseRequest(await fetchOffer(tier), activePurchases),
  );
  const purchases = [result ?? []].flat().filter(isPaid);
  // A purchase that is missing from the result arrives through `observePurchases`.
  return purchases.length === 0
    ? { status: "pending" }
    : { status: "verified", tier: await verifyPurchases(backend, purchases) };
}

function convertPurchaseError(error: { code?: unknown }): PurchaseOutcome {
  const outcome = OUTCOMES_BY_ERROR_CODE.get(error.code);
  if (!outcome) {
    throw error;
  }
  return outcome;
}

export function createStoreBilling(backend: BackendClient, legalUrls: LegalUrls): Billing {
  return {
    ...legalUrls,
    storeName: Platform.OS === "ios" ? "the App Store" : "Google Play",

    async getPrices() {
      await initConnection();
      const [plusOffer, proOffer] = await Promise.all([fetchOffer("plus"), fetchOffer("pro")]);
      return { plus: plusOffer.price, pro: proOffer.price };
    },

    getTier: async () => verifyPurchases(backend, await listActivePurchases()),

    purchase: (tier) => purchaseTier(backend, tier).catch(convertPurchaseError),

    async restore() {
      await initConnection();
      await restorePurchases();
      return verifyPurchases(backend, await listActivePurchases());
    },

    async completePurchases() {
      await verifyPurchases(backend, await listUnfinishedPurchases());
    },

    observePurchases(listener) {
      const subscription = purchaseUpdatedListener(listener);
      return () => subscription.remove();
    },

    async openSubscriptionSettings() {
      const [purchase] = await listActivePurchases();
      await deepLinkToSubscriptions({
        packageNameAndroid: applicationId,
        skuAndroid: purchase?.productId,
      });
    },
  };
}
