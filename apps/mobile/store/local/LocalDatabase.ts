import {
  budgetHeaderSchema,
  createBudgetHeader,
  idSchema,
  mergeEdit,
  userProfileSchema,
  type BudgetHeader,
  type TimestampedFields,
} from "@paytide/shared";
import isEqual from "fast-deep-equal";
import { z } from "zod";

import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";

import { EditQueue } from "./EditQueue";
import { Mutex } from "./Mutex";
import { getAccountKey, getUserKeyPrefix, listStoredBudgetIds } from "./storageKeys";
import { StoredBudget } from "./StoredBudget";
import { decodeValue, writeValues } from "./storedValues";

const accountSchema = z.object({
  deviceId: z.string().regex(/^[A-Za-z0-9]{1,32}$/),
  /** Server time minus device time. */
  serverOffsetMs: z.number().default(0),
  isSetupPending: z.boolean().default(false),
  selectedBudgetId: idSchema.nullable().default(null),
  /** The user's budgets as the server last listed them. */
  headers: z.array(budgetHeaderSchema).default([]),
  /** Null until the server has reported it. */
  profile: userProfileSchema.nullable().default(null),
});
type Account = z.infer<typeof accountSchema>;

export const DEFAULT_PROFILE = userProfileSchema.parse({});

/** One user's data on this device. Each write reaches storage before it changes memory. */
export class LocalDatabase {
  account: Account;
  readonly queue: EditQueue;
  readonly budgets = new Map<string, StoredBudget>();
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly userId: string,
    newDeviceId: string,
    private readonly onChange: () => void,
  ) {
    this.account = accountSchema.parse({ deviceId: newDeviceId });
    this.queue = new EditQueue(storage, userId);
  }

  async loadData(): Promise<{ isQueueIntact: boolean; isCacheIntact: boolean }> {
    const keys = await this.storage.listKeys(getUserKeyPrefix(this.userId));
    const cacheResults = [await this.loadAccount()];
    for (const budgetId of listStoredBudgetIds(keys)) {
      const budget = new StoredBudget(this.storage, this.userId, budgetId);
      cacheResults.push(await budget.loadRecords(keys));
      this.budgets.set(budgetId, budget);
    }
    const { isIntact: isQueueIntact } = await this.queue.loadActions(keys);
    this.applyQueuedEdits();
    return { isQueueIntact, isCacheIntact: cacheResults.every(({ isIntact }) => isIntact) };
  }

  /** Runs `task` after all earlier updates, then reports one change. Every write goes through here. */
  runUpdate<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new Error(`The local database of user ${this.userId} is closed`);
      }
      try {
        return await task();
      } finally {
        this.applyQueuedEdits();
        this.onChange();
      }
    });
  }

  /** Waits for earlier updates and rejects later ones, so a late response cannot write after sign-out. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.isClosed = true;
    });
  }

  async saveAccount(changes: Partial<Account>): Promise<void> {
    const account = { ...this.account, ...changes };
    if (!isEqual(account, this.account)) {
      await writeValues(this.storage, [[getAccountKey(this.userId), account]]);
      this.account = account;
    }
  }

  async ensureBudget(budgetId: string): Promise<StoredBudget> {
    let budget = this.budgets.get(budgetId);
    if (!budget) {
      budget = new StoredBudget(this.storage, this.userId, budgetId);
      await budget.saveCursor({ revision: 0 });
      this.budgets.set(budgetId, budget);
    }
    return budget;
  }

  /** False once `budget` was removed, which can happen while a request for it is in flight. */
  hasBudget(budget: StoredBudget): boolean {
    return this.budgets.get(budget.id) === budget;
  }

  async removeBudget(budget: StoredBudget): Promise<void> {
    await this.queue.removeActions(
      this.queue.listActions().filter(({ budgetId }) => budgetId === budget.id),
    );
    await budget.removeKeys();
    this.budgets.delete(budget.id);
  }

  /** The user's own budget has a header before the server has created it. */
  getHeader(budgetId: string): BudgetHeader {
    const { headers, profile } = this.account;
    return (
      headers.find(({ id }) => id === budgetId) ??
      createBudgetHeader(budgetId, profile ?? DEFAULT_PROFILE)
    );
  }

  getConfirmedSettings(): TimestampedFields {
    return (this.account.profile ?? DEFAULT_PROFILE).settings;
  }

  /** Returns the confirmed settings with the queued edits applied. */
  getSettings(): TimestampedFields {
    const edits = this.queue.listPendingActions(null).flatMap((action) => action.edits);
    return edits.reduce(mergeEdit, this.getConfirmedSettings());
  }

  private async loadAccount(): Promise<{ isIntact: boolean }> {
    const json = await this.storage.getItem(getAccountKey(this.userId));
    if (json === null) {
      return { isIntact: true };
    }
    const account = accountSchema.safeParse(decodeValue(json));
    this.account = account.data ?? this.account;
    return { isIntact: account.success };
  }

  private applyQueuedEdits(): void {
    for (const { id, replica } of this.budgets.values()) {
      replica.setQueuedEdits(this.queue.listPendingActions(id).flatMap(({ edits }) => edits));
    }
  }
}
