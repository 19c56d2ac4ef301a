import type { BillEvent, CashflowEvent, IncomeEvent, Occurrence } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ItemRow, RowGroup, Section, usePagedItems } from "@/components/ui";
import { CashflowEventRow } from "@/features/events";

const INITIAL_LATE_EVENT_COUNT = 4;

interface EventSectionProps<Event> {
  events: readonly Event[];
  onOpenEvent: (event: CashflowEvent) => void;
}

export function LateEventsSection({
  events,
  onOpenEvent,
}: EventSectionProps<Occurrence>): ReactElement | null {
  const { visibleItems, showMoreButton } = usePagedItems(events, INITIAL_LATE_EVENT_COUNT);
  return events.length === 0 ? null : (
    <Section title="Needs a look">
      <RowGroup>
        {visibleItems.map((event) => (
          <CashflowEventRow key={event.id} showDate event={event} onPress={onOpenEvent} />
        ))}
      </RowGroup>
      {showMoreButton}
    </Section>
  );
}

export function ExpectedIncomeSection({
  event,
  onOpenEvent,
}: {
  event: IncomeEvent;
  onOpenEvent: (event: CashflowEvent) => void;
}): ReactElement {
  return (
    <Section
      title="Expected income"
      action={{
        label: "See all",
        accessibilityLabel: "See all income",
        onPress: () => router.navigate("/income"),
      }}
    >
      <RowGroup>
        <CashflowEventRow showDate event={event} onPress={onOpenEvent} />
      </RowGroup>
    </Section>
  );
}

export function NextBillsSection({
  events,
  onOpenEvent,
}: EventSectionProps<BillEvent>): ReactElement {
  return (
    <Section
      title="Next bills"
      action={{
        label: "See all",
        accessibilityLabel: "See all bills",
        onPress: () => router.navigate("/bills"),
      }}
    >
      <RowGroup>
        {events.map((event) => (
          <CashflowEventRow key={event.id} showDate hideSign event={event} onPress={onOpenEvent} />
        ))}
        {events.length === 0 && (
          <ItemRow
            hasChevron
            icon="file-text-o"
            title="Add a bill"
            caption="Rent, power, phone or a subscription"
            onPress={() => router.navigate("/bill/new")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
