import {
  computeFuelEconomy,
  formatInteger,
  getLatestOdometer,
  getLogbookWeekNumber,
  listVehicleEntries,
  listVehicleLogbooks,
  LOGBOOK_WEEK_COUNT,
  type Vehicle,
} from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import {
  AppText,
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  IconCircle,
  ProgressBar,
  Row,
  SpacedRow,
  useFormatAmount,
} from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { getLogbookBadge } from "../logbook/logbookDisplay";
import { describeVehicle } from "./vehicleForm";

function VehicleFigure({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <Column>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="subtitle" color={value === null ? "muted" : "text"}>
        {value ?? "–"}
      </AppText>
    </Column>
  );
}

export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const odometer = getLatestOdometer(budgetData, vehicle.id);
  const { average } = computeFuelEconomy(listVehicleEntries(budgetData.fuelEntries, vehicle.id));
  const [logbook] = listVehicleLogbooks(budgetData.logbooks, vehicle.id);

  return (
    <Card onPress={() => router.navigate(`/garage/${vehicle.id}`)}>
      <Row gap="md">
        <IconCircle name="car" size={44} />
        <Column fill>
          <AppText variant="heading">{vehicle.name}</AppText>
          <AppText variant="caption" color="muted">
            {describeVehicle(vehicle) || vehicle.fuelType}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={12} color="muted" />
      </Row>
      <SpacedRow>
        <VehicleFigure
          label="Odometer"
          value={odometer === null ? null : formatInteger(odometer)}
        />
        <VehicleFigure label="L/100 km" value={average && average.litresPer100Km.toFixed(1)} />
        <VehicleFigure
          label="Fuel per km"
          value={average && formatAmount(Math.round(average.centsPerKm))}
        />
      </SpacedRow>
      {logbook && (
        <>
          <Divider />
          <SpacedRow>
            <AppText variant="label" color="secondary">
              Logbook
            </AppText>
            <Badge {...getLogbookBadge(logbook, today)} />
          </SpacedRow>
        </>
      )}
      {logbook?.status === "active" && (
        <ProgressBar
          label="Logbook progress"
          fraction={getLogbookWeekNumber(logbook, today) / LOGBOOK_WEEK_COUNT}
        />
      )}
    </Card>
  );
}
