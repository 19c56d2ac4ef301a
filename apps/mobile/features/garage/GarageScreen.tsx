import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState, IconButton, Screen } from "@/components/ui";
import { useBudgetData } from "@/store";

import { VehicleCard } from "./vehicles/VehicleCard";

const ADD_ACTION = { label: "Add a vehicle", onPress: () => router.navigate("/garage/new") };

export function GarageScreen(): ReactElement {
  const { vehicles } = useBudgetData();

  return (
    <Screen
      title="Garage"
      actions={vehicles.length > 0 && <IconButton icon="plus" {...ADD_ACTION} />}
    >
      {vehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
      {vehicles.length === 0 && (
        <EmptyState
          icon="car"
          title="See what your car really costs"
          message="Track fuel and servicing, and keep a 12-week logbook for tax time."
          action={ADD_ACTION}
        />
      )}
    </Screen>
  );
}
