import type { CallableContract, RefusalDetails } from "@paytide/shared";
import type { z } from "zod";

/** Only "refused" is a decision of the server. After any other kind, a retry can succeed. */
export type BackendErrorKind = "refused" | "unauthenticated" | "unreachable" | "timeout" | "failed";

export class BackendError extends Error {
  /** Set exactly when `kind` is "refused". */
  readonly refusal: RefusalDetails | null;

  constructor(
    readonly kind: BackendErrorKind,
    options: ErrorOptions & { refusal?: RefusalDetails } = {},
  ) {
    super(`Backend request ended with ${options.refusal?.reason ?? kind}`, options);
    this.name = "BackendError";
    this.refusal = options.refusal ?? null;
  }
}

export interface BackendClient {
  /** Calls a Cloud Function, by default with a 30-second timeout. Rejects with a `BackendError`. */
  callFunction<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    contract: CallableContract<RequestSchema, ResponseSchema>,
    request: z.input<RequestSchema>,
    options?: { timeoutMs?: number },
  ): Promise<z.output<ResponseSchema>>;
}
