import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { Button, DeletedRecordScreen, IconButton, Notice, Row, Screen } from "@/components/ui";
import {
  NextOccurrenceCard,
  OccurrenceSection,
  SourceActions,
  useSourceOccurrences,
} from "@/features/schedules";
import { useBudgetData } from "@/store";

import { BillOccurrenceSheet, type BillOccurrenceSelection } from "./BillOccurrenceSheet";
import { BillTermsCard } from "./BillTermsCard";

export function BillScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const bill = useBudgetData().bills.find((record) => record.id === id);
  const { next, upcoming, recent } = useSourceOccurrences(id);
  const [selection, setSelection] = useState<BillOccurrenceSelection | null>(null);
  if (!bill) {
    return <DeletedRecordScreen title="Bill" />;
  }

  function openOccurrence(
    occurrenceId: string,
    initialStatus?: BillOccurrenceSelection["initialStatus"],
  ): void {
    setSelection({ occurrenceId, initialStatus });
  }

  return (
    <Screen
      title={bill.name}
      actions={
        <IconButton
          icon="pencil"
          label="Edit bill"
          onPress={() => router.navigate(`/bill/${id}/edit`)}
        />
      }
    >
      {!bill.active && (
        <Notice
          tone="amber"
          icon="pause"
          title="Paused"
          message="It's left out of your forecast until you resume it."
        />
      )}
      {bill.active && !next && <Notice tone="green" icon="check" message="Nothing more to pay." />}
      {next && (
        <NextOccurrenceCard label="Due" occurrence={next}>
          <Button icon="check" label="Mark paid" onPress={() => openOccurrence(next.id)} />
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              label="Change this one"
              onPress={() => openOccurrence(next.id, "due")}
            />
            <Button
              fill
              variant="outline"
              label="Skip"
              onPress={() => openOccurrence(next.id, "skipped")}
            />
          </Row>
        </NextOccurrenceCard>
      )}
      <BillTermsCard bill={bill} />
      {(bill.frequency !== "once" || !next) && (
        <OccurrenceSection title="Coming up" occurrences={upcoming} onSelect={openOccurrence} />
      )}
      <OccurrenceSection title="Recent" occurrences={recent} onSelect={openOccurrence} />
      <SourceActions recordType="bill" source={bill} />
      {selection && <BillOccurrenceSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}
