import { runInThisContext } from "node:vm";

import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from "expo-web-browser";

import { startOpenIdServer } from "@test/fakes/startOpenIdServer";

import { createOpenIdProvider } from "./createOpenIdProvider";
import { redirectSystemPath } from "./redirectSystemPath";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes: Uint8Array<ArrayBuffer>) => crypto.getRandomValues(bytes),
  digestStringAsync: async (_algorithm: string, text: string) =>
    jest.requireActual("node:crypto").createHash("sha256").update(text).digest("base64"),
}));

let server: Awaited<ReturnType<typeof startOpenIdServer>>;

beforeEach(async () => {
  // Expo's fetch needs a native module. Node's is outside Jest's sandbox.
  globalThis.fetch = runInThisContext("fetch");
  server = await startOpenIdServer();
});
afterEach(() => server.stopServer());

function requestCredential() {
  return createOpenIdProvider({
    name: "Example",
    providerId: "oidc.example",
    issuer: server.issuer,
    clientId: "paytide-client",
    redirectScheme: "com.example.paytide",
  }).requestCredential();
}

function approveInBrowser(replacedParameters: Record<string, string> = {}) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => {
    const query = new URLSearchParams({ ...server.approveRequest(url), ...replacedParameters });
    return { type: "success", url: `${redirectUri}?${query}` };
  });
}

it("exchanges the authorization code and the PKCE verifier for an ID token", async () => {
  approveInBrowser();

  expect(await requestCredential()).toEqual({ providerId: "oidc.example", idToken: "id-token" });
});

it.each<[string, Record<string, string>]>([
  ["another request's state", { state: "other-state" }],
  ["a code that the provider did not issue", { code: "other-code" }],
])("refuses a redirect with %s", async (_name, parameters) => {
  approveInBrowser(parameters);

  await expect(requestCredential()).rejects.toMatchObject({ reason: "providerRefused" });
});

it("resolves to null when the user declines", async () => {
  approveInBrowser({ error: "access_denied" });

  expect(await requestCredential()).toBeNull();
});

it("resolves to null when the user closes the browser", async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: "cancel" } as WebBrowserAuthSessionResult);

  expect(await requestCredential()).toBeNull();
});

it("reports a provider that cannot be reached", async () => {
  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));

  await expect(requestCredential()).rejects.toMatchObject({ reason: "unreachable" });
});

it.each([
  ["com.example.paytide:/oauthredirect?code=1", null],
  ["paytide://bills", "paytide://bills"],
])("routes the link %s to %s", (path, expected) => {
  expect(redirectSystemPath({ path })).toBe(expected);
});
