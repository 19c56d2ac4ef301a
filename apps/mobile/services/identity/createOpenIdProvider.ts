import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  TokenError,
} from "expo-auth-session";
import pTimeout, { TimeoutError } from "p-timeout";

import { AuthError } from "../auth/AuthService";
import { AUTH_TIMEOUT_MS } from "../auth/awaitAuthRequest";
import { OPEN_ID_REDIRECT_PATH, type IdentityProvider } from "./IdentityProvider";

interface OpenIdSettings {
  name: string;
  providerId: string;
  issuer: string;
  clientId: string;
  /** A URL scheme that the app registers. */
  redirectScheme: string;
}

async function awaitProviderRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: AUTH_TIMEOUT_MS });
  } catch (error) {
    if (error instanceof TokenError) {
      throw new AuthError("providerRefused", { cause: error });
    }
    throw new AuthError(error instanceof TimeoutError ? "timeout" : "unreachable", {
      cause: error,
    });
  }
}

/** Runs the authorization code flow with PKCE in the system browser. Firebase verifies the token. */
export function createOpenIdProvider(settings: OpenIdSettings): IdentityProvider {
  const { name, providerId, issuer, clientId, redirectScheme } = settings;
  const client = { clientId, redirectUri: `${redirectScheme}:${OPEN_ID_REDIRECT_PATH}` };

  return {
    name,
    async requestCredential() {
      const discovery = await awaitProviderRequest(fetchDiscoveryAsync(issuer));
      const request = new AuthRequest({
        ...client,
        scopes: ["openid", "email"],
        prompt: Prompt.SelectAccount,
      });

      const result = await request.promptAsync(discovery);
      if (result.type === "error" && result.params.error !== "access_denied") {
        throw new AuthError("providerRefused", { cause: result.error });
      }
      if (result.type !== "success") {
        return null;
      }

      const code = result.params.code ?? "";
      const extraParams = { code_verifier: request.codeVerifier ?? "" };
      const { idToken } = await awaitProviderRequest(
        exchangeCodeAsync({ ...client, code, extraParams }, discovery),
      );
      if (!idToken) {
        throw new AuthError("providerRefused", { cause: "The token response has no id_token" });
      }
      return { providerId, idToken };
    },
  };
}
