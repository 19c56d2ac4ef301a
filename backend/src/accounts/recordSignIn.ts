import { recordSignInContract } from "@paytide/shared";
import type { Auth } from "firebase-admin/auth";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser, type SignedInUser } from "../callable/requireUser";

type Dependencies = Pick<BackendDependencies, "auth" | "firestore">;

/**
 * Locks an earlier registrant out after a provider or a reset link has verified the address.
 * `requireActiveUser` sets the token policy.
 */
export function createRecordSignIn({ auth, firestore }: Dependencies): Callable {
  return defineCallable(recordSignInContract, async (_request, context) => {
    const user = await requireActiveUser(firestore, context);
    if (user.isEmailVerified) {
      await unlinkForeignProviders(auth, user, context.auth?.token.firebase.sign_in_provider);
    }
    return {};
  });
}

/** Keeps the provider of the current sign-in, whose user may have changed their address there. */
async function unlinkForeignProviders(
  auth: Auth,
  user: SignedInUser,
  currentProviderId: string | undefined,
): Promise<void> {
  const { providerData } = await auth.getUser(user.id);
  const providersToUnlink = providerData
    .filter(
      ({ providerId, email }) =>
        providerId !== currentProviderId && email?.toLowerCase() !== user.email,
    )
    .map(({ providerId }) => providerId);
  if (providersToUnlink.length > 0) {
    await auth.updateUser(user.id, { providersToUnlink });
    await auth.revokeRefreshTokens(user.id);
  }
}
