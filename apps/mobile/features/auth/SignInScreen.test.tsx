import {
  contactSupportContract,
  issueTokenContract,
  recordSignInContract,
  sendSignInCodeContract,
} from "@paytide/shared";
import { screen } from "@testing-library/react-native";

import type { IdentityProvider } from "@/services/identity/IdentityProvider";
import { TEST_PASSWORD } from "@test/credentials";
import { OWNER } from "@test/fakes/createSyncServices";
import { fillField, pressButton, renderApp } from "@test/jest/renderApp";

async function renderSignedOut(
  route = "/sign-in",
  identityProvider: IdentityProvider | null = null,
) {
  const services = await renderApp(route, { isSignedIn: false, services: { identityProvider } });
  services.backend.setHandler(recordSignInContract, () => ({}));
  services.backend.setHandler(sendSignInCodeContract, () => ({}));
  services.backend.setHandler(issueTokenContract, ({ email }) => ({
    customToken: email,
    wasPasswordReplaced: false,
  }));
  return services;
}

async function submitCredentials(buttonName: string, password = TEST_PASSWORD) {
  await fillField("E-mail", " Sam@Example.com ");
  await fillField("Password", password);
  await pressButton(buttonName);
}

it("signs in with an address as typed, and tells the server", async () => {
  const { auth, backend } = await renderSignedOut();

  await submitCredentials("Sign in");

  expect(auth.user).toEqual(OWNER);
  expect(backend.calls).toContainEqual({ name: "recordSignIn", request: {} });
});

it("shows a refusal on the form and keeps what was typed", async () => {
  await renderSignedOut();

  await submitCredentials("Sign in", "wrong-password");

  expect(screen.getByText(/e-mail and password don't match/)).toBeVisible();
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("wrong-password");
});

it("shows progress while the request is pending", async () => {
  const { auth } = await renderSignedOut();
  jest.spyOn(auth, "signInWithPassword").mockReturnValue(new Promise(() => undefined));

  await submitCredentials("Sign in");

  expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();
});

it("signs in with Retry after a timeout", async () => {
  const { auth } = await renderSignedOut();
  auth.failureReason = "timeout";
  await submitCredentials("Sign in");
  auth.failureReason = null;

  await pressButton("Retry");

  expect(auth.user).toEqual(OWNER);
});

it("has no provider button when none is configured", async () => {
  await renderSignedOut();

  expect(screen.queryByRole("button", { name: /^Continue with/ })).toBeNull();
});

it("signs in with the configured provider", async () => {
  const { auth } = await renderSignedOut("/sign-in", {
    name: "Google",
    requestCredential: async () => ({ providerId: "google.com", idToken: OWNER.email }),
  });

  await pressButton("Continue with Google");

  expect(auth.user).toEqual(OWNER);
});

it("asks for the address before it sends a code", async () => {
  const { backend } = await renderSignedOut();

  await pressButton("E-mail me a code");

  expect(screen.getByText(/^Enter an e-mail address/)).toBeVisible();
  expect(backend.calls).toEqual([]);
});

it("sends a reset link to the address on the form", async () => {
  const { auth } = await renderSignedOut();
  await fillField("E-mail", "sam@example.com");

  await pressButton("Need help?");
  await pressButton(/^Reset my password/);
  await pressButton("Send reset link");

  expect(auth.passwordResetEmails).toEqual(["sam@example.com"]);
});

it("keeps a contact message that the server refuses", async () => {
  const { backend } = await renderSignedOut();
  backend.setRefusal(contactSupportContract, {
    reason: "hourlyLimitReached",
    userMessage: "Try again in an hour.",
  });
  await fillField("E-mail", "sam@example.com");
  await pressButton("Need help?");
  await pressButton(/^Contact us/);

  await fillField("Message", "No code arrives.");
  await pressButton("Send message");

  expect(screen.getByText("Try again in an hour.")).toBeVisible();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("No code arrives.");
});

describe("registration", () => {
  it("refuses a short password", async () => {
    await renderSignedOut("/register");

    await submitCredentials("Create account", "short");

    expect(screen.getByText("Use at least 8 characters.")).toBeVisible();
  });

  it("signs in someone who enters their existing address and password", async () => {
    const { auth } = await renderSignedOut("/register");

    await submitCredentials("Create account");

    expect(auth.user).toEqual(OWNER);
  });

  it("continues with an e-mailed code when the address is taken", async () => {
    const { auth } = await renderSignedOut("/register");
    await submitCredentials("Create account", "another-password");

    await fillField("Code", "1234 5678");
    await pressButton("Confirm code");

    expect(auth.user).toEqual(OWNER);
  });
});
