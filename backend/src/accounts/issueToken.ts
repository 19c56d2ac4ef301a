import { issueTokenContract } from "@paytide/shared";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { createAccountRefusal } from "./accountRefusals";
import { claimAccount } from "./claimAccount";
import { redeemSignInCode } from "./signInCodes";

type Dependencies = Pick<BackendDependencies, "auth" | "firestore" | "getNow">;

/** Exchanges an e-mailed code for a custom token: a sign-in, verification or re-authentication. */
export function createIssueToken({ auth, firestore, getNow }: Dependencies): Callable {
  return defineCallable(issueTokenContract, async ({ email, code, newPassword }, context) => {
    const outcome = await redeemSignInCode(firestore, { email, code, now: getNow() });
    if (outcome !== "accepted") {
      throw createAccountRefusal(outcome);
    }

    const { userId, wasPasswordReplaced } = await claimAccount(
      { auth, firestore },
      { email, signedInUserId: context.auth?.uid, newPassword: newPassword ?? undefined },
    );
    return { customToken: await auth.createCustomToken(userId), wasPasswordReplaced };
  });
}
