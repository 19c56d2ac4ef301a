import type { CashflowEvent, Cents } from "@paytide/shared";
import type { ReactElement } from "react";

import { getCategoryIcon, ItemRow, useFormatAmount } from "@/components/ui";
import { getDisplayAmount, getOccurrenceBadge } from "@/features/schedules";
import { useToday } from "@/store";

import { EventAmount } from "./EventAmount";
import { describeEvent } from "./describeEvent";

interface CashflowEventRowProps {
  event: CashflowEvent;
  showDate?: boolean;
  /** For a list that holds only bills. */
  hideSign?: boolean;
  /** The running balance after `event`. */
  balance?: Cents;
  onPress?: (event: CashflowEvent) => void;
}

export function CashflowEventRow({
  event,
  showDate = false,
  hideSign,
  balance,
  onPress,
}: CashflowEventRowProps): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  const isOwed = event.eventType === "income" && event.status === "late";
  const amount = isOwed ? getDisplayAmount(event) : event.amount;
  return (
    <ItemRow
      icon={event.eventType === "income" ? "briefcase" : getCategoryIcon(event.category)}
      title={event.name}
      badge={event.eventType === "transaction" ? undefined : getOccurrenceBadge(event)}
      caption={describeEvent(event, { today, showDate, formatAmount })}
      trailing={
        <EventAmount amount={amount} hideSign={hideSign} isOwed={isOwed} balance={balance} />
      }
      onPress={onPress && (() => onPress(event))}
    />
  );
}
