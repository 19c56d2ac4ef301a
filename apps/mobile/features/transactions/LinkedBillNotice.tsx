import { formatDateFromToday } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";

import { Notice } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { findLinkedBill } from "./resolveBillLink";

interface LinkedBillNoticeProps {
  occurrenceId: string | null;
  onUnlink: () => void;
}

export function LinkedBillNotice({
  occurrenceId,
  onUnlink,
}: LinkedBillNoticeProps): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const bill = useMemo(
    () => findLinkedBill(budgetData, today, occurrenceId),
    [budgetData, today, occurrenceId],
  );
  return (
    bill && (
      <Notice
        icon="link"
        title={`Pays ${bill.name}`}
        message={`Counted in place of the bill due ${formatDateFromToday(bill.dueDate, today)}.`}
        action={{ label: "Unlink", onPress: onUnlink }}
      />
    )
  );
}
