import { randomBytes } from "node:crypto";

import type { Auth, UserRecord } from "firebase-admin/auth";

import type { BackendDependencies } from "../BackendDependencies";
import { writeTokenPolicy } from "../callable/tokenPolicy";
import { createAccountRefusal } from "./accountRefusals";

type Dependencies = Pick<BackendDependencies, "auth" | "firestore">;

interface AccountClaim {
  /** An address that the caller has proved to be theirs. */
  email: string;
  signedInUserId: string | undefined;
  newPassword: string | undefined;
}

/** Gives the owner of `email` its account, verified, and creates one when there is none. */
export async function claimAccount(
  { auth, firestore }: Dependencies,
  { email, signedInUserId, newPassword }: AccountClaim,
): Promise<{ userId: string; wasPasswordReplaced: boolean }> {
  const {
    users: [user],
  } = await auth.getUsers([{ email }]);
  if (!user) {
    const { uid } = await auth.createUser({ email, emailVerified: true, password: newPassword });
    return { userId: uid, wasPasswordReplaced: newPassword !== undefined };
  }
  if (user.disabled) {
    throw createAccountRefusal("accountDisabled");
  }
  if (user.emailVerified) {
    return { userId: user.uid, wasPasswordReplaced: false };
  }

  // Unless the caller is signed in to the account, anyone could have registered it.
  const isRegistrant = signedInUserId === user.uid;
  await writeTokenPolicy(firestore, user.uid, {
    rejectedTokens: isRegistrant ? "none" : "unverified",
    email,
  });
  if (!isRegistrant) {
    await replaceCredentials(auth, user, newPassword ?? generatePassword());
  }
  // Last, so that an old credential can never obtain a token that says the address is verified.
  await auth.updateUser(user.uid, { emailVerified: true });
  return { userId: user.uid, wasPasswordReplaced: !isRegistrant };
}

async function replaceCredentials(auth: Auth, user: UserRecord, password: string): Promise<void> {
  const providersToUnlink = user.providerData
    .map(({ providerId }) => providerId)
    .filter((providerId) => providerId !== "password");
  await auth.updateUser(user.uid, { password, providersToUnlink });
  await auth.revokeRefreshTokens(user.uid);
}

/** Unlinking the password provider would remove the address too, so nobody is told this one. */
function generatePassword(): string {
  return randomBytes(48).toString("base64");
}
