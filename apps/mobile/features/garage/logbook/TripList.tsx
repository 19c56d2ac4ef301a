import {
  computeLogbookSummary,
  flagTrips,
  isLogbookDue,
  listLogbookTrips,
  listLogbookWeeks,
  type Logbook,
  type Trip,
} from "@paytide/shared";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";

import { Button, Column, GroupedList, Notice, type ButtonAction } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { TabFooter } from "../TabFooter";
import { FlaggedTripsNotice } from "./FlaggedTripsNotice";
import { groupTrips } from "./logbookDisplay";
import { openLogbookSummary } from "./openLogbookSummary";
import { PeriodSheet } from "./PeriodSheet";
import { ProgressCard } from "./ProgressCard";
import { TripRow } from "./TripRow";
import { TripSheet } from "./TripSheet";

interface TripListProps {
  logbook: Logbook;
  /** Shown above the progress card. */
  header: ReactNode;
  /** Null while the vehicle has an active logbook. */
  startAction: ButtonAction | null;
  runIfUnlocked: (action: () => void) => void;
}

/** One logbook: its progress, its trips by week and its main actions. */
export function TripList({
  logbook,
  header,
  startAction,
  runIfUnlocked,
}: TripListProps): ReactElement {
  const { logbooks, trips: allTrips } = useBudgetData();
  const isDue = isLogbookDue(logbook, useToday());
  const isComplete = logbook.status === "complete";
  const [tripSheet, setTripSheet] = useState<{ trip?: Trip } | null>(null);
  const [isCompleting, setIsCompleting] = useState(false);

  const { trips, violations, weeks, groups } = useMemo(() => {
    const trips = listLogbookTrips({ logbooks, trips: allTrips }, logbook.id);
    const violations = flagTrips(logbook, trips);
    const weeks = listLogbookWeeks(logbook, trips);
    const flaggedTrips = trips.filter(({ id }) => violations.has(id));
    return { trips, violations, weeks, groups: groupTrips(weeks, flaggedTrips) };
  }, [logbook, logbooks, allTrips]);

  function openTrip(trip?: Trip): void {
    runIfUnlocked(() => setTripSheet({ trip }));
  }

  /** Returns the step that follows the logging of trips, once it is available. */
  function getNextAction(): ButtonAction | null {
    if (isDue) {
      return { label: "Complete", onPress: () => runIfUnlocked(() => setIsCompleting(true)) };
    }
    return isComplete
      ? { label: "Export", onPress: () => openLogbookSummary(logbook) }
      : startAction;
  }
  const nextAction = getNextAction();

  return (
    <>
      <GroupedList
        groups={groups}
        getItemKey={(trip) => trip.id}
        renderItem={(trip) => (
          <TripRow
            trip={trip}
            warning={violations.get(trip.id)?.message}
            onPress={() => openTrip(trip)}
          />
        )}
        header={
          <Column gap="md">
            {header}
            <FlaggedTripsNotice tripCount={violations.size} />
            <ProgressCard
              logbook={logbook}
              summary={computeLogbookSummary(logbook, trips)}
              weeks={weeks}
            />
            {isComplete && startAction && (
              <Notice
                message="Good for five income years, unless your driving changes."
                action={startAction}
              />
            )}
            {trips.length === 0 && (
              <Notice
                icon="road"
                title="No trips yet"
                message="Add each work trip when it ends. Driving you don't log counts as private, and so does most travel between home and your usual workplace."
              />
            )}
          </Column>
        }
      />
      <TabFooter>
        <Button
          fill
          icon="plus"
          label="Add trip"
          variant={nextAction ? "secondary" : "primary"}
          onPress={() => openTrip()}
        />
        {nextAction && <Button fill {...nextAction} />}
      </TabFooter>
      {tripSheet && (
        <TripSheet
          logbook={logbook}
          trips={trips}
          trip={tripSheet.trip}
          onClose={() => setTripSheet(null)}
        />
      )}
      {isCompleting && (
        <PeriodSheet
          mode="complete"
          vehicleId={logbook.vehicleId}
          logbook={logbook}
          trips={trips}
          onClose={() => setIsCompleting(false)}
        />
      )}
    </>
  );
}
