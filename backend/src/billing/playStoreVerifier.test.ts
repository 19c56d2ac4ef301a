import { createServer } from "node:http";

import { androidpublisher } from "@googleapis/androidpublisher";
import { expect, it, onTestFinished } from "vitest";

import { listenOnLoopback } from "@test/listenOnLoopback";

import { createPlayStoreVerifier } from "./playStoreVerifier";

const PRO_ITEM = {
  productId: "paytide_pro_monthly",
  expiryTime: "2027-02-11T00:00:00Z",
  autoRenewingPlan: { autoRenewEnabled: true },
};

/** Points Google's client, without credentials, at a loopback server that sends `body`. */
async function startVerifier(body: object, statusCode = 200) {
  const requestPaths: unknown[] = [];
  const server = createServer((request, response) => {
    requestPaths.push(request.url);
    response
      .writeHead(statusCode, { "content-type": "application/json" })
      .end(JSON.stringify(body));
  });
  const host = await listenOnLoopback(server);
  onTestFinished(() => void server.close());

  const rootUrl = `http://${host}`;
  const client = androidpublisher({ version: "v3", rootUrl, retry: false, noProxy: [rootUrl] });
  return { requestPaths, verifier: createPlayStoreVerifier(client, "au.paytide.app") };
}

function buildPurchase(state: string, lineItems: object[] = [PRO_ITEM]) {
  return { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems };
}

it("reads an active subscription from this app's package", async () => {
  const { verifier, requestPaths } = await startVerifier(buildPurchase("ACTIVE"));

  const subscription = await verifier.fetchSubscription("abc");

  expect(subscription).toEqual({
    id: "abc",
    token: "abc",
    tier: "pro",
    expiresAt: new Date("2027-02-11"),
    willRenew: true,
  });
  expect(requestPaths).toEqual([
    "/androidpublisher/v3/applications/au.paytide.app/purchases/subscriptionsv2/tokens/abc",
  ]);
});

it.each(["CANCELED", "IN_GRACE_PERIOD", "ON_HOLD", "PAUSED", "EXPIRED"])(
  "ends at the expiry time in state %s",
  async (state) => {
    const { verifier } = await startVerifier(buildPurchase(state));

    expect(await verifier.fetchSubscription("abc")).toMatchObject({
      expiresAt: new Date("2027-02-11"),
      willRenew: false,
    });
  },
);

it.each([
  { expiryTime: undefined, expected: "pro" },
  { expiryTime: "2027-03-11T00:00:00Z", expected: "plus" },
])(
  "gives $expected in a downgrade whose Plus item expires at $expiryTime",
  async ({ expiryTime, expected }) => {
    const lineItems = [PRO_ITEM, { productId: "paytide_plus_monthly", expiryTime }];
    const { verifier } = await startVerifier(buildPurchase("ACTIVE", lineItems));

    expect(await verifier.fetchSubscription("abc")).toMatchObject({ tier: expected });
  },
);

it.each([
  ["a pending payment", buildPurchase("PENDING"), 200],
  ["an abandoned payment", buildPurchase("PENDING_PURCHASE_CANCELED"), 200],
  ["an unknown product", buildPurchase("ACTIVE", [{ ...PRO_ITEM, productId: "other" }]), 200],
  ["a malformed token", {}, 400],
  ["a long-expired token", {}, 410],
])("does not accept %s", async (_name, body, statusCode) => {
  const { verifier } = await startVerifier(body, statusCode);

  expect(await verifier.fetchSubscription("abc")).toBeNull();
});

it.each([401, 503])(
  "rejects on status %i, which says nothing about the purchase",
  async (status) => {
    const { verifier } = await startVerifier({}, status);

    await expect(verifier.fetchSubscription("abc")).rejects.toMatchObject({ status });
  },
);
