import { applyRecordChanges, buildDeleteChange, type BudgetData } from "@paytide/shared";
import { useDeferredValue, useMemo } from "react";

import { useBudgetData, useToday } from "@/store";

import type { LeaveFields } from "./leaveForm";
import { previewLeave, type LeavePreview } from "./leavePreview";

/** Compares the budget with `draft` and without this leave. A keystroke renders before it. */
export function useLeavePreview(
  recordId: string,
  draft: LeaveFields,
): { previewData: BudgetData; preview: LeavePreview | null } {
  const budgetData = useBudgetData();
  const today = useToday();
  const fields = useDeferredValue(draft);
  return useMemo(() => {
    const before = applyRecordChanges(budgetData, [buildDeleteChange("leavePeriod", recordId)]);
    const after = applyRecordChanges(budgetData, [{ recordType: "leavePeriod", recordId, fields }]);
    return { previewData: after, preview: previewLeave({ before, after }, today) };
  }, [budgetData, recordId, fields, today]);
}
