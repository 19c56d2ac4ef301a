import {
  createUserWithEmailAndPassword,
  OAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type AuthCredential,
  type User,
} from "firebase/auth";
import { z } from "zod";

import type { KeyValueStorage } from "../storage/KeyValueStorage";
import { readStoredJson } from "../storage/readStoredJson";
import {
  AuthError,
  hasAuthErrorReason,
  type AuthService,
  type AuthUser,
  type ProviderCredential,
} from "./AuthService";
import { awaitAuthRequest } from "./awaitAuthRequest";

const LAST_USER_KEY = "paytide:lastUser";

const authUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  isEmailVerified: z.boolean(),
});

function toAuthUser(user: User): AuthUser {
  return { id: user.uid, email: user.email ?? "", isEmailVerified: user.emailVerified };
}

async function readLastUser(storage: KeyValueStorage): Promise<AuthUser | null> {
  return authUserSchema.nullable().parse(await readStoredJson(storage, LAST_USER_KEY));
}

function writeLastUser(storage: KeyValueStorage, user: AuthUser | null): Promise<void> {
  return user
    ? storage.setItem(LAST_USER_KEY, JSON.stringify(user))
    : storage.removeItems([LAST_USER_KEY]);
}

function logCacheFailure(error: unknown): void {
  console.warn(`Could not access storage key ${LAST_USER_KEY}`, error);
}

async function submitProviderCredential(
  { providerId, idToken }: ProviderCredential,
  sendRequest: (credential: AuthCredential) => Promise<unknown>,
): Promise<void> {
  try {
    await awaitAuthRequest(sendRequest(new OAuthProvider(providerId).credential({ idToken })));
  } catch (error) {
    // Firebase has one code for a wrong password and for a rejected provider token.
    const isRefused = hasAuthErrorReason(error, "invalidCredentials");
    throw isRefused ? new AuthError("providerRefused", { cause: error }) : error;
  }
}

export function createAuthService(auth: Auth, storage: KeyValueStorage): AuthService {
  return {
    observeUser(listener) {
      // The SDK reloads the user over the network before its first callback, which takes up to a
      // minute on a stalled connection. The stored copy opens the app in the meantime.
      let isWaitingForSdk = true;
      readLastUser(storage).then((lastUser) => {
        if (lastUser && isWaitingForSdk) {
          listener(lastUser);
        }
      }, logCacheFailure);

      const unsubscribe = onIdTokenChanged(auth, (firebaseUser) => {
        isWaitingForSdk = false;
        const user = firebaseUser && toAuthUser(firebaseUser);
        writeLastUser(storage, user).catch(logCacheFailure);
        listener(user);
      });
      return () => {
        isWaitingForSdk = false;
        unsubscribe();
      };
    },

    signInWithPassword: (email, password) =>
      awaitAuthRequest(signInWithEmailAndPassword(auth, email, password)),

    signInWithCustomToken: (customToken) =>
      awaitAuthRequest(signInWithCustomToken(auth, customToken)),

    signInWithProvider: (providerCredential) =>
      submitProviderCredential(providerCredential, (credential) =>
        signInWithCredential(auth, credential),
      ),

    reauthenticateWithProvider: (providerCredential) =>
      submitProviderCredential(providerCredential, async (credential) => {
        await auth.authStateReady();
        if (!auth.currentUser) {
          throw new Error("reauthenticateWithProvider was called without a signed-in user");
        }
        await reauthenticateWithCredential(auth.currentUser, credential);
      }),

    async sendPasswordReset(email) {
      try {
        await awaitAuthRequest(sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (!hasAuthErrorReason(error, "invalidCredentials")) {
          throw error;
        }
      }
    },

    register: (email, password) =>
      awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password)),

    async signOut() {
      await writeLastUser(storage, null).catch(logCacheFailure);
      await signOut(auth);
    },
  };
}
