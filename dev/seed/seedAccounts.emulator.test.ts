import { execa } from "execa";
import { signInWithEmailAndPassword } from "firebase/auth";
import { collection, getDocsFromServer, query, where } from "firebase/firestore";
import { expect, it } from "vitest";

import { createEmulatorClient } from "@test/emulator/createEmulatorClient";

async function countBudgets(email: string, password: string) {
  const { auth, firestore } = createEmulatorClient();
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const budgets = await getDocsFromServer(
    query(collection(firestore, "budgets"), where("memberIds", "array-contains", user.uid)),
  );
  return budgets.size;
}

it("prints four test logins that each open a budget", async () => {
  const { stdout } = await execa`tsx dev/seed/seedAccounts.mts`;
  const emails = stdout.match(/\S+@\S+/g) ?? [];
  const [, password] = /password (\S+)/.exec(stdout) ?? [];

  const budgetCounts = await Promise.all(emails.map((email) => countBudgets(email, password)));

  expect(budgetCounts).toEqual([1, 1, 1, 1]);
});
