import type { Cents } from "@paytide/shared";
import type { ReactElement } from "react";

import { MoneyText } from "@/components/ui";
import type { TextVariant } from "@/theme";

interface DifferenceTextProps {
  amount: Cents;
  variant?: TextVariant;
}

export function DifferenceText({ amount, variant }: DifferenceTextProps): ReactElement {
  const changeColor = amount > 0 ? "green" : "amber";
  return (
    <MoneyText
      showPlusSign
      variant={variant}
      amount={amount}
      color={amount === 0 ? "text" : changeColor}
    />
  );
}
