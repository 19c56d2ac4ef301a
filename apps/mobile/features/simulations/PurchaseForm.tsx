import { formatCentsForInput, getHorizonDate, type SimulatedPurchase } from "@paytide/shared";
import type { ReactElement } from "react";

import { AmountField, DateField, FormScreen, TextField, useZodForm } from "@/components/forms";
import { useToday } from "@/store";

import { purchaseFormSchema } from "./simulationForms";
import type { ChangeSubmission } from "./useChangeSubmission";

interface PurchaseFormProps {
  changeId: string;
  purchase?: SimulatedPurchase;
  submission: ChangeSubmission;
}

export function PurchaseForm({ changeId, purchase, submission }: PurchaseFormProps): ReactElement {
  const today = useToday();
  const form = useZodForm(purchaseFormSchema, {
    name: purchase?.name ?? "",
    amount: purchase ? formatCentsForInput(purchase.amount) : "",
    date: purchase?.date ?? today,
  });
  const { control } = form;

  return (
    <FormScreen
      {...submission.formProps}
      form={form}
      onSubmit={(fields) => submission.saveChange({ type: "purchase", id: changeId, ...fields })}
    >
      <TextField
        control={control}
        name="name"
        label="What are you buying?"
        placeholder="Car, holiday, fridge…"
      />
      <AmountField isLarge control={control} name="amount" label="Price" />
      <DateField
        control={control}
        name="date"
        label="When"
        initialDate={today}
        minDate={today}
        maxDate={getHorizonDate(today)}
      />
    </FormScreen>
  );
}
