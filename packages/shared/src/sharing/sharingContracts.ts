import { z } from "zod";

import type { CallableContract } from "../api";
import { emailSchema, idSchema } from "../model";
import { inviteSchema } from "./invite";

const emptySchema = z.object({});
const budgetRequestSchema = z.object({ budgetId: idSchema });
const inviteeRequestSchema = budgetRequestSchema.extend({ email: emailSchema });

const budgetMemberSchema = z.object({ id: idSchema, email: z.string() });
export type BudgetMember = z.infer<typeof budgetMemberSchema>;

/** Inviting an address again resends its invite, with a new expiry. */
export const inviteMemberContract = {
  name: "inviteMember",
  requestSchema: inviteeRequestSchema,
  responseSchema: emptySchema,
} satisfies CallableContract;

export const cancelInviteContract = {
  name: "cancelInvite",
  requestSchema: inviteeRequestSchema,
  responseSchema: emptySchema,
} satisfies CallableContract;

/** Lists the pending invites to the caller's address. */
export const listInvitesContract = {
  name: "listInvites",
  requestSchema: emptySchema,
  responseSchema: z.object({
    invites: z.array(inviteSchema),
    /** True when invites are withheld until the caller verifies their address. */
    needsVerification: z.boolean(),
  }),
} satisfies CallableContract;
export type ReceivedInvites = z.infer<typeof listInvitesContract.responseSchema>;

/** Answers the budget's invite to the caller's verified address. */
export const answerInviteContract = {
  name: "answerInvite",
  requestSchema: budgetRequestSchema.extend({ answer: z.enum(["accepted", "declined"]) }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const listMembersContract = {
  name: "listMembers",
  requestSchema: budgetRequestSchema,
  responseSchema: z.object({
    members: z.array(budgetMemberSchema),
    /** The pending, expired and declined invites. Empty unless the caller is the owner. */
    invites: z.array(inviteSchema),
  }),
} satisfies CallableContract;
export type MemberList = z.infer<typeof listMembersContract.responseSchema>;

export const revokeMemberContract = {
  name: "revokeMember",
  requestSchema: budgetRequestSchema.extend({ memberId: idSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const leaveBudgetContract = {
  name: "leaveBudget",
  requestSchema: budgetRequestSchema,
  responseSchema: emptySchema,
} satisfies CallableContract;
