import { MINUTE_MS } from "@paytide/shared";
import { randomUUID } from "node:crypto";

import type { CallableRequest } from "firebase-functions/https";
import { vi } from "vitest";

import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";

import { createContactSupport } from "../../backend/src/accounts/contactSupport";
import { createIssueToken } from "../../backend/src/accounts/issueToken";
import { createSendSignInCode } from "../../backend/src/accounts/sendSignInCode";
import type { Callable } from "../../backend/src/callable/defineCallable";
import { getCallerIpAddress } from "../../backend/src/callable/getCallerIpAddress";
import type { MailMessage } from "../../backend/src/mail/Mailer";

/** Runs the signed-out functions in this process, with a clock, mailbox and caller of their own. */
export function createAccountHandlers(startTime = new Date("2027-01-11T00:00:00Z")) {
  let timeMs = startTime.getTime();
  const callerAddress = randomUUID();
  const messages: MailMessage[] = [];
  const sendMail = vi.fn(async (message: MailMessage) => void messages.push(message));
  const dependencies = {
    ...getEmulatorAdmin(),
    mailer: { sendMail },
    getCallerIpAddress,
    getNow: () => new Date(timeMs),
    getSupportEmail: () => "support@example.com",
  };

  const bindHandler = (callable: Callable) => (data: object) => {
    const headers = { "x-forwarded-for": `${randomUUID()}, ${callerAddress}` };
    return callable.run({ data, rawRequest: { headers } } as unknown as CallableRequest);
  };

  return {
    messages,
    sendMail,
    advanceMinutes: (minuteCount: number) => void (timeMs += minuteCount * MINUTE_MS),
    contactSupport: bindHandler(createContactSupport(dependencies)),
    issueToken: bindHandler(createIssueToken(dependencies)),
    sendSignInCode: bindHandler(createSendSignInCode(dependencies)),
  };
}
