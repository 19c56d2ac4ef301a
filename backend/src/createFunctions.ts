import { createContactSupport } from "./accounts/contactSupport";
import { createDeleteAccount } from "./accounts/deleteAccount";
import { createIssueToken } from "./accounts/issueToken";
import { createRecordSignIn } from "./accounts/recordSignIn";
import { createSendSignInCode } from "./accounts/sendSignInCode";
import type { BackendDependencies } from "./BackendDependencies";
import type { Callable } from "./callable/defineCallable";
import { createApplyEdits } from "./functions/applyEdits";
import { createReadReceipt } from "./receipts/readReceipt";

/** Returns each Cloud Function under its contract's name. Both entry points export every key. */
export function createFunctions(dependencies: BackendDependencies): Record<string, Callable> {
  return {
    applyEdits: createApplyEdits(dependencies),
    readReceipt: createReadReceipt(dependencies),
    contactSupport: createContactSupport(dependencies),
    deleteAccount: createDeleteAccount(dependencies),
    issueToken: createIssueToken(dependencies),
    recordSignIn: createRecordSignIn(dependencies),
    sendSignInCode: createSendSignInCode(dependencies),
  };
}
