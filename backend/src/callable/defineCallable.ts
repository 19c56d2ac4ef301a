import { FUNCTIONS_REGION, type CallableContract } from "@paytide/shared";
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { z } from "zod";

export type Callable = CallableFunction<unknown, Promise<unknown>>;

const INVALID_REQUEST_REFUSAL = {
  reason: "invalidRequest",
  userMessage: "Paytide couldn't accept that. Check the details, or update the app.",
};

/** Defines the Cloud Function of `contract`. `handleRequest` receives only a valid request. */
export function defineCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  contract: CallableContract<RequestSchema, ResponseSchema>,
  handleRequest: (
    request: z.output<RequestSchema>,
    context: CallableRequest,
  ) => Promise<z.input<ResponseSchema>>,
  options: CallableOptions = {},
): Callable {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (context): Promise<unknown> => {
    const request = contract.requestSchema.safeParse(context.data);
    if (!request.success) {
      const message = z.prettifyError(request.error);
      throw new HttpsError("invalid-argument", message, INVALID_REQUEST_REFUSAL);
    }
    try {
      return await handleRequest(request.data, context);
    } catch (error) {
      if (error instanceof HttpsError) {
        throw error;
      }
      logger.error(`Function ${contract.name} failed`, error);
      // The default code, "internal", is also what the client SDK reports for a network failure.
      throw new HttpsError("unknown", `Function ${contract.name} failed`);
    }
  });
}
