import { computeBalanceDifference } from "@paytide/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { signedAmountTextSchema } from "@/components/forms/formSchemas";
import { Notice, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { applyOverdrawnSign } from "./balanceForm";
import type { BalanceForm } from "./useBalanceForm";

/** Compares the balance being typed with the one that the records add up to. */
export function BalanceDifference({ form }: Pick<BalanceForm, "form">): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const [amountText, isOverdrawn, selectedEventIds] = useWatch({
    control: form.control,
    name: ["amount", "isOverdrawn", "selectedEventIds"],
  });
  const amount = signedAmountTextSchema.safeParse(amountText).data;
  const { expectedBalance, difference } = computeBalanceDifference(budgetData, {
    balance: applyOverdrawnSign(amount ?? 0, isOverdrawn),
    selectedEventIds,
    today,
  });
  const message = `Your pays, bills and expenses add up to ${formatAmount(expectedBalance)}.`;

  if (amount === undefined) {
    return <Notice icon="calculator" title="What Paytide expects" message={message} />;
  }
  if (difference === 0) {
    return <Notice tone="green" icon="check" title="Matches to the cent" message={message} />;
  }
  const differenceText = formatAmount(Math.abs(difference));
  return difference > 0 ? (
    <Notice
      tone="green"
      icon="arrow-up"
      title={`${differenceText} more than expected`}
      message={message}
    />
  ) : (
    <Notice
      tone="amber"
      icon="arrow-down"
      title={`${differenceText} less than expected`}
      message={message}
    />
  );
}
