import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChipGroup, DeletedRecordScreen, IconButton, Screen } from "@/components/ui";
import { useBudgetData } from "@/store";
import { spacing } from "@/theme";

import { FuelTab } from "./entries/FuelTab";
import { ServiceTab } from "./entries/ServiceTab";
import { LogbookTab } from "./logbook/LogbookTab";
import { useRouteVehicle } from "./vehicles/useRouteVehicle";
import { describeVehicle } from "./vehicles/vehicleForm";

const TAB_OPTIONS = [
  { value: "fuel", label: "Fuel", icon: "tachometer" },
  { value: "service", label: "Service", icon: "wrench" },
  { value: "logbook", label: "Logbook", icon: "book" },
] as const;

export function VehicleScreen(): ReactElement {
  const vehicle = useRouteVehicle();
  const hasActiveLogbook = useBudgetData().logbooks.some(
    ({ vehicleId, status }) => vehicleId === vehicle?.id && status === "active",
  );
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]["value"]>(
    hasActiveLogbook ? "logbook" : "fuel",
  );

  if (!vehicle) {
    return <DeletedRecordScreen title="Vehicle" />;
  }
  return (
    <Screen
      title={vehicle.name}
      subtitle={describeVehicle(vehicle) || undefined}
      isScrollable={false}
      actions={
        <IconButton
          icon="pencil"
          label="Edit vehicle"
          onPress={() => router.navigate(`/garage/${vehicle.id}/edit`)}
        />
      }
    >
      <View style={styles.tabs}>
        <ChipGroup label="Vehicle records" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      </View>
      {tab === "fuel" && <FuelTab vehicle={vehicle} />}
      {tab === "service" && <ServiceTab vehicle={vehicle} />}
      {tab === "logbook" && <LogbookTab vehicle={vehicle} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
