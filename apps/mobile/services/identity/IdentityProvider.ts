import type { ProviderCredential } from "../auth/AuthService";

export interface IdentityProvider {
  /** Shown to users, as in "Continue with Google". */
  name: string;
  /** Resolves to null when the user cancels. Rejects with an `AuthError`. */
  requestCredential(): Promise<ProviderCredential | null>;
}

/** The path of the app link to which the provider returns the browser. */
export const OPEN_ID_REDIRECT_PATH = "/oauthredirect";
