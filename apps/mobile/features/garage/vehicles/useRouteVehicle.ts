import type { Vehicle } from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";

import { useBudgetData } from "@/store";

/** Returns the vehicle that the route's `id` names, unless it has been deleted. */
export function useRouteVehicle(): Vehicle | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useBudgetData().vehicles.find((vehicle) => vehicle.id === id);
}
