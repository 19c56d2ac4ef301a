import { recordSignInContract } from "@paytide/shared";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";

/** Makes `requireActiveUser` set the token policy at sign-in instead of at the first edit. */
export function createRecordSignIn({
  firestore,
}: Pick<BackendDependencies, "firestore">): Callable {
  return defineCallable(recordSignInContract, async (_request, context) => {
    await requireActiveUser(firestore, context);
    return {};
  });
}
