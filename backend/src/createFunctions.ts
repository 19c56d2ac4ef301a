import type { BackendDependencies } from "./BackendDependencies";
import type { Callable } from "./callable/defineCallable";
import { createApplyEdits } from "./functions/applyEdits";
import { createReadReceipt } from "./receipts/readReceipt";

/** Returns each Cloud Function under its contract's name. Both entry points export every key. */
export function createFunctions(dependencies: BackendDependencies): Record<string, Callable> {
  return {
    applyEdits: createApplyEdits(dependencies),
    readReceipt: createReadReceipt(dependencies),
  };
}
