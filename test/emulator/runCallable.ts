import type { CallableRequest } from "firebase-functions/https";

import type { AccountContent } from "@dev/seed/buildServerDocuments";
import { createSeededAccount } from "@dev/seed/writeBudget";

import type { Callable } from "../../backend/src/callable/defineCallable";
import { createUniqueEmail, TEST_PASSWORD } from "../credentials";

export interface TestUser {
  id: string;
  email: string;
  isEmailVerified: boolean;
}

export async function createTestUser(content: AccountContent = {}): Promise<TestUser> {
  const email = createUniqueEmail();
  const { userId } = await createSeededAccount({ email, password: TEST_PASSWORD, ...content });
  return { id: userId, email, isEmailVerified: true };
}

/** Runs `callable` in this process as `user`, or signed out for null. */
export function runCallable(callable: Callable, user: TestUser | null, data: object = {}) {
  const auth = user && {
    uid: user.id,
    token: { email: user.email, email_verified: user.isEmailVerified, auth_time: 0 },
  };
  return callable.run({ data, auth } as unknown as CallableRequest);
}
