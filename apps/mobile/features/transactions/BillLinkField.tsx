import { formatDateFromToday, type BillEvent } from "@paytide/shared";
import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";

import { Notice } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { BillPicker } from "./BillPicker";
import type { EntryForm } from "./entryForm";
import { findLinkedBill } from "./resolveBillLink";

/** Links an expense to the bill that it pays, or removes the link. A refund pays no bill. */
export function BillLinkField({ form }: { form: EntryForm }): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const [date, isRefund] = useWatch({ control: form.control, name: ["date", "isRefund"] });
  const { field } = useController({ control: form.control, name: "billOccurrenceId" });
  const linkedBill = findLinkedBill(budgetData, today, field.value ?? null);

  function linkBill({ id, name, category }: BillEvent): void {
    field.onChange(id);
    form.setValue("vendor", form.getValues("vendor") || name, { shouldDirty: true });
    form.setValue("category", form.getValues("category") ?? category, { shouldDirty: true });
  }

  if (isRefund) {
    return null;
  }
  if (!linkedBill) {
    return <BillPicker paymentDate={date ?? today} onSelect={linkBill} />;
  }
  return (
    <Notice
      icon="link"
      title={`Pays ${linkedBill.name}`}
      message={`Counts as the bill due ${formatDateFromToday(linkedBill.dueDate, today)}, not as everyday spending.`}
      action={{ label: "Unlink", onPress: () => field.onChange(null) }}
    />
  );
}
