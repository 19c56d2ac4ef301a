import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from "@apple/app-store-server-library";
import { androidpublisher, auth } from "@googleapis/androidpublisher";
import type { PurchaseProof } from "@paytide/shared";

import { createAppStoreVerifier, type AppStoreEnvironment } from "./appStoreVerifier";
import { createPlayStoreVerifier } from "./playStoreVerifier";
import type { PurchaseVerifier } from "./PurchaseVerifier";

interface StoreSettings {
  /** The iOS bundle id, which is also the Android package name. */
  applicationId: string;
  appleAppId: number;
  appleIssuerId: string;
  appleKeyId: string;
  /** The In-App Purchase key, as PEM text. */
  applePrivateKey: string;
  /** Apple's root certificates as base64 DER, separated by commas. */
  appleRootCertificates: string;
}

type StoreName = PurchaseProof["store"];

const PLAY_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const PLAY_TIMEOUT_MS = 20_000;

/** App Review buys in the sandbox. Apple's other environments skip the signature check. */
const APPLE_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

function connectAppStore(settings: StoreSettings, environment: Environment): AppStoreEnvironment {
  const { applicationId, appleAppId, appleIssuerId, appleKeyId, applePrivateKey } = settings;
  const rootCertificates = settings.appleRootCertificates
    .split(",")
    .map((text) => Buffer.from(text, "base64"));
  const enableOnlineChecks = true;
  return {
    signatureVerifier: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      environment,
      applicationId,
      appleAppId,
    ),
    client: new AppStoreServerAPIClient(
      applePrivateKey,
      appleKeyId,
      appleIssuerId,
      applicationId,
      environment,
    ),
  };
}

function createVerifier(store: StoreName, settings: StoreSettings): PurchaseVerifier {
  if (store === "appStore") {
    return createAppStoreVerifier(
      APPLE_ENVIRONMENTS.map((environment) => connectAppStore(settings, environment)),
    );
  }
  const client = androidpublisher({
    version: "v3",
    auth: new auth.GoogleAuth({ scopes: PLAY_SCOPE }),
    timeout: PLAY_TIMEOUT_MS,
  });
  return createPlayStoreVerifier(client, settings.applicationId);
}

/** Connects to each store on first use, because secrets have no value while the module loads. */
export function createStoreVerifiers(
  getSettings: () => StoreSettings,
): (store: StoreName) => PurchaseVerifier {
  const verifiers: Partial<Record<StoreName, PurchaseVerifier>> = {};
  return (store) => (verifiers[store] ??= createVerifier(store, getSettings()));
}
