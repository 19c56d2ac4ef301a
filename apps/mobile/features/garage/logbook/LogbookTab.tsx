import { formatDateRange, listVehicleLogbooks, type Vehicle } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SelectInput } from "@/components/forms";
import { EmptyState, Notice } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";
import { spacing } from "@/theme";

import { getLogbookBadge } from "./logbookDisplay";
import { PeriodSheet } from "./PeriodSheet";
import { TripList } from "./TripList";
import { useLogbookGate } from "./useLogbookGate";

export function LogbookTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const logbooks = listVehicleLogbooks(useBudgetData().logbooks, vehicle.id);
  const today = useToday();
  const { isUnlocked, openPaywall, runIfUnlocked, paywall } = useLogbookGate();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const logbook = logbooks.find(({ id }) => id === selectedId) ?? logbooks[0];
  const hasActiveLogbook = logbooks.some(({ status }) => status === "active");
  const options = logbooks.map((option) => ({
    value: option.id,
    label: formatDateRange(option),
    caption: getLogbookBadge(option, today).label,
  }));

  function startLogbook(): void {
    setSelectedId(null);
    runIfUnlocked(() => setIsStarting(true));
  }

  const header = (
    <>
      {!isUnlocked && (
        <Notice
          icon="lock"
          message="Your logbook is safe, and view-only without Plus."
          action={{ label: "Renew", onPress: openPaywall }}
        />
      )}
      {logbooks.length > 1 && (
        <SelectInput
          label="Period"
          options={options}
          value={logbook?.id ?? null}
          onChange={setSelectedId}
        />
      )}
    </>
  );

  return (
    <>
      {logbook ? (
        <TripList
          logbook={logbook}
          header={header}
          startAction={hasActiveLogbook ? null : { label: "New logbook", onPress: startLogbook }}
          runIfUnlocked={runIfUnlocked}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.introduction}>
          <EmptyState
            icon="book"
            title="A logbook for tax time"
            message="Log your work trips to find the share of car costs you can claim. It's for cars that carry under one tonne and fewer than nine passengers."
            action={{
              label: isUnlocked ? "Start a logbook" : "Start a logbook with Plus",
              onPress: startLogbook,
            }}
          />
        </ScrollView>
      )}
      {isStarting && (
        <PeriodSheet
          mode="start"
          vehicleId={vehicle.id}
          trips={[]}
          onClose={() => setIsStarting(false)}
        />
      )}
      {paywall}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
