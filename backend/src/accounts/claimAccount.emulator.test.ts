import { setTimeout } from "node:timers/promises";

import { applyEditsContract, issueTokenContract, recordSignInContract } from "@paytide/shared";
import { confirmPasswordReset, linkWithCredential, OAuthProvider, type User } from "firebase/auth";
import { doc, getDocFromServer } from "firebase/firestore";
import { beforeAll, describe, expect, it } from "vitest";

import { createAuthService } from "@/services/auth/createAuthService";
import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { createUniqueEmail, TEST_PASSWORD } from "@test/credentials";
import { createAccountHandlers } from "@test/emulator/createAccountHandlers";
import { createEmulatorClient, createSignedInClient } from "@test/emulator/createEmulatorClient";
import { findLatestCode } from "@test/emulator/devMailbox";
import { getOutcome } from "@test/emulator/requestOutcomes";
import { MemoryStorage } from "@test/fakes/MemoryStorage";

const admin = getEmulatorAdmin();

function createDevice() {
  const client = createEmulatorClient();
  return { ...client, service: createAuthService(client.auth, new MemoryStorage()) };
}
type Device = ReturnType<typeof createDevice>;

function buildGoogleToken(email: string) {
  return JSON.stringify({ sub: email, email, email_verified: true });
}

async function registerUnverified() {
  const device = createDevice();
  const email = createUniqueEmail();
  await device.service.register(email, TEST_PASSWORD);
  return { ...device, email, user: device.auth.currentUser as User };
}

async function signInByCode({ backend, service }: Device, email: string, newPassword?: string) {
  // The Functions emulator checks the expiry of the code against the system clock.
  const { sendSignInCode, messages } = createAccountHandlers(new Date());
  await sendSignInCode({ email });
  const request = { email, code: findLatestCode(messages), newPassword };
  const { customToken } = await backend.callFunction(issueTokenContract, request);
  await service.signInWithCustomToken(customToken);
}

async function signInByProvider({ backend, service }: Device, email: string) {
  await service.signInWithProvider({ providerId: "google.com", idToken: buildGoogleToken(email) });
  await backend.callFunction(recordSignInContract, {});
}

async function signInByResetLink({ auth, backend, service }: Device, email: string) {
  const link = new URL(await admin.auth.generatePasswordResetLink(email));
  await confirmPasswordReset(auth, link.searchParams.get("oobCode") ?? "", "the-owner-password");
  await service.signInWithPassword(email, "the-owner-password");
  await backend.callFunction(recordSignInContract, {});
}

function readProfile({ firestore }: Device, userId: string) {
  return getOutcome(getDocFromServer(doc(firestore, "users", userId)));
}

function tryPassword(email: string, password: string) {
  return getOutcome(createDevice().service.signInWithPassword(email, password));
}

describe.each([
  ["code", signInByCode],
  ["provider", signInByProvider],
  ["reset link", signInByResetLink],
])("when an address's owner signs in by %s after someone else registered it", (_name, signIn) => {
  const owner = createDevice();
  let registrant: Awaited<ReturnType<typeof registerUnverified>>;
  let registeredAtMs: number;

  beforeAll(async () => {
    registrant = await registerUnverified();
    const idToken = buildGoogleToken(createUniqueEmail());
    await linkWithCredential(
      registrant.user,
      new OAuthProvider("oidc.other").credential({ idToken }),
    );
    registeredAtMs = Date.now();
    // Firebase records a revocation to the second.
    await setTimeout(1_000);
    await signIn(owner, registrant.email);
  });

  it("lets the owner read", async () => {
    expect(await readProfile(owner, registrant.user.uid)).toBe("accepted");
  });

  it("rejects the registrant's password", async () => {
    expect(await tryPassword(registrant.email, TEST_PASSWORD)).toBe("invalidCredentials");
  });

  it("rejects the registrant's unexpired ID token in Firestore", async () => {
    expect(await readProfile(registrant, registrant.user.uid)).toBe("permission-denied");
  });

  it("rejects the registrant's unexpired ID token in a function", async () => {
    const request = registrant.backend.callFunction(applyEditsContract, {
      budgetId: registrant.user.uid,
      actions: [],
    });

    expect(await getOutcome(request)).toBe("unauthenticated");
  });

  it("unlinks the registrant's identity provider", async () => {
    const { providerData } = await admin.auth.getUser(registrant.user.uid);

    expect(providerData.map(({ providerId }) => providerId)).not.toContain("oidc.other");
  });

  // The emulator records a revocation, but does not enforce it on a token refresh.
  it("marks the registrant's refresh token as revoked", async () => {
    const { tokensValidAfterTime = "" } = await admin.auth.getUser(registrant.user.uid);

    expect(Date.parse(tokensValidAfterTime)).toBeGreaterThan(registeredAtMs);
  });
});

describe("when a signed-in user verifies their own address", () => {
  const otherDevice = createDevice();
  let device: Awaited<ReturnType<typeof registerUnverified>>;

  beforeAll(async () => {
    device = await registerUnverified();
    await otherDevice.service.signInWithPassword(device.email, TEST_PASSWORD);
    await signInByCode(device, device.email);
    await device.backend.callFunction(recordSignInContract, {});
  });

  it("marks the address as verified", () => {
    expect(device.auth.currentUser?.emailVerified).toBe(true);
  });

  it("keeps their password", async () => {
    expect(await tryPassword(device.email, TEST_PASSWORD)).toBe("accepted");
  });

  it("keeps their other phone signed in", async () => {
    expect(await readProfile(otherDevice, device.user.uid)).toBe("accepted");
  });
});

it("gives an unverified account the password that the address's owner chose", async () => {
  const { email } = await registerUnverified();

  await signInByCode(createDevice(), email, "the-owner-password");

  expect(await tryPassword(email, "the-owner-password")).toBe("accepted");
});

it("keeps the password of a verified account", async () => {
  const { email } = await createSignedInClient();

  await signInByCode(createDevice(), email, "another-password");

  expect(await tryPassword(email, TEST_PASSWORD)).toBe("accepted");
});

it("rejects a sign-in after the account's address was changed to another one", async () => {
  const { email, user } = await registerUnverified();
  await signInByCode(createDevice(), email);
  const otherEmail = createUniqueEmail();
  await admin.auth.updateUser(user.uid, { email: otherEmail, emailVerified: true });
  const device = createDevice();
  await signInByCode(device, otherEmail);

  const request = device.backend.callFunction(recordSignInContract, {});

  expect(await getOutcome(request)).toBe("unauthenticated");
});

it("reports a reset link as sent to an address without an account", async () => {
  const request = createDevice().service.sendPasswordReset(createUniqueEmail());

  expect(await getOutcome(request)).toBe("accepted");
});

it("refuses re-authentication with another person's provider account", async () => {
  const { service } = await registerUnverified();
  const idToken = buildGoogleToken(createUniqueEmail());

  const request = service.reauthenticateWithProvider({ providerId: "google.com", idToken });

  expect(await getOutcome(request)).toBe("differentAccount");
});
