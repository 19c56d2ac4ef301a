import {
  formatCentsForInput,
  formatDateFromToday,
  listNextBills,
  type BillEvent,
} from "@paytide/shared";
import { useMemo, type ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";

import { SelectInput } from "@/components/forms";
import { getCategoryIcon, useFormatAmount, type SelectOption } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import type { SetAsideFormOutput, SetAsideFormValues } from "./setAsideForm";

const UNLINKED_OPTION: SelectOption<null> = { value: null, label: "No bill", icon: "unlink" };

interface SetAsideBillFieldProps {
  form: UseFormReturn<SetAsideFormValues, unknown, SetAsideFormOutput>;
  linkedBill: BillEvent | undefined;
}

/** Links the set-aside to a bill's next occurrence, which fills in the fields that are empty. */
export function SetAsideBillField({
  form,
  linkedBill,
}: SetAsideBillFieldProps): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const options = useMemo(() => {
    const otherBills = listNextBills(budgetData, { today }).filter(
      ({ id }) => id !== linkedBill?.id,
    );
    return (linkedBill ? [linkedBill, ...otherBills] : otherBills).map((bill) => ({
      bill,
      value: bill.id,
      label: bill.name,
      icon: getCategoryIcon(bill.category),
      caption: `${formatAmount(bill.shareAmount)} due ${formatDateFromToday(bill.date, today)}`,
    }));
  }, [budgetData, today, linkedBill, formatAmount]);

  function linkBill(occurrenceId: string | null): void {
    const bill = options.find(({ value }) => value === occurrenceId)?.bill;
    const setOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue("billId", bill?.sourceId ?? null, setOptions);
    if (bill) {
      const { name, target } = form.getValues();
      form.setValue("dueDate", bill.unadjustedDate, setOptions);
      form.setValue("name", name || bill.name, setOptions);
      form.setValue("target", target || formatCentsForInput(bill.shareAmount), setOptions);
    }
  }

  return options.length === 0 ? null : (
    <SelectInput<string | null>
      label="Linked bill"
      hint={
        linkedBill
          ? `Due with the bill, on ${formatDateFromToday(linkedBill.date, today)}.`
          : "If this is for one of your bills, link it so it isn't counted twice."
      }
      options={[UNLINKED_OPTION, ...options]}
      value={linkedBill?.id ?? null}
      onChange={linkBill}
    />
  );
}
