import { z } from "zod";

import { refusalDetailsSchema, type CallableContract } from "../api";
import { idSchema, LIMITS } from "../model";
import { syncRecordSchema } from "./documents";
import { timestampSchema } from "./timestamps";

/** `recordType` and `fields` are validated per action, so one bad edit cannot fail a request. */
const editSchema = z.object({
  id: idSchema,
  budgetId: idSchema,
  recordType: z.string().regex(/^[A-Za-z]{1,40}$/),
  recordId: idSchema,
  fields: z.record(z.string(), z.unknown()),
  timestamp: timestampSchema,
  /** The budget revision that the device had downloaded. Without it, no record is concurrent. */
  baseRevision: z.int().min(0).optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** The edits of one user action, which are accepted or refused together. */
export const editActionSchema = z.object({ id: idSchema, edits: z.array(editSchema).min(1) });
export type EditAction = z.infer<typeof editActionSchema>;

const requestSchema = z
  .object({ budgetId: idSchema, actions: z.array(editActionSchema) })
  .refine(
    ({ actions }) => actions.flatMap(({ edits }) => edits).length <= LIMITS.maxEditsPerRequest,
    "That is too many changes to send at once.",
  )
  .refine(
    ({ budgetId, actions }) =>
      actions.every(({ edits }) => edits.every((edit) => edit.budgetId === budgetId)),
    "Those changes belong to a different budget.",
  );
export type ApplyEditsRequest = z.infer<typeof requestSchema>;

const actionResultSchema = z.discriminatedUnion("status", [
  z.object({ actionId: idSchema, status: z.literal("accepted") }),
  z.object({ actionId: idSchema, status: z.literal("needsRestamp") }),
  z.object({ actionId: idSchema, status: z.literal("refused"), refusal: refusalDetailsSchema }),
]);
export type ActionResult = z.infer<typeof actionResultSchema>;

const responseSchema = z.object({
  results: z.array(actionResultSchema),
  /** The current state of every record that an accepted action names. */
  records: z.array(syncRecordSchema),
  /** The budget's revision before and after this request. */
  previousRevision: z.int(),
  revision: z.int(),
  serverTimeMs: z.number(),
});
export type ApplyEditsResponse = z.infer<typeof responseSchema>;

/** A request without actions writes nothing and serves to read `serverTimeMs`. */
export const applyEditsContract = {
  name: "applyEdits",
  requestSchema,
  responseSchema,
} satisfies CallableContract;
