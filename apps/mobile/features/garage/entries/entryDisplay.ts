import {
  formatDateRange,
  formatKm,
  type FuelEntry,
  type FuelRates,
  type IsoDate,
  type VehicleEntry,
} from "@paytide/shared";

import type { BadgeProps } from "@/components/ui";

export function formatEntryCaption({ date, odometer }: VehicleEntry, today: IsoDate): string {
  return `${formatDateRange({ startDate: date, endDate: date }, today)} · ${formatKm(odometer)}`;
}

export function formatEconomy({ litresPer100Km }: FuelRates): string {
  return `${litresPer100Km.toFixed(1)} L/100 km`;
}

/** `rates` are those of the interval that `entry` ends. */
export function getFuelBadge(
  entry: FuelEntry,
  rates: FuelRates | undefined,
): BadgeProps | undefined {
  if (rates) {
    return { label: formatEconomy(rates) };
  }
  return entry.isFullTank ? undefined : { label: "Part fill", tone: "neutral" };
}
