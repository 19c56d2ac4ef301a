export interface AuthUser {
  id: string;
  email: string;
  isEmailVerified: boolean;
}

/** An identity provider's proof of who the user is. */
export interface ProviderCredential {
  /** The provider's id in Firebase, such as "google.com" or "oidc.example". */
  providerId: string;
  idToken: string;
}

export type AuthErrorReason =
  | "invalidCredentials"
  | "invalidEmail"
  | "emailInUse"
  | "weakPassword"
  | "providerRefused"
  | "differentAccount"
  | "tooManyAttempts"
  | "unreachable"
  | "timeout"
  | "unknown";

export class AuthError extends Error {
  constructor(
    readonly reason: AuthErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Authentication failed with reason ${reason}`, options);
    this.name = "AuthError";
  }
}

export function hasAuthErrorReason(error: unknown, reason: AuthErrorReason): boolean {
  return error instanceof AuthError && error.reason === reason;
}

/** A request that fails, or that takes over 15 seconds, rejects with an `AuthError`. */
export interface AuthService {
  /**
   * Reports the last signed-in user without waiting for the network, and then each change.
   * Returns the function that unsubscribes.
   */
  observeUser(listener: (user: AuthUser | null) => void): () => void;
  signInWithPassword(email: string, password: string): Promise<void>;
  /** For the user who is already signed in, renews the sign-in without ending their session. */
  signInWithCustomToken(customToken: string): Promise<void>;
  signInWithProvider(credential: ProviderCredential): Promise<void>;
  /** Rejects with "differentAccount" instead of switching to another user. */
  reauthenticateWithProvider(credential: ProviderCredential): Promise<void>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  register(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
}
