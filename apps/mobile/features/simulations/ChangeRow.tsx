import type { SimulationChange } from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Column, ItemRow, MoneyText, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { describeChange, getChangeName } from "./changeText";

interface ChangeRowProps {
  change: SimulationChange;
  onPress: () => void;
}

export function ChangeRow({ change, onPress }: ChangeRowProps): ReactElement {
  const formatAmount = useFormatAmount();
  const { amount, realAmount, ...labels } = describeChange(useBudgetData(), change, useToday());
  return (
    <ItemRow
      {...labels}
      title={getChangeName(change)}
      trailing={
        <Column align="flex-end">
          <MoneyText amount={amount} />
          {amount !== realAmount && (
            <AppText variant="caption" color="muted">
              was {formatAmount(realAmount, { hideZeroCents: true })}
            </AppText>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}
