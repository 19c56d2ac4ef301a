import { selectSourceData } from "@paytide/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { DeletedRecordScreen, IconButton, Notice, Screen } from "@/components/ui";
import { PayOverrideSheet } from "@/features/payOverrides";
import { OccurrenceSection, SourceActions, useSourceOccurrences } from "@/features/schedules";
import { useBudgetData } from "@/store";

import { IncomeTermsCard } from "./IncomeTermsCard";
import { NextPayCard } from "./NextPayCard";
import { RosterCalendar } from "./RosterCalendar";

export function IncomeSourceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const budgetData = useBudgetData();
  const source = budgetData.incomeSources.find((record) => record.id === id);
  const { next, upcoming, recent } = useSourceOccurrences(id);
  const [occurrenceId, setOccurrenceId] = useState<string | null>(null);
  if (!source) {
    return <DeletedRecordScreen title="Income" />;
  }

  return (
    <Screen
      title={source.name}
      actions={
        <IconButton
          icon="pencil"
          label="Edit income"
          onPress={() => router.navigate(`/income/${id}/edit`)}
        />
      }
    >
      {!source.active && (
        <Notice
          tone="amber"
          icon="pause"
          title="Paused"
          message={
            next
              ? "Only pay for shifts you've already worked is still to come."
              : "It's left out of your forecast until you resume it."
          }
        />
      )}
      {source.active && !next && <Notice icon="check" message="Nothing more is expected." />}
      {next?.eventType === "income" && (
        <NextPayCard pay={next} onChange={() => setOccurrenceId(next.id)} />
      )}
      {source.frequency === "roster" && next && (
        <RosterCalendar budgetData={selectSourceData(budgetData, id)} />
      )}
      <IncomeTermsCard source={source} />
      {(source.frequency !== "once" || !next) && (
        <OccurrenceSection title="Coming up" occurrences={upcoming} onSelect={setOccurrenceId} />
      )}
      <OccurrenceSection title="Recent" occurrences={recent} onSelect={setOccurrenceId} />
      <SourceActions recordType="incomeSource" source={source} />
      {occurrenceId !== null && (
        <PayOverrideSheet occurrenceId={occurrenceId} onClose={() => setOccurrenceId(null)} />
      )}
    </Screen>
  );
}
