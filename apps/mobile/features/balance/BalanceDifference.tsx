import { computeBalanceDifference } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";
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
  const [amountText, isOverdrawn] = useWatch({
    control: form.control,
    name: ["amount", "isOverdrawn"],
  });
  const selectedEventIds = useWatch({ control: form.control, name: "selectedEventIds" });
  const amount = signedAmountTextSchema.safeParse(amountText).data;
  // The expected balance does not depend on the typed one, so a keystroke recomputes no forecast.
  const { expectedBalance } = useMemo(
    () => computeBalanceDifference(budgetData, { balance: 0, selectedEventIds, today }),
    [budgetData, selectedEventIds, today],
  );
  const message = `Your records add up to ${formatAmount(expectedBalance)}.`;

  if (amount === undefined) {
    return <Notice icon="calculator" title="What Paytide expects" message={message} />;
  }
  const difference = applyOverdrawnSign(amount, isOverdrawn) - expectedBalance;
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
