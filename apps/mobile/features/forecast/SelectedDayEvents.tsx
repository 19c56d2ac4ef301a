import type { CashflowEvent } from "@paytide/shared";
import { Fragment, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, Divider, ItemRow, usePagedItems } from "@/components/ui";
import { CashflowEventRow } from "@/features/events";
import { spacing } from "@/theme";

/** Bounds the rows that are rendered for each day that a drag crosses. */
const COLLAPSED_EVENT_COUNT = 4;

interface SelectedDayEventsProps {
  events: readonly CashflowEvent[];
  onOpenEvent: (event: CashflowEvent) => void;
}

export function SelectedDayEvents({ events, onOpenEvent }: SelectedDayEventsProps): ReactElement {
  const { visibleItems, showMoreButton } = usePagedItems(events, COLLAPSED_EVENT_COUNT);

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
      {visibleItems.map((event) => (
        <Fragment key={event.id}>
          <Divider />
          <CashflowEventRow event={event} onPress={onOpenEvent} />
        </Fragment>
      ))}
      {showMoreButton}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The last row's own padding replaces most of the card's.
  list: { marginBottom: -spacing.md },
});
