import {
  COLLECTION_NAMES,
  createBudgetHeader,
  createEmptyRecord,
  formatTimestamp,
  mergeEdit,
  userSettingsSchema,
  type BudgetData,
  type BudgetHeader,
  type BudgetRecord,
  type SyncRecord,
  type Tier,
  type UserProfile,
  type UserSettings,
} from "@paytide/shared";

/** Later than a default value and earlier than any edit. */
const SEED_TIMESTAMP = formatTimestamp(1, "seed");

export interface AccountContent {
  tier?: Tier;
  tierExpiresAt?: string | null;
  settings?: Partial<UserSettings>;
  /** Without it the account has no budget, and signing in opens Setup. */
  budgetData?: BudgetData;
}

export function buildUserProfile(content: AccountContent): UserProfile {
  const { tier = "free", tierExpiresAt = null } = content;
  const fields = userSettingsSchema.parse(content.settings ?? {});
  const settings = mergeEdit(
    { fields: {}, fieldTimestamps: {} },
    { fields, timestamp: SEED_TIMESTAMP },
  );
  return { tier, tierExpiresAt, settings };
}

/** Returns the documents that `applyEdits` would have written for `ownerId`'s `budgetData`. */
export function buildBudgetDocuments(
  ownerId: string,
  profile: UserProfile,
  budgetData: BudgetData,
): { header: BudgetHeader; records: SyncRecord[] } {
  const records: SyncRecord[] = [];

  function addRecord(type: string, { id, ...fields }: BudgetRecord): void {
    const record = mergeEdit(createEmptyRecord(type, id), { fields, timestamp: SEED_TIMESTAMP });
    const revision = records.length + 1;
    records.push({ ...record, revision, createdRevision: revision });
  }

  addRecord("budget", { ...budgetData.budget, id: ownerId });
  for (const [type, collectionName] of Object.entries(COLLECTION_NAMES)) {
    budgetData[collectionName].forEach((record) => addRecord(type, record));
  }
  const header = {
    ...createBudgetHeader(ownerId, profile),
    name: budgetData.budget.name,
    revision: records.length,
    recordCount: records.length,
    billCount: budgetData.bills.length,
  };
  return { header, records };
}
