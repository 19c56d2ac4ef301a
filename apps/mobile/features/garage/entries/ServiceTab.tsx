import {
  formatKm,
  getIncomeYear,
  getKmSinceService,
  listVehicleEntries,
  sumYearCosts,
  type ServiceEntry,
  type Vehicle,
} from "@paytide/shared";
import { useMemo, useState, type ReactElement } from "react";

import { StatCard, StatRow, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { formatEntryCaption } from "./entryDisplay";
import { EntryList } from "./EntryList";
import { ServiceSheet } from "./ServiceSheet";

const EMPTY_STATE = {
  icon: "wrench",
  title: "No services yet",
  message: "Keep services, tyres and repairs in one history, ready for tax time or a buyer.",
} as const;

function ServiceFigures({ vehicleId }: { vehicleId: string }): ReactElement {
  const budgetData = useBudgetData();
  const formatAmount = useFormatAmount();
  const incomeYear = getIncomeYear(useToday());
  const yearCost = sumYearCosts(budgetData.serviceEntries, { vehicleId, incomeYear });

  return (
    <StatRow>
      <StatCard label="Spent this FY" value={formatAmount(yearCost)} />
      <StatCard label="Since serviced" value={formatKm(getKmSinceService(budgetData, vehicleId))} />
    </StatRow>
  );
}

export function ServiceTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { serviceEntries } = useBudgetData();
  const today = useToday();
  const [sheet, setSheet] = useState<{ entry?: ServiceEntry } | null>(null);
  const entries = useMemo(
    () => listVehicleEntries(serviceEntries, vehicle.id),
    [serviceEntries, vehicle.id],
  );

  return (
    <>
      <EntryList
        entries={entries}
        header={<ServiceFigures vehicleId={vehicle.id} />}
        emptyState={EMPTY_STATE}
        addLabel="Add service"
        describeEntry={(entry) => ({
          title: entry.notes || "Service",
          caption: formatEntryCaption(entry, today),
        })}
        onOpen={(entry) => setSheet({ entry })}
      />
      {sheet && (
        <ServiceSheet
          vehicle={vehicle}
          entry={sheet.entry}
          entries={entries}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
