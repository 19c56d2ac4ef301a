import {
  AutoRenewStatus,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type SignedDataVerifier,
} from "@apple/app-store-server-library";
import { findProductTier } from "@paytide/shared";

import type { PurchaseVerifier, StoreSubscription } from "./PurchaseVerifier";

export interface AppStoreEnvironment {
  signatureVerifier: SignedDataVerifier;
  client: Pick<AppStoreServerAPIClient, "getAllSubscriptionStatuses">;
}

/** Returns the subscription's id if Apple signed `token` for this app and environment. */
async function readSubscriptionId(
  { signatureVerifier }: AppStoreEnvironment,
  token: string,
): Promise<string | undefined> {
  try {
    return (await signatureVerifier.verifyAndDecodeTransaction(token)).originalTransactionId;
  } catch (error) {
    if (
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ) {
      return undefined;
    }
    throw error;
  }
}

async function fetchLatestState(
  { signatureVerifier, client }: AppStoreEnvironment,
  id: string,
): Promise<StoreSubscription | null> {
  const { data: groups = [] } = await client.getAllSubscriptionStatuses(id);
  const latest = groups
    .flatMap((group) => group.lastTransactions ?? [])
    .find(({ originalTransactionId }) => originalTransactionId === id);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
    return null;
  }

  const transaction = await signatureVerifier.verifyAndDecodeTransaction(
    latest.signedTransactionInfo,
  );
  const renewal = await signatureVerifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const tier = findProductTier(transaction.productId);
  const periodEndMs =
    latest.status === Status.BILLING_GRACE_PERIOD
      ? renewal.gracePeriodExpiresDate
      : transaction.expiresDate;
  if (!tier || periodEndMs === undefined) {
    return null;
  }
  return {
    id,
    // A fresh signature, because the certificate behind an old one expires.
    token: latest.signedTransactionInfo,
    tier,
    expiresAt: new Date(transaction.revocationDate ?? periodEndMs),
    willRenew: latest.status === Status.ACTIVE && renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** Takes a signed transaction as the token, because a bare transaction id can be guessed. */
export function createAppStoreVerifier(
  environments: readonly AppStoreEnvironment[],
): PurchaseVerifier {
  return {
    async fetchSubscription(token) {
      for (const environment of environments) {
        const subscriptionId = await readSubscriptionId(environment, token);
        if (subscriptionId) {
          return fetchLatestState(environment, subscriptionId);
        }
      }
      return null;
    },
  };
}
