import type { CashflowEvent } from "@paytide/shared";
import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Divider, ItemRow, TextButton } from "@/components/ui";
import { CashflowEventRow } from "@/features/events";
import { spacing } from "@/theme";

/** Bounds the rows that are rendered for each day that a drag crosses. */
const COLLAPSED_EVENT_COUNT = 4;

interface SelectedDayEventsProps {
  events: readonly CashflowEvent[];
  onOpenEvent: (event: CashflowEvent) => void;
}

export function SelectedDayEvents({ events, onOpenEvent }: SelectedDayEventsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  const hiddenCount = events.length - visibleEvents.length;

  return (
    <Column style={styles.list}>
      {events.length === 0 && (
        <>
          <Divider />
          <ItemRow
            icon="hand-pointer-o"
            iconColor="muted"
            title="Nothing in or out"
            titleColor="secondary"
            caption="Touch the chart to see another day"
          />
        </>
      )}
      {visibleEvents.map((event) => (
        <Fragment key={event.id}>
          <Divider />
          <CashflowEventRow event={event} onPress={onOpenEvent} />
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <TextButton label={`Show ${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The last row's own padding replaces most of the card's.
  list: { marginBottom: -spacing.md },
});
