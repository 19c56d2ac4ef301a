import { isLogbookDue, listVehicleLogbooks } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ItemRow, RowGroup, Section } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { getLogbookBadge } from "./logbookDisplay";

/** Home's shortcut to each active logbook, which needs an entry on most days for 12 weeks. */
export function ActiveLogbooksSection(): ReactElement | null {
  const { vehicles, logbooks } = useBudgetData();
  const today = useToday();
  const rows = vehicles.flatMap((vehicle) => {
    const [logbook] = listVehicleLogbooks(logbooks, vehicle.id);
    return logbook?.status === "active" ? [{ vehicle, logbook }] : [];
  });

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="Logbook">
      <RowGroup>
        {rows.map(({ vehicle, logbook }) => (
          <ItemRow
            key={logbook.id}
            icon="car"
            title={vehicle.name}
            badge={getLogbookBadge(logbook, today)}
            caption={
              isLogbookDue(logbook, today) ? "Enter the closing reading" : "Add your work trips"
            }
            hasChevron
            onPress={() => router.navigate(`/garage/${vehicle.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
