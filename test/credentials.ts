import { randomUUID } from "node:crypto";

export const TEST_PASSWORD = "correct-horse-battery";

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 8)}@paytide.test`;
}
