import { contactSupportContract } from "@paytide/shared";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { runWithinHourlyLimits } from "./hourlyLimits";

type Dependencies = Pick<
  BackendDependencies,
  "firestore" | "mailer" | "getCallerIpAddress" | "getNow" | "getSupportEmail"
>;

const MESSAGES_PER_EMAIL = 3;
const MESSAGES_PER_IP_ADDRESS = 20;

/** Needs no sign-in, and mails only the support address, so that it cannot relay spam. */
export function createContactSupport({
  firestore,
  mailer,
  getCallerIpAddress,
  getNow,
  getSupportEmail,
}: Dependencies): Callable {
  return defineCallable(contactSupportContract, async ({ email, message }, context) => {
    const limitsByKey = {
      [`support:email:${email}`]: MESSAGES_PER_EMAIL,
      [`support:ip:${getCallerIpAddress(context)}`]: MESSAGES_PER_IP_ADDRESS,
    };

    await runWithinHourlyLimits(firestore, { limitsByKey, now: getNow() }, () =>
      mailer.sendMail({
        to: getSupportEmail(),
        replyTo: email,
        subject: `Paytide help request from ${email}`,
        text: `The sender typed the address ${email} and has not proved it.\n\n${message}`,
      }),
    );
    return {};
  });
}
