import { expect, it } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { createUniqueEmail } from "@test/credentials";
import { createAccountHandlers } from "@test/emulator/createAccountHandlers";
import { findLatestCode } from "@test/emulator/devMailbox";
import { getOutcome, repeatRequest } from "@test/emulator/requestOutcomes";

import { getSignInCodeReference } from "./signInCodes";

const { auth, firestore } = getEmulatorAdmin();

async function requestFirstCode() {
  const handlers = createAccountHandlers();
  const email = createUniqueEmail();
  await handlers.sendSignInCode({ email });
  const code = findLatestCode(handlers.messages);
  const wrongCode = code.replace(/^./, (digit) => (digit === "0" ? "1" : "0"));
  return { ...handlers, email, code, wrongCode };
}

it("creates a verified account for a new address", async () => {
  const { issueToken, email, code } = await requestFirstCode();

  await issueToken({ email, code });

  expect(await auth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
});

it("accepts an address and a code as people type them", async () => {
  const { issueToken, email, code } = await requestFirstCode();

  const request = issueToken({
    email: ` ${email.toUpperCase()} `,
    code: ` ${code.slice(0, 4)} - ${code.slice(4)}\n`,
  });

  expect(await getOutcome(request)).toBe("accepted");
});

it("stores a salted hash, without the code or the address", async () => {
  const { email } = await requestFirstCode();

  const snapshot = await getSignInCodeReference(firestore, email).get();

  expect(snapshot.data()).toEqual({
    salt: expect.objectContaining({ length: 16 }),
    hash: expect.objectContaining({ length: 32 }),
    attemptCount: 0,
    expiresAt: expect.anything(),
  });
});

it("accepts only one of two simultaneous uses", async () => {
  const { issueToken, email, code } = await requestFirstCode();

  const outcomes = await Promise.all(
    [issueToken({ email, code }), issueToken({ email, code })].map(getOutcome),
  );

  expect(outcomes.sort()).toEqual(["accepted", "expiredCode"]);
});

it.each([
  [9, "accepted"],
  [10, "expiredCode"],
])("answers a code after %i minutes with %s", async (minuteCount, expected) => {
  const { issueToken, advanceMinutes, email, code } = await requestFirstCode();

  advanceMinutes(minuteCount);

  expect(await getOutcome(issueToken({ email, code }))).toBe(expected);
});

it.each([
  [4, "accepted"],
  [5, "expiredCode"],
])("answers the right code after %i wrong ones with %s", async (attemptCount, expected) => {
  const { issueToken, email, code, wrongCode } = await requestFirstCode();

  await repeatRequest(attemptCount, () => issueToken({ email, code: wrongCode }));

  expect(await getOutcome(issueToken({ email, code }))).toBe(expected);
});

it("cancels a code when a new one is sent", async () => {
  const { issueToken, sendSignInCode, email, code } = await requestFirstCode();

  await sendSignInCode({ email });

  expect(await getOutcome(issueToken({ email, code }))).toBe("wrongCode");
});

it("refuses the sixth code of an hour", async () => {
  const { sendSignInCode, email, messages } = await requestFirstCode();

  const outcomes = await repeatRequest(5, () => sendSignInCode({ email }));

  expect(outcomes.at(-1)).toBe("hourlyLimitReached");
  expect(messages).toHaveLength(5);
});

it("sends codes again in the next hour", async () => {
  const { sendSignInCode, advanceMinutes, email } = await requestFirstCode();
  await repeatRequest(4, () => sendSignInCode({ email }));

  advanceMinutes(60);

  expect(await getOutcome(sendSignInCode({ email }))).toBe("accepted");
});

it("keeps the earlier code when a new one cannot be delivered", async () => {
  const { issueToken, sendSignInCode, sendMail, email, code } = await requestFirstCode();
  sendMail.mockRejectedValueOnce(new Error("SMTP connection refused"));

  await getOutcome(sendSignInCode({ email }));

  expect(await getOutcome(issueToken({ email, code }))).toBe("accepted");
});

it.each([true, false])("gives the same responses when hasAccount is %s", async (hasAccount) => {
  const { issueToken, sendSignInCode } = createAccountHandlers();
  const email = createUniqueEmail();
  await auth.createUser({ email: hasAccount ? email : createUniqueEmail() });
  const guessCode = () => getOutcome(issueToken({ email, code: "00000000" }));

  const responses = [await guessCode(), await sendSignInCode({ email }), await guessCode()];

  expect(responses).toEqual(["expiredCode", {}, "wrongCode"]);
});

it("refuses a disabled account", async () => {
  const { issueToken, email, code } = await requestFirstCode();
  await auth.createUser({ email, disabled: true });

  expect(await getOutcome(issueToken({ email, code }))).toBe("accountDisabled");
});
