import {
  applyRecordChanges,
  computeSafeToSpend,
  formatDateFromToday,
  getLatestBalance,
  planTransactionSave,
  type VendorIndex,
} from "@paytide/shared";
import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { AmountChangeRow, AppText, Card } from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { entryFormSchema, toTransactionFields, type EntryForm } from "./entryForm";

interface SafeToSpendPreviewProps {
  form: EntryForm;
  vendors: VendorIndex;
  transactionId?: string;
}

export function SafeToSpendPreview({
  form,
  vendors,
  transactionId = "preview",
}: SafeToSpendPreviewProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const values = entryFormSchema.safeParse(useDeferredValue(useWatch({ control: form.control })));
  const { amount, date, billOccurrenceId } = values.success
    ? toTransactionFields(values.data, vendors)
    : {};

  const before = useMemo(
    () => computeSafeToSpend(budgetData, { today, bufferAmount }).amount,
    [budgetData, today, bufferAmount],
  );
  const after = useMemo(() => {
    if (amount === undefined || date === undefined) {
      return null;
    }
    const fields = { amount, date, billOccurrenceId };
    const changes = planTransactionSave(budgetData, { transactionId, fields, today });
    return computeSafeToSpend(applyRecordChanges(budgetData, changes), { today, bufferAmount })
      .amount;
  }, [budgetData, today, bufferAmount, transactionId, amount, date, billOccurrenceId]);
  const balanceDate = getLatestBalance(budgetData, { today }).date;

  return (
    <Card>
      <AmountChangeRow label="Safe to spend" before={before} after={after ?? before} />
      {date !== undefined && date < balanceDate && after === before && (
        <AppText variant="caption" color="muted">
          No change: this is dated before your balance of {formatDateFromToday(balanceDate, today)}.
        </AppText>
      )}
    </Card>
  );
}
