import {
  buildLogbookReport,
  formatDateRange,
  formatKm,
  GENERAL_INFORMATION_NOTICE,
  getIncomeYear,
  listLogbookConditions,
  type Logbook,
  type Vehicle,
} from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import {
  AppText,
  Button,
  Card,
  DeletedRecordScreen,
  Divider,
  ProgressBar,
  Screen,
  SpacedRow,
} from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { useRouteVehicle } from "../vehicles/useRouteVehicle";
import { BusinessUseHeadline } from "./BusinessUseHeadline";
import { FlaggedTripsNotice } from "./FlaggedTripsNotice";
import { IncomeYearSection } from "./IncomeYearSection";
import { LogbookActions } from "./LogbookActions";
import { LogbookExportSheet } from "./LogbookExportSheet";
import { useLogbookGate } from "./useLogbookGate";

const TITLE = "Logbook summary";

function DistanceLine({ label, distanceKm }: { label: string; distanceKm: number }): ReactElement {
  return (
    <SpacedRow accessible>
      <AppText color="secondary">{label}</AppText>
      <AppText variant="bodyStrong">{formatKm(distanceKm)}</AppText>
    </SpacedRow>
  );
}

function LogbookSummaryContent({
  vehicle,
  logbook,
}: {
  vehicle: Vehicle;
  logbook: Logbook;
}): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { isUnlocked, runIfUnlocked, paywall } = useLogbookGate();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const [isExporting, setIsExporting] = useState(false);
  const incomeYear = selectedYear ?? getIncomeYear(logbook.startDate);
  const report = useMemo(
    () => buildLogbookReport(budgetData, { vehicle, logbook, incomeYear, today }),
    [budgetData, vehicle, logbook, incomeYear, today],
  );
  const { summary, flaggedTripCount } = report;
  const canExport = flaggedTripCount === 0;

  return (
    <Screen
      title={TITLE}
      subtitle={formatDateRange(logbook)}
      footer={
        <Button
          icon={isUnlocked ? "share-alt" : "lock"}
          label="Export"
          isDisabled={!canExport}
          onPress={() => runIfUnlocked(() => setIsExporting(true))}
        />
      }
    >
      <FlaggedTripsNotice tripCount={flaggedTripCount} />
      <Card>
        <BusinessUseHeadline logbook={logbook} summary={summary} />
        <ProgressBar label="Business use" fraction={summary.businessPercent / 100} />
        <DistanceLine label="Business trips" distanceKm={summary.businessKm} />
        <DistanceLine label="Private trips" distanceKm={summary.privateKm} />
        <DistanceLine label="Unlogged (private)" distanceKm={summary.unloggedKm} />
        <Divider />
        <DistanceLine label="Opening reading" distanceKm={logbook.startOdo} />
        <DistanceLine
          label={logbook.endOdo === null ? "Latest reading" : "Closing reading"}
          distanceKm={summary.closingOdo}
        />
      </Card>
      <IncomeYearSection report={report} onSelectYear={setSelectedYear} />
      <LogbookActions report={report} runIfUnlocked={runIfUnlocked} />
      {[...listLogbookConditions(logbook), GENERAL_INFORMATION_NOTICE].map((note) => (
        <AppText key={note} variant="caption" color="muted">
          {note}
        </AppText>
      ))}
      {isExporting && canExport && (
        <LogbookExportSheet report={report} onClose={() => setIsExporting(false)} />
      )}
      {paywall}
    </Screen>
  );
}

export function LogbookSummaryScreen(): ReactElement {
  const { logbookId } = useLocalSearchParams<{ logbookId: string }>();
  const vehicle = useRouteVehicle();
  const { logbooks } = useBudgetData();
  const currentId = logbooks.find(({ id }) => id === logbookId)?.mergedIntoId ?? logbookId;
  const logbook = logbooks.find(
    ({ id, vehicleId }) => id === currentId && vehicleId === vehicle?.id,
  );

  return vehicle && logbook ? (
    <LogbookSummaryContent vehicle={vehicle} logbook={logbook} />
  ) : (
    <DeletedRecordScreen title={TITLE} />
  );
}
