import {
  applyEditsContract,
  BudgetReplica,
  createBudgetHeader,
  decideEdits,
  mergeRecord,
  userProfileSchema,
  userSettingsSchema,
  type ApplyEditsRequest,
  type BudgetHeader,
  type SyncRecord,
  type Tier,
  type TimestampedFields,
  type UserProfile,
} from "@paytide/shared";

import {
  buildBudgetDocuments,
  buildUserProfile,
  type AccountContent,
} from "@dev/seed/buildServerDocuments";

interface ServerBudget {
  header: BudgetHeader;
  replica: BudgetReplica;
  /** Includes superseded versions of a record. */
  recordsByRevision: Map<number, SyncRecord>;
}

/** Firestore and `applyEdits` in memory. It decides edits with the Cloud Function's own code. */
export class FakeSyncServer {
  private readonly budgets = new Map<string, ServerBudget>();
  private readonly profiles = new Map<string, UserProfile>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly getTimeMs = () => Date.now()) {}

  addAccount(userId: string, content: AccountContent) {
    const profile = buildUserProfile(content);
    this.profiles.set(userId, profile);
    if (content.budgetData) {
      const { header, records } = buildBudgetDocuments(userId, profile, content.budgetData);
      this.commitRecords(header, records);
    }
  }

  setTier(userId: string, tier: Tier, tierExpiresAt: string | null = null) {
    this.profiles.set(userId, { ...this.getProfile(userId), tier, tierExpiresAt });
    this.updateHeader(userId, { ownerTier: tier, ownerTierExpiresAt: tierExpiresAt });
  }

  /** Replaces the members other than the owner. */
  setPartners(budgetId: string, partnerIds: string[]) {
    this.updateHeader(budgetId, { memberIds: [budgetId, ...partnerIds] });
  }

  deleteAccount(userId: string) {
    this.profiles.delete(userId);
    this.budgets.delete(userId);
    this.notifyListeners();
  }

  getProfile(userId: string) {
    return this.profiles.get(userId) ?? userProfileSchema.parse({});
  }

  getSettings(userId: string) {
    return userSettingsSchema.parse(this.getProfile(userId).settings.fields);
  }

  getBudgetData(budgetId: string) {
    return this.budgets.get(budgetId)?.replica.getBudgetData() ?? null;
  }

  listHeaders(userId: string) {
    const headers = [...this.budgets.values()].map(({ header }) => header);
    return headers.filter(({ memberIds }) => memberIds.includes(userId));
  }

  listRecords(budgetId: string, afterRevision = 0, pageSize = Infinity) {
    const { header, replica, recordsByRevision } = this.getBudget(budgetId);
    const records: SyncRecord[] = [];
    let revision = afterRevision;
    while (revision < header.revision && records.length < pageSize) {
      revision += 1;
      const record = recordsByRevision.get(revision);
      if (record && replica.getConfirmedRecord(record.type, record.id) === record) {
        records.push(record);
      }
    }
    return records;
  }

  applyEdits(userId: string, request: ApplyEditsRequest) {
    const { header, replica } = this.getBudget(request.budgetId);
    const state = { userId, header, records: replica, now: new Date(this.getTimeMs()) };
    const decision = decideEdits(applyEditsContract.requestSchema.parse(request), state);
    if (decision.changedRecords.length > 0) {
      this.commitRecords(decision.header, decision.changedRecords);
    }
    return decision.response;
  }

  mergeSettings(userId: string, incomingSettings: TimestampedFields) {
    const profile = this.getProfile(userId);
    const settings = mergeRecord(profile.settings, incomingSettings);
    this.profiles.set(userId, { ...profile, settings });
    this.notifyListeners();
    return settings;
  }

  commitRecords(header: BudgetHeader, records: SyncRecord[]) {
    const budget = { ...this.getBudget(header.id), header };
    budget.replica.confirmRecords(records);
    records.forEach((record) => budget.recordsByRevision.set(record.revision, record));
    this.budgets.set(header.id, budget);
    this.notifyListeners();
  }

  observeChanges(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private getBudget(budgetId: string): ServerBudget {
    return (
      this.budgets.get(budgetId) ?? {
        header: createBudgetHeader(budgetId, this.getProfile(budgetId)),
        replica: new BudgetReplica(),
        recordsByRevision: new Map(),
      }
    );
  }

  private updateHeader(budgetId: string, changes: Partial<BudgetHeader>) {
    const budget = this.getBudget(budgetId);
    budget.header = { ...budget.header, ...changes };
    this.notifyListeners();
  }

  private notifyListeners() {
    this.listeners.forEach((listener) => listener());
  }
}
