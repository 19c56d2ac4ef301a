import { DEFAULT_VALUE_TIMESTAMP, editActionSchema, idSchema } from "@paytide/shared";
import { z } from "zod";

import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";

import { getActionKeyPrefix } from "./storageKeys";
import { decodeValue, writeValues } from "./storedValues";

const queuedActionSchema = editActionSchema.extend({
  /** Null for an edit of the user's settings. */
  budgetId: idSchema.nullable(),
  sequenceNumber: z.int(),
  /** Refused after a subscription lapsed: neither shown nor sent until the user retries it. */
  isHeld: z.boolean(),
});
export type QueuedAction = z.infer<typeof queuedActionSchema>;

/** True for the action that only creates the user's empty budget. */
export function isDefaultBudgetAction(action: QueuedAction): boolean {
  return action.edits.every(({ timestamp }) => timestamp === DEFAULT_VALUE_TIMESTAMP);
}

/** The unconfirmed user actions, oldest first. Each has one storage key, so its write is atomic. */
export class EditQueue {
  private actions: QueuedAction[] = [];
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = getActionKeyPrefix(userId);
  }

  /** Reads the actions among `userKeys`, and removes those that are corrupt. */
  async loadActions(userKeys: readonly string[]): Promise<{ isIntact: boolean }> {
    const keys = userKeys.filter((key) => key.startsWith(this.keyPrefix));
    const corruptKeys: string[] = [];
    for (const [key, json] of await this.storage.getItems(keys)) {
      const action = queuedActionSchema.safeParse(decodeValue(json));
      if (action.success) {
        this.actions.push(action.data);
      } else {
        corruptKeys.push(key);
      }
    }
    this.actions.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    await this.storage.removeItems(corruptKeys);
    return { isIntact: corruptKeys.length === 0 };
  }

  listActions(): readonly QueuedAction[] {
    return this.actions;
  }

  listPendingActions(budgetId: string | null): QueuedAction[] {
    return this.actions.filter((action) => action.budgetId === budgetId && !action.isHeld);
  }

  listHeldActions(): QueuedAction[] {
    return this.actions.filter((action) => action.isHeld);
  }

  async addAction(content: Pick<QueuedAction, "id" | "budgetId" | "edits">): Promise<void> {
    const sequenceNumber = (this.actions.at(-1)?.sequenceNumber ?? 0) + 1;
    const action = { ...content, sequenceNumber, isHeld: false };
    await this.writeActions([action]);
    this.actions = [...this.actions, action];
  }

  async replaceActions(actions: readonly QueuedAction[]): Promise<void> {
    await this.writeActions(actions);
    const actionsById = new Map(actions.map((action) => [action.id, action]));
    this.actions = this.actions.map((action) => actionsById.get(action.id) ?? action);
  }

  async removeActions(actions: readonly QueuedAction[]): Promise<void> {
    await this.storage.removeItems(actions.map(({ id }) => this.keyPrefix + id));
    const removedIds = new Set(actions.map(({ id }) => id));
    this.actions = this.actions.filter(({ id }) => !removedIds.has(id));
  }

  private writeActions(actions: readonly QueuedAction[]): Promise<void> {
    return writeValues(
      this.storage,
      actions.map((action) => [this.keyPrefix + action.id, action]),
    );
  }
}
