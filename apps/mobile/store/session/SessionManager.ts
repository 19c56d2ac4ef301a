import { MINUTE_MS } from "@paytide/shared";
import { createStore } from "zustand/vanilla";

import type { AuthUser } from "@/services/auth/AuthService";

import type { EngineDependencies } from "../EngineDependencies";
import { Mutex } from "../local/Mutex";
import { getUserKeyPrefix } from "../local/storageKeys";
import { MESSAGES } from "../messages";
import { INITIAL_STATE, reuseUnchangedParts, type SessionState } from "./SessionState";
import { UserSession } from "./UserSession";

/** Opens and closes a `UserSession` as the signed-in user changes, and publishes its state. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => INITIAL_STATE);
  session: UserSession | null = null;
  private readonly transitionMutex = new Mutex();
  private statusWithoutSession: "loading" | "signedOut" = "loading";
  private reportedUser: AuthUser | null = null;
  private lastUserId: string | null = null;
  private registeringEmail: string | null = null;
  private isOnline = true;
  private cancelMinuteTimer: (() => void) | null = null;

  constructor(private readonly dependencies: EngineDependencies) {}

  /** `onFatalError` receives a failure to read or clear storage. Returns the function that stops. */
  start(onFatalError: (error: unknown) => void): () => void {
    const unsubscribeNetwork = this.dependencies.network.observeConnection((isOnline) => {
      this.isOnline = isOnline;
      this.refreshState();
    });
    const unsubscribeAuth = this.dependencies.auth.observeUser((user) => {
      this.reportedUser = user;
      const newUserId = user?.email === this.registeringEmail ? user.id : null;
      this.transitionMutex
        .runExclusive(() => this.applyReportedUser(newUserId, onFatalError))
        .catch(onFatalError);
    });
    this.startMinuteTimer();

    return () => {
      unsubscribeNetwork();
      unsubscribeAuth();
      this.cancelMinuteTimer?.();
      void this.transitionMutex.runExclusive(() => this.closeSession());
    };
  }

  /** Recomputes the date and the tiers, and syncs without waiting for a backoff. */
  refreshState(): void {
    this.publishState();
    this.session?.retrySync();
  }

  async register(email: string, password: string): Promise<void> {
    this.registeringEmail = email.toLowerCase();
    try {
      await this.dependencies.auth.register(email, password);
    } finally {
      this.registeringEmail = null;
    }
  }

  signOut(): Promise<void> {
    const { auth, storage } = this.dependencies;
    return this.transitionMutex.runExclusive(async () => {
      await this.closeSession();
      this.publishState();
      if (this.lastUserId !== null) {
        await storage.removeItems(await storage.listKeys(getUserKeyPrefix(this.lastUserId)));
      }
      await auth.signOut();
    });
  }

  private async applyReportedUser(
    newUserId: string | null,
    onFatalError: (error: unknown) => void,
  ): Promise<void> {
    const user = this.reportedUser;
    if (this.session && this.session.user.id === user?.id) {
      this.session.user = user;
    } else if (user) {
      await this.closeSession();
      const session = new UserSession(this.dependencies, user, {
        isOnline: () => this.isOnline,
        onChange: () => this.publishState(),
        onAccountDeleted: () => void this.signOut().catch(onFatalError),
      });
      await session.open({ isNewAccount: user.id === newUserId });
      this.session = session;
      this.lastUserId = user.id;
    } else if (this.session) {
      // The server ended the sign-in, perhaps of a lost phone or a deleted account. Unsent edits
      // stay for the next sign-in.
      await this.session.closeAndClearRecords();
      this.session = null;
      this.dependencies.showError(MESSAGES.sessionEnded);
    }
    this.statusWithoutSession = "signedOut";
    this.publishState();
  }

  private async closeSession(): Promise<void> {
    await this.session?.close();
    this.session = null;
  }

  /** Midnight falls on a minute boundary in every time zone, whatever daylight saving does. */
  private startMinuteTimer(): void {
    const { clock } = this.dependencies;
    const delayMs = MINUTE_MS - (clock.getTimeMs() % MINUTE_MS);
    this.cancelMinuteTimer = clock.startTimer(() => {
      this.publishState();
      this.startMinuteTimer();
    }, delayMs);
  }

  private publishState(): void {
    const state = this.session?.buildState() ?? {
      ...INITIAL_STATE,
      status: this.statusWithoutSession,
      syncStatus: { ...INITIAL_STATE.syncStatus, isOnline: this.isOnline },
    };
    this.store.setState((previousState) => reuseUnchangedParts(previousState, state));
  }
}
