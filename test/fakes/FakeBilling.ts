import { verifyPurchaseContract, type PaidTier, type Tier } from "@paytide/shared";

import type { BackendClient } from "@/services/backend/BackendClient";
import type { Billing, PurchaseOutcome, TierPrices } from "@/services/billing/Billing";

/** A store account that charges nothing. The dev entry's purchase verifier accepts its tokens. */
export class FakeBilling implements Billing {
  readonly storeName = "the App Store";
  readonly termsUrl = "https://paytide.test/terms";
  readonly privacyUrl = "https://paytide.test/privacy";
  /** How the store's payment sheet ends. */
  paymentResult: "paid" | "pending" | "cancelled" = "paid";
  isStoreReachable = true;
  private token: string | null = null;
  private isFinished = true;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly backend: BackendClient) {}

  /** Completes a payment in the store, as a parent's approval would. */
  approvePurchase(tier: PaidTier): void {
    this.addTransaction(tier);
    this.listeners.forEach((listener) => listener());
  }

  async getPrices(): Promise<TierPrices> {
    if (!this.isStoreReachable) {
      throw new Error("isStoreReachable is false");
    }
    return { plus: "$4.99", pro: "$8.99" };
  }

  async getTier(): Promise<Tier> {
    if (this.token === null) {
      return "free";
    }
    const proof = { store: "appStore", token: this.token } as const;
    const { tier } = await this.backend.callFunction(verifyPurchaseContract, proof);
    this.isFinished = true;
    return tier;
  }

  async purchase(tier: PaidTier): Promise<PurchaseOutcome> {
    if (this.paymentResult !== "paid") {
      return { status: this.paymentResult };
    }
    this.addTransaction(tier);
    return { status: "verified", tier: await this.getTier() };
  }

  restore(): Promise<Tier> {
    return this.getTier();
  }

  async completePurchases(): Promise<void> {
    if (!this.isFinished) {
      await this.getTier();
    }
  }

  observePurchases(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** The fake store has no page to open. */
  async openSubscriptionSettings(): Promise<void> {}

  private addTransaction(tier: PaidTier): void {
    this.token = `${tier}:${Math.random()}`;
    this.isFinished = false;
  }
}
