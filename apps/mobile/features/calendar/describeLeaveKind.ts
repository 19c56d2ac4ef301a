import type { LeavePeriod } from "@paytide/shared";

export function describeLeaveKind({ kind, paidPct }: LeavePeriod): string {
  return { paid: "Paid leave", unpaid: "Unpaid leave", partial: `Leave on ${paidPct}% pay` }[kind];
}
