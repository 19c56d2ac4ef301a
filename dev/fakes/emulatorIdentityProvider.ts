import type { IdentityProvider } from "@/services/identity/IdentityProvider";

const ID_TOKEN_CLAIMS = {
  sub: "google-user",
  email: "google-user@paytide.test",
  email_verified: true,
};

/** Opens no browser: the Auth emulator accepts plain JSON claims in place of an ID token. */
export const emulatorIdentityProvider: IdentityProvider = {
  name: "Google",
  requestCredential: async () => ({
    providerId: "google.com",
    idToken: JSON.stringify(ID_TOKEN_CLAIMS),
  }),
};
