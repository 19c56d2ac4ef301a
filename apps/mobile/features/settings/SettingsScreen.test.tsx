import { deleteAccountContract, issueTokenContract, sendSignInCodeContract } from "@paytide/shared";
import { act, screen } from "@testing-library/react-native";

import { createMemoryMediaStore, MemoryRemoteMedia } from "@dev/fakes/createMemoryMediaStore";
import { buildBalanceSnapshot, buildBill, buildBudgetData } from "@test/builders";
import { TEST_PASSWORD } from "@test/credentials";
import { OWNER } from "@test/fakes/createSyncServices";
import { fillField, pressButton, pressControl, renderApp } from "@test/jest/renderApp";

async function enterBuffer(text: string) {
  await pressButton(/^Buffer/);
  await fillField("Buffer amount", text);
}

it("previews what a buffer leaves safe to spend", async () => {
  await renderApp("/settings", {
    budgetData: buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] }),
  });

  await enterBuffer("$120");

  expect(screen.getByText("$880.00")).toBeVisible();
});

it("shows amounts with the chosen currency symbol", async () => {
  await renderApp("/settings", { settings: { bufferAmount: 12_000 } });

  await pressButton(/^Currency display/);
  await pressControl("radio", "A$");

  expect(screen.getByText("A$120 kept back for surprises")).toBeVisible();
});

it("saves the budget's name and time zone", async () => {
  await renderApp("/settings");
  await pressButton(/^Name and time zone/);

  await fillField("Budget name", " Household ");
  await pressButton(/^Time zone: /);
  await pressButton(/^Perth/);
  await pressButton("Save");

  expect(screen.getByText("Household · Perth time")).toBeVisible();
});

it.each([
  ["CSV", "Paytide export 2027-01-11.csv", "Rent,-300.00"],
  ["JSON", "Paytide export 2027-01-11.json", '"name": "Rent"'],
])("shares the budget as %s", async (format, fileName, expectedText) => {
  const { documentExporter } = await renderApp("/settings", {
    budgetData: buildBudgetData({ bills: [buildBill()] }),
  });
  await pressButton(/^Export/);

  await pressControl("radio", format);
  await pressButton("Share");

  expect(documentExporter.exportedFiles).toEqual([
    { destination: "share", fileName, text: expect.stringContaining(expectedText) },
  ]);
});

it("warns before a sign-out that would lose an unsent change", async () => {
  const { network } = await renderApp("/settings");
  act(() => network.setOnline(false));
  await enterBuffer("120");
  await pressButton("Save");

  await pressButton("Sign out");

  expect(screen.getByText("Lose 1 unsent change?")).toBeVisible();
});

it("warns before a sign-out that would lose a photo that is not uploaded", async () => {
  const remoteMedia = new MemoryRemoteMedia();
  remoteMedia.isReachable = false;
  const mediaStore = createMemoryMediaStore(remoteMedia);
  await renderApp("/settings", { services: { mediaStore } });
  await mediaStore.put("budgets/owner/media/receipt.jpg", Uint8Array.of(1));

  await pressButton("Sign out");

  expect(screen.getByText("Lose 1 unsent change?")).toBeVisible();
});

describe("account deletion", () => {
  async function startDeletion() {
    const identityProvider = {
      name: "Google",
      requestCredential: async () => ({ providerId: "google.com", idToken: OWNER.email }),
    };
    const services = await renderApp("/settings/delete-account", {
      services: { identityProvider },
    });
    services.backend.setHandler(deleteAccountContract, () => ({}));
    services.backend.setHandler(sendSignInCodeContract, () => ({}));
    services.backend.setHandler(issueTokenContract, () => ({
      customToken: OWNER.email,
      wasPasswordReplaced: false,
    }));
    await pressButton("Delete my account");
    return services;
  }

  async function confirmByPassword(password = TEST_PASSWORD) {
    await fillField("Password", password);
    await pressButton("Confirm password");
  }

  async function confirmByCode() {
    await pressButton("E-mail me a code");
    await fillField("Code", "12345678");
    await pressButton("Confirm code");
  }

  it.each([
    ["password", () => confirmByPassword()],
    ["code", confirmByCode],
    ["provider", () => pressButton("Continue with Google")],
  ])("deletes and signs out after re-authentication by %s", async (_method, reauthenticate) => {
    const { auth, backend } = await startDeletion();

    await reauthenticate();
    await pressButton("Delete for good");

    expect(backend.calls).toContainEqual({ name: "deleteAccount", request: {} });
    expect(auth.user).toBeNull();
  });

  it("stops at a wrong password", async () => {
    await startDeletion();

    await confirmByPassword("wrong-password");

    expect(screen.getByText(/don't match/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Delete for good" })).toBeNull();
  });

  it("stays signed in and says so when there is no connection", async () => {
    const { auth, network } = await startDeletion();
    await confirmByPassword();
    act(() => network.setOnline(false));

    await pressButton("Delete for good");

    expect(screen.getByText("Needs connection")).toBeVisible();
    expect(auth.user).toEqual(OWNER);
  });
});

it("says that the buffer is personal in a shared budget", async () => {
  await renderApp("/settings", { role: "partner", tier: "pro" });

  await pressButton(/^Buffer/);

  expect(screen.getByText(/^Only for you/)).toBeOnTheScreen();
});
