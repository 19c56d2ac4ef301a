import type { CashflowEvent, TimelineEntry } from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow } from "@/components/ui";
import { CashflowEventRow, EventAmount } from "@/features/events";

interface CycleEntryRowProps extends TimelineEntry {
  onOpenEvent: (event: CashflowEvent) => void;
}

export function CycleEntryRow({ event, balance, onOpenEvent }: CycleEntryRowProps): ReactElement {
  if (event.eventType !== "balanceUpdate") {
    return <CashflowEventRow event={event} balance={balance} onPress={onOpenEvent} />;
  }
  return (
    <ItemRow
      icon="refresh"
      title={event.name}
      caption="Matched to your bank"
      trailing={<EventAmount amount={event.amount} balance={balance} />}
    />
  );
}
