import { verifyPurchaseContract } from "@paytide/shared";
import { beforeEach, describe, expect, it, vi } from "vitest";

import { FakeBackendClient } from "@test/fakes/FakeBackendClient";
import { FakeNetworkMonitor } from "@test/fakes/FakeNetworkMonitor";

import { createStoreBilling } from "./createStoreBilling";

const { Platform, store } = vi.hoisted(() => ({
  Platform: { OS: "ios" },
  store: {
    initConnection: vi.fn(),
    fetchProducts: vi.fn(),
    getAvailablePurchases: vi.fn(),
    getPendingTransactionsIOS: vi.fn(),
    requestPurchase: vi.fn(),
    restorePurchases: vi.fn(),
    finishTransaction: vi.fn(),
  },
}));

vi.mock("react-native", () => ({ Platform }));
vi.mock("expo-iap", () => ({
  ...store,
  ErrorCode: {
    UserCancelled: "user-cancelled",
    DeferredPayment: "deferred-payment",
    Pending: "pending",
  },
}));

const PLUS_PURCHASE = {
  productId: "paytide_plus_monthly",
  purchaseState: "purchased",
  purchaseToken: "plus-token",
};
const PRO_PURCHASE = {
  productId: "paytide_pro_monthly",
  purchaseState: "purchased",
  purchaseToken: "pro-token",
};

function buildPlayOffer(offerTokenAndroid: string, prices: string[]) {
  const pricingPhaseList = prices.map((formattedPrice) => ({
    formattedPrice,
    billingPeriod: "P1M",
  }));
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList } };
}

function createBilling() {
  const backend = new FakeBackendClient(new FakeNetworkMonitor());
  backend.setHandler(verifyPurchaseContract, () => ({ tier: "pro" as const }));
  return { backend, billing: createStoreBilling(backend, { termsUrl: "", privacyUrl: "" }) };
}

beforeEach(() => {
  vi.resetAllMocks();
  store.getAvailablePurchases.mockResolvedValue([]);
  store.finishTransaction.mockResolvedValue(undefined);
});

describe("on iOS", () => {
  beforeEach(() => {
    Platform.OS = "ios";
    store.fetchProducts.mockResolvedValue([
      { type: "subs", platform: "ios", displayPrice: "$8.99" },
    ]);
    store.requestPurchase.mockResolvedValue(PRO_PURCHASE);
  });

  it("finishes a purchase that the server verified", async () => {
    const { billing, backend } = createBilling();

    const outcome = await billing.purchase("pro");

    expect(outcome).toEqual({ status: "verified", tier: "pro" });
    expect(backend.calls).toMatchObject([{ request: { store: "appStore", token: "pro-token" } }]);
    expect(store.finishTransaction).toHaveBeenCalledOnce();
  });

  it("leaves a purchase unfinished when its verification fails", async () => {
    const { billing, backend } = createBilling();
    backend.setHandler(verifyPurchaseContract, () => Promise.reject(new Error("Timeout")));

    await expect(billing.purchase("pro")).rejects.toThrow("Timeout");

    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it("completes an interrupted purchase", async () => {
    store.getPendingTransactionsIOS.mockResolvedValue([PRO_PURCHASE]);

    await createBilling().billing.completePurchases();

    expect(store.finishTransaction).toHaveBeenCalledWith({
      purchase: PRO_PURCHASE,
      isConsumable: false,
    });
  });

  it.each([
    ["user-cancelled", "cancelled"],
    ["deferred-payment", "pending"],
  ])("reports the error %s as %s", async (code, status) => {
    store.requestPurchase.mockRejectedValue({ code });

    expect(await createBilling().billing.purchase("pro")).toEqual({ status });
  });

  it("does not charge for an upgrade of another user's subscription", async () => {
    const { billing, backend } = createBilling();
    store.getAvailablePurchases.mockResolvedValue([PLUS_PURCHASE]);
    backend.setRefusal(verifyPurchaseContract, { reason: "purchaseInUse", userMessage: "" });

    await expect(billing.purchase("pro")).rejects.toThrow("purchaseInUse");

    expect(store.requestPurchase).not.toHaveBeenCalled();
  });

  it("restores a subscription", async () => {
    store.getAvailablePurchases.mockResolvedValue([PRO_PURCHASE]);

    expect(await createBilling().billing.restore()).toBe("pro");
  });
});

describe("on Android", () => {
  beforeEach(() => {
    Platform.OS = "android";
    const subscriptionOffers = [
      buildPlayOffer("trial", ["Free", "$8.99"]),
      buildPlayOffer("base", ["$8.99"]),
    ];
    store.fetchProducts.mockResolvedValue([
      { type: "subs", platform: "android", displayPrice: "Free", subscriptionOffers },
    ]);
    store.requestPurchase.mockResolvedValue([PRO_PURCHASE]);
  });

  it("shows the base plan's price, not that of a trial", async () => {
    expect(await createBilling().billing.getPrices()).toMatchObject({ pro: "$8.99" });
  });

  it.each([
    { tier: "pro", current: PLUS_PURCHASE, replacementMode: "charge-prorated-price" },
    { tier: "plus", current: PRO_PURCHASE, replacementMode: "deferred" },
  ] as const)(
    "replaces the current subscription with $tier",
    async ({ tier, current, replacementMode }) => {
      store.getAvailablePurchases.mockResolvedValue([current]);

      await createBilling().billing.purchase(tier);

      expect(store.requestPurchase.mock.lastCall?.[0].request.google).toMatchObject({
        subscriptionOffers: [{ offerToken: "base" }],
        purchaseToken: current.purchaseToken,
        subscriptionProductReplacementParams: { oldProductId: current.productId, replacementMode },
      });
    },
  );

  it("does not finish a pending payment", async () => {
    store.requestPurchase.mockResolvedValue([{ ...PRO_PURCHASE, purchaseState: "pending" }]);

    expect(await createBilling().billing.purchase("pro")).toEqual({ status: "pending" });
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  it("completes only the purchases that are not acknowledged", async () => {
    const { billing, backend } = createBilling();
    store.getAvailablePurchases.mockResolvedValue([
      { ...PLUS_PURCHASE, isAcknowledgedAndroid: true },
      { ...PRO_PURCHASE, isAcknowledgedAndroid: false },
    ]);

    await billing.completePurchases();

    expect(backend.calls).toMatchObject([{ request: { store: "playStore", token: "pro-token" } }]);
  });
});
