import { refusalDetailsSchema } from "@paytide/shared";
import { FirebaseError } from "firebase/app";
import pTimeout, { TimeoutError } from "p-timeout";
import { z } from "zod";

import { BackendError, type BackendErrorKind } from "./BackendClient";

export const DEFAULT_TIMEOUT_MS = 30_000;

const refusalErrorSchema = z.object({ details: refusalDetailsSchema });

// The Functions SDK reports a network failure as "internal". Paytide's functions report their own
// failures as "unknown", which keeps the two apart. Codes without a prefix are Firestore's.
const KINDS_BY_CODE: Record<string, BackendErrorKind> = {
  "functions/internal": "unreachable",
  "functions/unavailable": "unreachable",
  "functions/deadline-exceeded": "timeout",
  "functions/unauthenticated": "unauthenticated",
  unavailable: "unreachable",
  "deadline-exceeded": "timeout",
  unauthenticated: "unauthenticated",
};

function getErrorKind(error: unknown): BackendErrorKind {
  if (error instanceof FirebaseError) {
    return KINDS_BY_CODE[error.code] ?? "failed";
  }
  return error instanceof TimeoutError ? "timeout" : "failed";
}

/** Applies a timeout to a Functions or Firestore request, and converts its failure. */
export async function awaitBackendRequest<Result>(
  request: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: timeoutMs });
  } catch (error) {
    const refusal = refusalErrorSchema.safeParse(error).data?.details;
    throw new BackendError(refusal ? "refused" : getErrorKind(error), { refusal, cause: error });
  }
}
