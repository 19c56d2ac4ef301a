/** Signing out removes every key that starts with this prefix. */
export function getUserKeyPrefix(userId: string): string {
  return `paytide:users:${userId}:`;
}

/** Losing access to the budget removes every key that starts with this prefix, as does signing out. */
export function getBudgetKeyPrefix(userId: string, budgetId: string): string {
  return `${getUserKeyPrefix(userId)}budgets:${budgetId}:`;
}

export function getAccountKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}account`;
}

export function getActionKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}actions:`;
}

export function getRecordKeyPrefix(userId: string, budgetId: string): string {
  return `${getBudgetKeyPrefix(userId, budgetId)}records:`;
}

export function getCursorKey(userId: string, budgetId: string): string {
  return `${getBudgetKeyPrefix(userId, budgetId)}cursor`;
}

/** Returns the ids of the budgets that have a cursor among `keys`. */
export function listStoredBudgetIds(keys: readonly string[]): string[] {
  return keys
    .filter((key) => key.endsWith(":cursor"))
    .flatMap((key) => /:budgets:([^:]+):cursor$/.exec(key)?.[1] ?? []);
}
