import type { ReactElement } from "react";

import { FormSheet, MoreOptions } from "@/components/forms";
import { useBudgetData } from "@/store";

import { BalanceChecklist } from "./BalanceChecklist";
import { BalanceDifference } from "./BalanceDifference";
import { BalanceFields, BufferField } from "./BalanceFields";
import { useBalanceForm } from "./useBalanceForm";

export function UpdateBalanceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { form, checklist, saveBalance } = useBalanceForm();
  const hasEarlierBalance = useBudgetData().balanceSnapshots.length > 0;
  return (
    <FormSheet
      title="Update balance"
      subtitle="Type what your bank shows now."
      form={form}
      onSubmit={(values) => saveBalance(values, "Balance updated")}
      onClose={onClose}
    >
      <BalanceFields form={form}>
        {hasEarlierBalance && <BalanceDifference form={form} />}
      </BalanceFields>
      <BalanceChecklist form={form} checklist={checklist} />
      <MoreOptions hasError={form.formState.errors.bufferAmount !== undefined}>
        <BufferField form={form} />
      </MoreOptions>
    </FormSheet>
  );
}
