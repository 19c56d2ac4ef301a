import {
  createToolContext,
  getLocalDate,
  userProfileSchema,
  userSettingsSchema,
  type RecordType,
  type ToolContext,
} from "@paytide/shared";
import type { Firestore } from "firebase-admin/firestore";

import { loadBudgetData } from "../database/budgets";
import { getUserReference } from "../database/references";
import type { ThreadKey } from "./chatMessages";

const TOOL_RECORD_TYPES: RecordType[] = [
  "balanceSnapshot",
  "incomeSource",
  "payOverride",
  "bill",
  "billOverride",
  "scheduleVersion",
  "setAside",
  "leavePeriod",
  "transaction",
  "categoryCap",
];

/** Uses the asking member's own buffer and currency display, as their Home screen does. */
export async function loadToolContext(
  firestore: Firestore,
  { userId, budgetId }: ThreadKey,
  now: Date,
): Promise<ToolContext> {
  const [budgetData, userSnapshot] = await Promise.all([
    loadBudgetData(firestore, budgetId, TOOL_RECORD_TYPES),
    getUserReference(firestore, userId).get(),
  ]);
  const { settings } = userProfileSchema.parse(userSnapshot.data() ?? {});
  const today = getLocalDate(now, budgetData.budget.timezone);
  return createToolContext(budgetData, userSettingsSchema.parse(settings.fields), today);
}
