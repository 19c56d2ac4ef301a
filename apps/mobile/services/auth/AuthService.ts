export interface AuthUser {
  id: string;
  email: string;
  isEmailVerified: boolean;
}

export type AuthErrorReason =
  | "invalidCredentials"
  | "invalidEmail"
  | "emailInUse"
  | "weakPassword"
  | "accountDisabled"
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

/** A request that fails, or that takes over 15 seconds, rejects with an `AuthError`. */
export interface AuthService {
  /**
   * Reports the last signed-in user without waiting for the network, and then each change.
   * Returns the function that unsubscribes.
   */
  observeUser(listener: (user: AuthUser | null) => void): () => void;
  signInWithPassword(email: string, password: string): Promise<void>;
  register(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
}
