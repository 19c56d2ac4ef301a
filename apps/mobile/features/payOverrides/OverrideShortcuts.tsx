import { formatCentsForInput, type Cents } from "@paytide/shared";
import { Fragment, type ReactElement } from "react";

import { Chip, ChipLayout, useFormatAmount } from "@/components/ui";

import { adjustAmountText } from "./overrideForm";

interface OverrideShortcutsProps {
  shiftRates: readonly Cents[];
  amountText: string;
  onChangeAmountText: (text: string) => void;
  /** Omitted while the date field is visible. */
  onMoveDate?: () => void;
}

export function OverrideShortcuts({
  shiftRates,
  amountText,
  onChangeAmountText,
  onMoveDate,
}: OverrideShortcutsProps): ReactElement {
  const formatAmount = useFormatAmount();

  function describeShift(rate: Cents): string {
    return shiftRates.length > 1
      ? `${formatAmount(rate, { hideZeroCents: true })} shift`
      : "1 shift";
  }

  function adjustAmount(difference: Cents): void {
    onChangeAmountText(adjustAmountText(amountText, difference));
  }

  return (
    <ChipLayout>
      {shiftRates.map((rate) => (
        <Fragment key={rate}>
          <Chip label={`− ${describeShift(rate)}`} onPress={() => adjustAmount(-rate)} />
          <Chip label={`+ ${describeShift(rate)}`} onPress={() => adjustAmount(rate)} />
        </Fragment>
      ))}
      <Chip label="No pay" onPress={() => onChangeAmountText(formatCentsForInput(0))} />
      {onMoveDate && <Chip label="Move date" onPress={onMoveDate} />}
    </ChipLayout>
  );
}
