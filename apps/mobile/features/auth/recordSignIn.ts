import { recordSignInContract } from "@paytide/shared";

import type { BackendClient } from "@/services/backend/BackendClient";

/**
 * Tells the server about a sign-in that Firebase handled alone, so that it locks out anyone who
 * registered the address earlier. After a failure, the user's next request sets the token policy.
 */
export function recordSignIn(backend: BackendClient): void {
  backend
    .callFunction(recordSignInContract, {})
    .catch((error) => console.warn("Function recordSignIn failed", error));
}
