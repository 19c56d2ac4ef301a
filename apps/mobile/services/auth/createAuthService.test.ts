import { FirebaseError } from "firebase/app";
import { onIdTokenChanged, signInWithEmailAndPassword, type Auth, type User } from "firebase/auth";
import { afterEach, expect, it, vi } from "vitest";

import { flushPromises } from "@test/fakes/FakeClock";
import { MemoryStorage } from "@test/fakes/MemoryStorage";

import { createAuthService } from "./createAuthService";

vi.mock("firebase/auth");

const SDK_USER = { uid: "owner", email: "sam@example.com", emailVerified: true } as User;

/** Starts the app on `storage`. The SDK stays silent until the test calls `emitSdkUser`. */
function startService(storage = new MemoryStorage()) {
  const service = createAuthService({} as Auth, storage);
  const listener = vi.fn();
  service.observeUser(listener);
  const emitSdkUser = vi.mocked(onIdTokenChanged).mock.lastCall?.[1] as (user: User | null) => void;
  return { service, storage, listener, emitSdkUser };
}

afterEach(() => void vi.useRealTimers());

it("reports the last user while the SDK is still waiting for the network", async () => {
  const { storage, emitSdkUser } = startService();
  emitSdkUser(SDK_USER);

  const { listener } = startService(storage);
  await flushPromises();

  expect(listener.mock.calls).toEqual([
    [{ id: "owner", email: "sam@example.com", isEmailVerified: true }],
  ]);
});

it("does not report the last user once the SDK has reported none", async () => {
  const firstRun = startService();
  firstRun.emitSdkUser(SDK_USER);

  const { listener, emitSdkUser } = startService(firstRun.storage);
  emitSdkUser(null);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[null]]);
});

it("forgets the last user on sign-out", async () => {
  const { service, storage, emitSdkUser } = startService();
  emitSdkUser(SDK_USER);

  await service.signOut();

  expect(storage.items.size).toBe(0);
});

it.each([
  ["auth/user-not-found", "invalidCredentials"],
  ["auth/user-disabled", "invalidCredentials"],
  ["auth/wrong-password", "invalidCredentials"],
  ["auth/network-request-failed", "unreachable"],
  ["auth/internal-error", "unknown"],
])("maps %s to %s", async (code, reason) => {
  vi.mocked(signInWithEmailAndPassword).mockRejectedValue(new FirebaseError(code, code));

  const request = startService().service.signInWithPassword("sam@example.com", "password");

  await expect(request).rejects.toMatchObject({ reason });
});

it("times out after 15 seconds", async () => {
  vi.useFakeTimers();
  vi.mocked(signInWithEmailAndPassword).mockReturnValue(new Promise(() => undefined));

  const request = startService().service.signInWithPassword("sam@example.com", "password");
  vi.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ reason: "timeout" });
});
