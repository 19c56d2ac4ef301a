import {
  computeFuelEconomy,
  listVehicleEntries,
  type FuelEntry,
  type Vehicle,
} from "@paytide/shared";
import { useMemo, useState, type ReactElement } from "react";

import { useBudgetData, useToday } from "@/store";

import { EconomyCard } from "./EconomyCard";
import { formatEntryCaption, getFuelBadge } from "./entryDisplay";
import { EntryList } from "./EntryList";
import { FuelSheet } from "./FuelSheet";

const EMPTY_STATE = {
  icon: "tachometer",
  title: "No fill-ups yet",
  message: "Log two full tanks to see your litres per 100 km and what each kilometre costs.",
} as const;

export function FuelTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { fuelEntries } = useBudgetData();
  const today = useToday();
  const [sheet, setSheet] = useState<{ entry?: FuelEntry } | null>(null);
  const entries = useMemo(
    () => listVehicleEntries(fuelEntries, vehicle.id),
    [fuelEntries, vehicle.id],
  );
  const economy = useMemo(() => computeFuelEconomy(entries), [entries]);

  return (
    <>
      <EntryList
        entries={entries}
        header={<EconomyCard {...economy} />}
        emptyState={EMPTY_STATE}
        addLabel="Add fill-up"
        describeEntry={(entry) => ({
          title: `${entry.litres} L`,
          caption: formatEntryCaption(entry, today),
          badge: getFuelBadge(
            entry,
            economy.intervals.find(({ entryId }) => entryId === entry.id),
          ),
        })}
        onOpen={(entry) => setSheet({ entry })}
      />
      {sheet && (
        <FuelSheet
          vehicle={vehicle}
          entry={sheet.entry}
          entries={entries}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
