import { getBudgetAccess, hasPaidFeature, LIMITS, type BudgetHeader } from "@paytide/shared";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { parseBudgetHeader } from "../database/budgets";
import { getBudgetReference } from "../database/references";
import { createSharingRefusal } from "./sharingRefusals";

/** Returns the header if the budget's tier and size allow a member beyond `reservedCount` invitees. */
export async function requireMemberCapacity(
  firestore: Firestore,
  transaction: Transaction,
  { budgetId, reservedCount, now }: { budgetId: string; reservedCount: number; now: Date },
): Promise<BudgetHeader> {
  const header = parseBudgetHeader(await transaction.get(getBudgetReference(firestore, budgetId)));
  if (!header || !hasPaidFeature(getBudgetAccess(header, header.ownerId, now).tier, "sharing")) {
    throw createSharingRefusal("proRequired");
  }
  if (header.memberIds.length + reservedCount >= LIMITS.maxMembersPerBudget) {
    throw createSharingRefusal("memberLimitReached");
  }
  return header;
}
