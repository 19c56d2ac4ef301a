import { tierSchema, verifyPurchaseContract } from "@paytide/shared";
import { screen } from "@testing-library/react-native";

import { OWNER } from "@test/fakes/createSyncServices";
import { FakeBilling } from "@test/fakes/FakeBilling";
import { createFakeServices, type FakeAccount } from "@test/jest/createFakeServices";
import { advanceTime, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

async function renderPlans(account: FakeAccount = {}, { isStoreReachable = true } = {}) {
  const { backend } = createFakeServices();
  const billing = Object.assign(new FakeBilling(backend), { isStoreReachable });
  const { server } = await renderApp("/plans", { ...account, services: { billing } });
  const verifyPurchase = jest.fn(async ({ token }: { token: string }) => {
    const tier = tierSchema.parse(token.split(":")[0]);
    server.setTier(OWNER.id, tier, "2027-02-11T02:00:00.000Z");
    return { tier };
  });
  backend.setHandler(verifyPurchaseContract, verifyPurchase);
  return { billing, verifyPurchase };
}

it("subscribes to the chosen tier at the store's price", async () => {
  await renderPlans();

  await pressControl("radio", /\$8\.99/);
  await pressButton("Subscribe to Pro");

  expect(screen.getByText("Paytide Pro")).toBeOnTheScreen();
  expect(screen.getByText("Paid to Thu 11 Feb")).toBeOnTheScreen();
});

it("starts a pending purchase once it is approved", async () => {
  const { billing } = await renderPlans();
  billing.paymentResult = "pending";
  await pressButton("Subscribe to Plus");
  expect(screen.getByText("Plus starts as soon as your payment is approved.")).toBeOnTheScreen();

  billing.approvePurchase("plus");
  await advanceTime();

  expect(screen.getByText("Paytide Plus")).toBeOnTheScreen();
});

it("retries a failed verification without a second payment", async () => {
  const { billing, verifyPurchase } = await renderPlans();
  const purchase = jest.spyOn(billing, "purchase");
  verifyPurchase.mockRejectedValueOnce(new Error("Timeout"));
  await pressButton("Subscribe to Plus");

  await pressButton("Retry");

  expect(screen.getByText("Paytide Plus")).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);
});

it("warns before a second subscription in another store account", async () => {
  await renderPlans({ tier: "plus", tierExpiresAt: "2027-02-01T00:00:00.000Z" });

  await pressButton("Switch to Pro");

  expect(screen.getByText("Start a second subscription?")).toBeOnTheScreen();
});

it("loads the prices on Retry after the store failed", async () => {
  const { billing } = await renderPlans({}, { isStoreReachable: false });
  billing.isStoreReachable = true;

  await pressButton("Retry");

  expect(screen.getByText("$4.99")).toBeOnTheScreen();
});

it("says when there is nothing to restore", async () => {
  await renderPlans();

  await pressButton("Restore purchases");

  expect(screen.getByText("No current subscription was found in the App Store.")).toBeOnTheScreen();
});

it("says when the last subscription ended", async () => {
  await renderPlans({ tier: "pro", tierExpiresAt: "2027-01-05T00:00:00.000Z" });

  expect(screen.getByText("Pro ended on Tue 5 Jan")).toBeOnTheScreen();
});

it("offers a partner no purchase", async () => {
  await renderPlans({ tier: "pro", role: "partner" });

  expect(screen.getByText("The owner manages this plan")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Subscribe|Restore|Manage/ })).toBeNull();
});

it("offers Pro again after Pro has lapsed", async () => {
  await renderApp("/plans", { tier: "pro", tierExpiresAt: "2027-01-05T00:00:00.000Z" });

  expect(screen.getByRole("button", { name: "Subscribe to Pro" })).toBeOnTheScreen();
});
