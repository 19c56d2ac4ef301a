import { z } from "zod";

import type { CallableContract } from "../api";
import { tierSchema } from "../model";

const MAX_TOKEN_LENGTH = 20_000;

export const purchaseProofSchema = z.object({
  store: z.enum(["appStore", "playStore"]),
  /** Apple's signed transaction, or Google's purchase token. */
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const verifyPurchaseContract = {
  name: "verifyPurchase",
  requestSchema: purchaseProofSchema,
  /** The caller's effective tier, over all of their purchases. */
  responseSchema: z.object({ tier: tierSchema }),
} satisfies CallableContract;
