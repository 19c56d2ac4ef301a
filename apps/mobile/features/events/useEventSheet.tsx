import type { CashflowEvent, IsoDate, Occurrence } from "@paytide/shared";
import { router } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";

import { BillOccurrenceSheet } from "@/features/bills";
import { PayOverrideSheet } from "@/features/payOverrides";

interface EventSheetOptions {
  /** The override sheet's chart reaches at least this date. */
  previewEndDate?: IsoDate;
}

interface EventSheetControls {
  /** Opens the sheet of a pay or bill, or the screen of a transaction. */
  openEvent: (event: CashflowEvent) => void;
  /** Render it once and outside any virtualised list, whose rows are recycled. */
  eventSheet: ReactElement;
}

export function useEventSheet({ previewEndDate }: EventSheetOptions = {}): EventSheetControls {
  const [occurrence, setOccurrence] = useState<Occurrence | null>(null);
  const closeSheet = useCallback(() => setOccurrence(null), []);

  const openEvent = useCallback((event: CashflowEvent) => {
    if (event.eventType === "transaction") {
      router.navigate({ pathname: "/transaction/[id]", params: { id: event.id } });
    } else {
      setOccurrence(event);
    }
  }, []);

  const eventSheet = (
    <>
      {occurrence?.eventType === "income" && (
        <PayOverrideSheet
          occurrenceId={occurrence.id}
          previewEndDate={previewEndDate}
          onClose={closeSheet}
        />
      )}
      {occurrence?.eventType === "bill" && (
        <BillOccurrenceSheet occurrenceId={occurrence.id} onClose={closeSheet} />
      )}
    </>
  );
  return { openEvent, eventSheet };
}
