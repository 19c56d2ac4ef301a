import { sign } from "node:crypto";

import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
} from "@apple/app-store-server-library";
import { expect, it } from "vitest";

import { createAppStoreChain } from "@test/createAppStoreChain";

import { createAppStoreVerifier } from "./appStoreVerifier";

const BUNDLE_ID = "au.paytide.app";
/** Within the validity of the test chain, whatever the system clock says. */
const SIGNED_AT_MS = Date.parse("2027-01-11");
const TRANSACTION = {
  signedDate: SIGNED_AT_MS,
  originalTransactionId: "1000",
  bundleId: BUNDLE_ID,
  environment: Environment.PRODUCTION,
  productId: "paytide_plus_monthly",
  expiresDate: Date.parse("2027-02-11"),
};

const { rootCertificate, certificates, signingKey } = createAppStoreChain();

function encodeJson(value: object) {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

function signPayload(payload: object) {
  const header = { alg: "ES256", x5c: certificates.map((der) => der.toString("base64")) };
  const content = `${encodeJson(header)}.${encodeJson({ ...payload, signedDate: SIGNED_AT_MS })}`;
  const signature = sign("sha256", Buffer.from(content), {
    key: signingKey,
    dsaEncoding: "ieee-p1363",
  });
  return `${content}.${signature.toString("base64url")}`;
}

/** Uses Apple's real signature checks, and a client that reports the given state. */
function createVerifier({ status = Status.ACTIVE, transaction = {}, renewal = {} } = {}) {
  const roots = [rootCertificate];
  return createAppStoreVerifier(
    [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => {
      const latest = {
        status,
        originalTransactionId: "1000",
        signedTransactionInfo: signPayload({ ...TRANSACTION, environment, ...transaction }),
        signedRenewalInfo: signPayload({
          environment,
          autoRenewStatus: AutoRenewStatus.ON,
          ...renewal,
        }),
      };
      return {
        signatureVerifier: new SignedDataVerifier(roots, false, environment, BUNDLE_ID, 1),
        client: {
          getAllSubscriptionStatuses: async () => ({ data: [{ lastTransactions: [latest] }] }),
        },
      };
    }),
  );
}

it("reports the latest transaction, not the one that the app sent", async () => {
  const transaction = { productId: "paytide_pro_monthly", expiresDate: Date.parse("2027-03-11") };

  const subscription = await createVerifier({ transaction }).fetchSubscription(
    signPayload(TRANSACTION),
  );

  expect(subscription).toMatchObject({
    id: "1000",
    tier: "pro",
    expiresAt: new Date("2027-03-11"),
    willRenew: true,
  });
});

it("accepts a sandbox purchase, as App Review makes", async () => {
  const token = signPayload({ ...TRANSACTION, environment: Environment.SANDBOX });

  expect(await createVerifier().fetchSubscription(token)).toMatchObject({ tier: "plus" });
});

it.each([
  {
    name: "a refund",
    status: Status.REVOKED,
    transaction: { revocationDate: Date.parse("2027-01-20") },
    expected: "2027-01-20",
  },
  {
    name: "a grace period",
    status: Status.BILLING_GRACE_PERIOD,
    renewal: { gracePeriodExpiresDate: Date.parse("2027-02-27") },
    expected: "2027-02-27",
  },
  { name: "a failed payment", status: Status.BILLING_RETRY, expected: "2027-02-11" },
  {
    name: "a cancellation",
    renewal: { autoRenewStatus: AutoRenewStatus.OFF },
    expected: "2027-02-11",
  },
])("ends on $expected after $name", async (state) => {
  const subscription = await createVerifier(state).fetchSubscription(signPayload(TRANSACTION));

  expect(subscription).toMatchObject({ expiresAt: new Date(state.expected), willRenew: false });
});

it.each([
  ["a bare transaction id", "1000"],
  ["another app's purchase", signPayload({ ...TRANSACTION, bundleId: "com.example.other" })],
  ["a local-testing purchase", signPayload({ ...TRANSACTION, environment: Environment.XCODE })],
  ["an edited payload", signPayload({}).replace(/\..*\./, `.${encodeJson(TRANSACTION)}.`)],
])("does not accept %s", async (_name, token) => {
  expect(await createVerifier().fetchSubscription(token)).toBeNull();
});
