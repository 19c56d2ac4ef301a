import {
  DELETE_ACCOUNT_TIMEOUT_SECONDS,
  deleteAccountContract,
  HOUR_MS,
  MINUTE_MS,
} from "@paytide/shared";
import { FirebaseAuthError, type Auth } from "firebase-admin/auth";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser, requireUser } from "../callable/requireUser";
import { readTokenPolicy, writeTokenPolicy } from "../callable/tokenPolicy";
import { createAccountRefusal } from "./accountRefusals";
import { deleteUserData } from "./deleteUserData";

type Dependencies = Pick<BackendDependencies, "auth" | "firestore" | "getNow">;

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Longer than the one-hour lifetime of an ID token. */
const POLICY_LIFETIME_MS = 2 * HOUR_MS;

export function createDeleteAccount({ auth, firestore, getNow }: Dependencies): Callable {
  return defineCallable(
    deleteAccountContract,
    async (_request, context) => {
      const user = requireUser(context);
      const isAlreadyDeleted =
        (await readTokenPolicy(firestore, user.id))?.rejectedTokens === "all";

      if (!isAlreadyDeleted) {
        await requireActiveUser(firestore, context);
        if (getNow().getTime() - user.signedInAt.getTime() > MAX_SIGN_IN_AGE_MS) {
          throw createAccountRefusal("recentSignInRequired");
        }
        await deleteUserData(firestore, user);
        await deleteAuthUser(auth, user.id);
        const expiresAt = new Date(getNow().getTime() + POLICY_LIFETIME_MS);
        await writeTokenPolicy(firestore, user.id, { rejectedTokens: "all", email: "", expiresAt });
      }

      // Removes whatever another of the user's phones wrote before its token was rejected.
      await deleteUserData(firestore, user);
      return {};
    },
    { timeoutSeconds: DELETE_ACCOUNT_TIMEOUT_SECONDS },
  );
}

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === "auth/user-not-found")) {
      throw error;
    }
  }
}
