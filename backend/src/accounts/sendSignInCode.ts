import { sendSignInCodeContract, SIGN_IN_CODE_LIMITS } from "@paytide/shared";

import type { BackendDependencies } from "../BackendDependencies";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { buildCodeMessage } from "./buildCodeMessage";
import { runWithinHourlyLimits } from "./hourlyLimits";
import { generateSignInCode, storeSignInCode } from "./signInCodes";

type Dependencies = Pick<
  BackendDependencies,
  "firestore" | "mailer" | "getCallerIpAddress" | "getNow"
>;

/** Generous, because a whole mine camp or mobile network can share one IP address. */
const CODES_PER_IP_ADDRESS = 100;

/** Never looks the account up, so neither its response nor its timing can depend on one. */
export function createSendSignInCode({
  firestore,
  mailer,
  getCallerIpAddress,
  getNow,
}: Dependencies): Callable {
  return defineCallable(sendSignInCodeContract, async ({ email }, context) => {
    const now = getNow();
    const limitsByKey = {
      [`signInCodes:email:${email}`]: SIGN_IN_CODE_LIMITS.codesPerHour,
      [`signInCodes:ip:${getCallerIpAddress(context)}`]: CODES_PER_IP_ADDRESS,
    };

    await runWithinHourlyLimits(firestore, { limitsByKey, now }, async () => {
      const code = generateSignInCode();
      // A failed delivery is not counted, so it must not leave a code with fresh attempts.
      await mailer.sendMail(buildCodeMessage(email, code));
      await storeSignInCode(firestore, { email, code, now });
    });
    return {};
  });
}
