import { formatCentsForInput, type Cents } from "@paytide/shared";
import { Fragment, type ReactElement } from "react";

import { Chip, ChipLayout, Column, useFormatAmount } from "@/components/ui";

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
  const hasSeveralRates = shiftRates.length > 1;

  function renderShiftChips(rate: Cents, label: string): ReactElement {
    return (
      <Fragment key={rate}>
        <Chip
          label={`− ${label}`}
          onPress={() => onChangeAmountText(adjustAmountText(amountText, -rate))}
        />
        <Chip
          label={`+ ${label}`}
          onPress={() => onChangeAmountText(adjustAmountText(amountText, rate))}
        />
      </Fragment>
    );
  }

  return (
    <Column gap="sm">
      {hasSeveralRates &&
        shiftRates.map((rate) => (
          <ChipLayout key={rate}>
            {renderShiftChips(rate, `1 shift at ${formatAmount(rate, { hideZeroCents: true })}`)}
          </ChipLayout>
        ))}
      <ChipLayout>
        {!hasSeveralRates && shiftRates.map((rate) => renderShiftChips(rate, "1 shift"))}
        <Chip label="No pay" onPress={() => onChangeAmountText(formatCentsForInput(0))} />
        {onMoveDate && <Chip label="Move date" onPress={onMoveDate} />}
      </ChipLayout>
    </Column>
  );
}
