import { z } from "zod";

import { idSchema } from "../model";

export const INVITE_LIFETIME_DAYS = 7;

/** The document `invites/{id}`. Only the server writes it. */
export const inviteSchema = z.object({
  id: idSchema,
  budgetId: idSchema,
  budgetName: z.string(),
  ownerEmail: z.string(),
  /** The invited address, in lower case. */
  email: z.string(),
  /** The server reads a pending invite as "expired" once `expiresAt` has passed. */
  status: z.enum(["pending", "accepted", "declined", "revoked", "expired"]),
  /** The user who accepted. */
  memberId: idSchema.nullable(),
  sentAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});
export type Invite = z.infer<typeof inviteSchema>;
