import { expect, it } from "vitest";

import { createUniqueEmail } from "@test/credentials";
import { createAccountHandlers } from "@test/emulator/createAccountHandlers";
import { getOutcome, repeatRequest } from "@test/emulator/requestOutcomes";

const message = "My code <b>never</b> arrives.";

it("mails plain text to the support address, with the sender as Reply-To", async () => {
  const { contactSupport, messages } = createAccountHandlers();
  const email = createUniqueEmail();

  await contactSupport({ email, message });

  expect(messages).toEqual([
    {
      to: "support@example.com",
      replyTo: email,
      subject: `Paytide help request from ${email}`,
      text: expect.stringContaining(message),
    },
  ]);
});

it.each([
  ["a line break in the address", { email: "sam@example.com\r\nBcc: other@example.com", message }],
  ["a blank message", { email: "sam@example.com", message: " " }],
  ["a message over 2,000 characters", { email: "sam@example.com", message: "a".repeat(2_001) }],
])("refuses %s", async (_name, request) => {
  const { contactSupport } = createAccountHandlers();

  expect(await getOutcome(contactSupport(request))).toBe("invalidRequest");
});

it("refuses an address's fourth message of an hour", async () => {
  const { contactSupport } = createAccountHandlers();
  const email = createUniqueEmail();

  const outcomes = await repeatRequest(4, () => contactSupport({ email, message }));

  expect(outcomes).toEqual(["accepted", "accepted", "accepted", "hourlyLimitReached"]);
});

it("sends 20 messages an hour for one IP address, whatever e-mail addresses it gives", async () => {
  const { contactSupport, messages } = createAccountHandlers();

  await repeatRequest(21, () => contactSupport({ email: createUniqueEmail(), message }));

  expect(messages).toHaveLength(20);
});

it("reports a failed delivery, and does not count it", async () => {
  const { contactSupport, sendMail } = createAccountHandlers();
  const email = createUniqueEmail();
  sendMail.mockRejectedValueOnce(new Error("SMTP connection refused"));

  const outcomes = await repeatRequest(4, () => contactSupport({ email, message }));

  expect(outcomes).toEqual(["unknown", "accepted", "accepted", "accepted"]);
});
