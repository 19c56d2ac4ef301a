import { findBillEvent, formatDateFromToday, type BillOverride } from "@paytide/shared";
import { useEffect, useMemo, type ReactElement } from "react";

import { getCategoryIcon, ItemRow, MoneyText, Notice, RowGroup, Sheet } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { BillOccurrenceFormSheet } from "./BillOccurrenceFormSheet";

export interface BillOccurrenceSelection {
  occurrenceId: string;
  /** The preselected action. */
  initialStatus?: BillOverride["status"];
}

interface BillOccurrenceSheetProps extends BillOccurrenceSelection {
  onClose: () => void;
}

/** Marks one occurrence paid, or skips, moves, re-prices or resets it. Closes if it is deleted. */
export function BillOccurrenceSheet({
  occurrenceId,
  initialStatus,
  onClose,
}: BillOccurrenceSheetProps): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const occurrence = useMemo(
    () => findBillEvent(budgetData, { today, occurrenceId }),
    [budgetData, today, occurrenceId],
  );
  const isDeleted = occurrence === null;

  useEffect(() => {
    if (isDeleted) {
      onClose();
    }
  }, [isDeleted, onClose]);

  if (isDeleted) {
    return null;
  }
  const transaction = occurrence.linkedTransaction;
  if (transaction === null) {
    return (
      <BillOccurrenceFormSheet
        key={occurrenceId}
        bill={occurrence}
        initialStatus={initialStatus}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={occurrence.name}
      subtitle={`Due ${formatDateFromToday(occurrence.dueDate, today)}`}
      onClose={onClose}
    >
      <Notice
        tone="green"
        icon="check"
        message="This expense paid the bill, so only the expense counts. You can change it in Transactions."
      />
      <RowGroup>
        <ItemRow
          title={transaction.vendor}
          caption={formatDateFromToday(transaction.date, today)}
          icon={getCategoryIcon(transaction.category)}
          trailing={<MoneyText amount={transaction.amount} />}
        />
      </RowGroup>
    </Sheet>
  );
}
