import { z } from "zod";

/** The contract of one callable Cloud Function, shared by its handler and its callers. */
export interface CallableContract<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
}

/** The `details` of an `HttpsError` that a function throws when it refuses a request on purpose. */
export const refusalDetailsSchema = z.object({
  /** A stable camelCase identifier that the app can branch on, such as "dailyLimitReached". */
  reason: z.string(),
  /** A sentence for the app's users. */
  userMessage: z.string(),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

/** Sydney, which keeps budgets in Australia and latency low. */
export const FUNCTIONS_REGION = "australia-southeast1";
