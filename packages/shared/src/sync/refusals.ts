import type { RefusalDetails } from "../api";
import { LIMITS } from "../model";
import { formatInteger } from "../money";

/** An action refused for this reason is held for a retry instead of being dropped. */
export const SUBSCRIPTION_REQUIRED_REASON = "subscriptionRequired";

export const EDIT_REFUSALS = {
  notMember: { reason: "notMember", userMessage: "You don't have access to this budget." },
  sharingLapsed: {
    reason: SUBSCRIPTION_REQUIRED_REASON,
    userMessage: "This budget is view-only until its owner renews Paytide Pro.",
  },
  logbookLocked: {
    reason: SUBSCRIPTION_REQUIRED_REASON,
    userMessage: "Changing a logbook needs Paytide Plus or Pro.",
  },
  logbookAlreadyActive: {
    reason: "logbookAlreadyActive",
    userMessage: "This vehicle already has a logbook in progress. Complete or abandon it first.",
  },
  invalidRecord: {
    reason: "invalidRecord",
    userMessage: "That change couldn't be saved because some of its details aren't valid.",
  },
  recordTooLarge: { reason: "recordTooLarge", userMessage: "That is too large to save." },
  billLimitReached: {
    reason: "billLimitReached",
    userMessage: `A budget holds up to ${formatInteger(LIMITS.maxBillsPerBudget)} bills. Delete one to add another.`,
  },
  recordLimitReached: {
    reason: "recordLimitReached",
    userMessage: `A budget holds up to ${formatInteger(LIMITS.maxRecordsPerBudget)} entries. Delete some old ones to add more.`,
  },
} satisfies Record<string, RefusalDetails>;
