import type { Cents } from "@paytide/shared";
import type { ReactElement } from "react";

import { Column, MoneyText, useFormatAmount } from "@/components/ui";

interface EventAmountProps {
  amount: Cents;
  hideSign?: boolean;
  /** For late income, which is owed but not in the balance. */
  isOwed?: boolean;
  /** The running balance, shown under the amount. */
  balance?: Cents;
}

export function EventAmount({ amount, hideSign, isOwed, balance }: EventAmountProps): ReactElement {
  const formatAmount = useFormatAmount();
  const signColor = amount > 0 ? "green" : "text";
  return (
    <Column align="flex-end">
      <MoneyText
        amount={hideSign ? Math.abs(amount) : amount}
        showPlusSign={!hideSign && !isOwed}
        color={isOwed ? "amber" : signColor}
      />
      {balance !== undefined && (
        <MoneyText
          amount={balance}
          aria-label={`Balance ${formatAmount(balance)}`}
          variant="caption"
          color={balance < 0 ? "red" : "muted"}
        />
      )}
    </Column>
  );
}
