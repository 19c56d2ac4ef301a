import {
  applyPercent,
  applyRecordChanges,
  computeSafeToSpend,
  type BillEvent,
} from "@paytide/shared";
import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { AmountChangeRow, AppText, Card, MoneyText, SpacedRow } from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import {
  billOccurrenceFormSchema,
  planBillOccurrenceEdit,
  type BillOccurrenceEdit,
  type BillOccurrenceFormValues,
} from "./billOccurrenceForm";

interface BillOccurrencePreviewProps {
  bill: BillEvent;
  control: Control<BillOccurrenceFormValues, unknown, BillOccurrenceEdit>;
}

export function BillOccurrencePreview({ bill, control }: BillOccurrencePreviewProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const values = useDeferredValue(useWatch({ control }));
  const edit = useMemo(() => billOccurrenceFormSchema.safeParse(values).data, [values]);

  const amountBefore = useMemo(
    () => computeSafeToSpend(budgetData, { today, bufferAmount }).amount,
    [budgetData, today, bufferAmount],
  );
  const amountAfter = useMemo(() => {
    const changes = edit ? planBillOccurrenceEdit(budgetData, { bill, edit, today }) : [];
    const changedData = applyRecordChanges(budgetData, changes);
    return computeSafeToSpend(changedData, { today, bufferAmount }).amount;
  }, [budgetData, bill, edit, today, bufferAmount]);

  return (
    <Card>
      {bill.isShared && edit && edit.status !== "skipped" && (
        <SpacedRow accessible>
          <AppText>Your {bill.sharePercent}% share</AppText>
          <MoneyText amount={applyPercent(edit.amount, bill.sharePercent)} />
        </SpacedRow>
      )}
      <AmountChangeRow label="Safe to spend" before={amountBefore} after={amountAfter} />
    </Card>
  );
}
