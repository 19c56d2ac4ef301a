import type { RefusalDetails } from "@paytide/shared";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";

/** Returns the error to throw for a deliberate refusal. The app shows `details.userMessage`. */
export function createRefusal(
  details: RefusalDetails,
  code: FunctionsErrorCode = "failed-precondition",
): HttpsError {
  return new HttpsError(code, `Request refused with reason ${details.reason}`, details);
}
