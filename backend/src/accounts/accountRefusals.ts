import { createRefusal } from "../callable/refusal";

const USER_MESSAGES = {
  wrongCode: "That code isn't right. Use the one in the newest e-mail.",
  expiredCode: "That code no longer works. Send a new one.",
  hourlyLimitReached: "That's too many e-mails for now. Try again in an hour.",
  accountDisabled: "This account has been suspended. Contact us for help.",
  recentSignInRequired: "It's been a few minutes, so confirm it's you again.",
};

export function createAccountRefusal(reason: keyof typeof USER_MESSAGES): Error {
  return createRefusal({ reason, userMessage: USER_MESSAGES[reason] });
}
