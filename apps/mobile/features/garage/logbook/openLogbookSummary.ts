import type { Logbook } from "@paytide/shared";
import { router } from "expo-router";

export function openLogbookSummary({ id, vehicleId }: Logbook): void {
  router.navigate(`/garage/${vehicleId}/logbook/${id}`);
}
