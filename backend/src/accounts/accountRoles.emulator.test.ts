import {
  contactSupportContract,
  deleteAccountContract,
  issueTokenContract,
  recordSignInContract,
  sendSignInCodeContract,
} from "@paytide/shared";
import { FieldValue } from "firebase-admin/firestore";
import { httpsCallable } from "firebase/functions";
import { describe, expect, it } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { addBudgetMember } from "@dev/seed/writeBudget";
import { buildBudgetData } from "@test/builders";
import { createUniqueEmail } from "@test/credentials";
import { createEmulatorClient, createSignedInClient } from "@test/emulator/createEmulatorClient";
import { findLatestCode, listDevMail } from "@test/emulator/devMailbox";
import { getOutcome } from "@test/emulator/requestOutcomes";

const { firestore } = getEmulatorAdmin();

/** Creates a Pro budget, and a client that has `role` in it. */
async function createCaller(role: string) {
  const owner = await createSignedInClient({ budgetData: buildBudgetData(), tier: "pro" });
  const budget = firestore.doc(`budgets/${owner.userId}`);
  if (role === "owner" || role === "signedOut") {
    return { owner, budget, caller: role === "owner" ? owner : createEmulatorClient() };
  }
  const caller = await createSignedInClient();
  if (role !== "stranger") {
    await addBudgetMember(budget.id, caller.userId);
  }
  if (role === "revoked") {
    await budget.update({ memberIds: FieldValue.arrayRemove(caller.userId) });
  }
  return { owner, budget, caller };
}

describe.each([
  { role: "owner", expected: "accepted", isBudgetKept: false },
  { role: "member", expected: "accepted", isBudgetKept: true },
  { role: "revoked", expected: "accepted", isBudgetKept: true },
  { role: "stranger", expected: "accepted", isBudgetKept: true },
  { role: "signedOut", expected: "unauthenticated", isBudgetKept: true },
])("for the role $role", ({ role, expected, isBudgetKept }) => {
  it("sendSignInCode mails the code and returns nothing", async () => {
    const { owner, caller } = await createCaller(role);

    const response = await httpsCallable(
      caller.functions,
      "sendSignInCode",
    )({ email: owner.email });

    expect(response.data).toEqual({});
    expect(listDevMail(owner.email)).toMatchObject([{ subject: "Your Paytide code" }]);
  });

  it("issueToken refuses the owner's address with another address's code", async () => {
    const { owner, caller } = await createCaller(role);
    const email = createUniqueEmail();
    await caller.backend.callFunction(sendSignInCodeContract, { email });
    const code = findLatestCode(listDevMail(email));

    const request = caller.backend.callFunction(issueTokenContract, { email: owner.email, code });

    await expect(request).rejects.toMatchObject({ refusal: { reason: "expiredCode" } });
  });

  it("contactSupport sends the message", async () => {
    const { caller } = await createCaller(role);
    const email = createUniqueEmail();

    await caller.backend.callFunction(contactSupportContract, { email, message: "Hello" });

    expect(listDevMail("support@paytide.test").map(({ replyTo }) => replyTo)).toContain(email);
  });

  it(`recordSignIn is ${expected}`, async () => {
    const { caller } = await createCaller(role);

    expect(await getOutcome(caller.backend.callFunction(recordSignInContract, {}))).toBe(expected);
  });

  it(`deleteAccount ${isBudgetKept ? "keeps" : "deletes"} the owner's budget`, async () => {
    const { budget, caller } = await createCaller(role);

    const outcome = await getOutcome(caller.backend.callFunction(deleteAccountContract, {}));

    expect(outcome).toBe(expected);
    expect((await budget.get()).exists).toBe(isBudgetKept);
  });
});
