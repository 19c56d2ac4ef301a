import { z } from "zod";

import {
  idSchema,
  RECORD_SCHEMAS,
  tierSchema,
  userSettingsSchema,
  type RecordType,
} from "../model";
import { timestampSchema, type EditTimestamp } from "./timestamps";

export type FieldValues = Record<string, unknown>;

export interface TimestampedFields {
  fields: FieldValues;
  fieldTimestamps: Record<string, EditTimestamp>;
}

/** The document `budgets/{budgetId}/records/{type}:{id}`. */
export interface SyncRecord extends TimestampedFields {
  /** A `RecordType`, or a type that only a later app version knows. */
  type: string;
  id: string;
  /** The budget revision of the last change; 0 until the server confirms the record. */
  revision: number;
  /** The budget revision of the first change, which orders a collection on every device. */
  createdRevision: number;
}

function isObject(value: unknown): value is FieldValues {
  return typeof value === "object" && value !== null;
}

/** Checks the envelope without zod, because a cold start runs it for up to 50,000 records. */
export function isSyncRecord(value: unknown): value is SyncRecord {
  return (
    isObject(value) &&
    typeof value.type === "string" &&
    typeof value.id === "string" &&
    typeof value.revision === "number" &&
    typeof value.createdRevision === "number" &&
    isObject(value.fields) &&
    isObject(value.fieldTimestamps)
  );
}

export const syncRecordSchema = z.custom<SyncRecord>(isSyncRecord);

export function createEmptyRecord(type: string, id: string): SyncRecord {
  return { type, id, fields: {}, fieldTimestamps: {}, revision: 0, createdRevision: 0 };
}

export function getRecordKey(recordType: string, recordId: string): string {
  return `${recordType}:${recordId}`;
}

const RECORD_TYPES = new Set(Object.keys(RECORD_SCHEMAS));

export function isRecordType(type: string): type is RecordType {
  return RECORD_TYPES.has(type);
}

export function isLiveRecord(record: SyncRecord | undefined): boolean {
  return record !== undefined && record.fields.isDeleted !== true;
}

/** The document `budgets/{id}`. Only the server writes it. */
export const budgetHeaderSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  /** Includes `ownerId`. */
  memberIds: z.array(idSchema),
  ownerTier: tierSchema.default("free"),
  ownerTierExpiresAt: z.string().nullable().default(null),
  /** A copy of the budget record's name, for lists and invitations. */
  name: RECORD_SCHEMAS.budget.shape.name,
  revision: z.int().default(0),
  /** Counts of live records, for the per-budget limits. */
  recordCount: z.int().default(0),
  billCount: z.int().default(0),
});
export type BudgetHeader = z.infer<typeof budgetHeaderSchema>;

/** The document `users/{uid}`. The user writes `settings`; the server writes the rest. */
export const userProfileSchema = z.object({
  tier: tierSchema.default("free"),
  tierExpiresAt: z.string().nullable().default(null),
  settings: z
    .object({
      fields: z
        .record(z.string(), z.unknown())
        .refine((fields) => userSettingsSchema.safeParse(fields).success),
      fieldTimestamps: z.record(z.string(), timestampSchema),
    })
    .default({ fields: {}, fieldTimestamps: {} }),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** Returns the header of a user's own budget before its first edit. */
export function createBudgetHeader(userId: string, profile: UserProfile): BudgetHeader {
  return budgetHeaderSchema.parse({
    id: userId,
    ownerId: userId,
    memberIds: [userId],
    ownerTier: profile.tier,
    ownerTierExpiresAt: profile.tierExpiresAt,
  });
}
