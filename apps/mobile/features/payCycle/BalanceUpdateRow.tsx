import {
  buildDeleteChange,
  formatDateFromToday,
  type BalanceUpdateEvent,
  type Cents,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow, useConfirmation, useFormatAmount } from "@/components/ui";
import { EventAmount } from "@/features/events";
import { useSaveChanges, useToday } from "@/store";

interface BalanceUpdateRowProps {
  event: BalanceUpdateEvent;
  /** The balance that the user entered. */
  balance: Cents;
}

/** A press offers deletion, since a later balance does not correct the days after a mistyped one. */
export function BalanceUpdateRow({ event, balance }: BalanceUpdateRowProps): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  const requestConfirmation = useConfirmation();
  const saveChanges = useSaveChanges();

  async function deleteBalance(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this balance?",
      message: `You entered ${formatAmount(balance)} on ${formatDateFromToday(event.date, today)}. If that was a mistake, delete it and your figures are worked out without it.`,
      confirmLabel: "Delete balance",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (isConfirmed) {
      const changes = [buildDeleteChange("balanceSnapshot", event.id)];
      await saveChanges(changes, { successMessage: "Balance deleted", canUndo: true });
    }
  }

  return (
    <ItemRow
      icon="refresh"
      title={event.name}
      caption="Matched to your bank"
      trailing={<EventAmount amount={event.amount} balance={balance} />}
      onPress={deleteBalance}
    />
  );
}
