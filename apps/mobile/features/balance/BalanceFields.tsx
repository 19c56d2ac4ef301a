import type { PropsWithChildren, ReactElement } from "react";

import { AmountField, SwitchField } from "@/components/forms";
import { Column } from "@/components/ui";

import type { BalanceForm } from "./useBalanceForm";

/** `children` go directly under the amount, where an open keyboard leaves them visible. */
export function BalanceFields({
  form,
  children,
}: PropsWithChildren<Pick<BalanceForm, "form">>): ReactElement {
  return (
    <Column gap="sm">
      <AmountField isLarge control={form.control} name="amount" label="Bank balance" />
      {children}
      <SwitchField
        control={form.control}
        name="isOverdrawn"
        label="Overdrawn"
        caption="The balance is below zero"
      />
    </Column>
  );
}

export function BufferField({ form }: Pick<BalanceForm, "form">): ReactElement {
  return (
    <AmountField
      control={form.control}
      name="bufferAmount"
      label="Buffer"
      hint="Optional. A cushion for surprises that never counts as safe to spend."
    />
  );
}
