import {
  AuthError,
  type AuthErrorReason,
  type AuthService,
  type AuthUser,
  type ProviderCredential,
} from "@/services/auth/AuthService";

/** A custom token or a provider's ID token is the e-mail address that it proves. */
export class FakeAuthService implements AuthService {
  user: AuthUser | null = null;
  /** While set, signing in and registering reject with this reason. */
  failureReason: AuthErrorReason | null = null;
  readonly passwordResetEmails: string[] = [];
  private readonly accountsByEmail = new Map<string, { user: AuthUser; password: string }>();
  private readonly listeners = new Set<(user: AuthUser | null) => void>();

  addAccount(user: AuthUser, password: string) {
    this.accountsByEmail.set(user.email, { user, password });
  }

  setUser(user: AuthUser | null) {
    this.user = user;
    this.listeners.forEach((listener) => listener(user));
  }

  observeUser(listener: (user: AuthUser | null) => void) {
    this.listeners.add(listener);
    listener(this.user);
    return () => void this.listeners.delete(listener);
  }

  async signInWithPassword(email: string, password: string) {
    this.throwConfiguredFailure();
    const account = this.accountsByEmail.get(email.toLowerCase());
    if (account?.password !== password) {
      throw new AuthError("invalidCredentials");
    }
    this.setUser(account.user);
  }

  async signInWithCustomToken(email: string) {
    this.throwConfiguredFailure();
    const id = this.accountsByEmail.get(email)?.user.id ?? "newUser";
    this.setUser({ id, email, isEmailVerified: true });
  }

  signInWithProvider({ idToken }: ProviderCredential) {
    return this.signInWithCustomToken(idToken);
  }

  async reauthenticateWithProvider({ idToken }: ProviderCredential) {
    if (idToken !== this.user?.email) {
      throw new AuthError("differentAccount");
    }
  }

  async sendPasswordReset(email: string) {
    this.throwConfiguredFailure();
    this.passwordResetEmails.push(email);
  }

  async register(email: string, password: string) {
    this.throwConfiguredFailure();
    const id = `user${this.accountsByEmail.size + 1}`;
    const user = { id, email: email.toLowerCase(), isEmailVerified: false };
    if (this.accountsByEmail.has(user.email)) {
      throw new AuthError("emailInUse");
    }
    this.addAccount(user, password);
    this.setUser(user);
  }

  async signOut() {
    this.setUser(null);
  }

  private throwConfiguredFailure() {
    if (this.failureReason) {
      throw new AuthError(this.failureReason);
    }
  }
}
