import type { Cents } from "@paytide/shared";
import { Fragment, type ReactElement } from "react";

import { Chip, ChipLayout, Column, useFormatAmount } from "@/components/ui";

interface OverrideShortcutsProps {
  shiftRates: readonly Cents[];
  onAdjustPay: (difference: Cents) => void;
  onClearPay: () => void;
  /** Omitted while the date field is visible. */
  onMoveDate?: () => void;
}

export function OverrideShortcuts({
  shiftRates,
  onAdjustPay,
  onClearPay,
  onMoveDate,
}: OverrideShortcutsProps): ReactElement {
  const formatAmount = useFormatAmount();
  const hasSeveralRates = shiftRates.length > 1;

  function renderShiftChips(rate: Cents, label: string): ReactElement {
    return (
      <Fragment key={rate}>
        <Chip label={`− ${label}`} onPress={() => onAdjustPay(-rate)} />
        <Chip label={`+ ${label}`} onPress={() => onAdjustPay(rate)} />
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
        <Chip label="No pay" onPress={onClearPay} />
        {onMoveDate && <Chip label="Move date" onPress={onMoveDate} />}
      </ChipLayout>
    </Column>
  );
}
