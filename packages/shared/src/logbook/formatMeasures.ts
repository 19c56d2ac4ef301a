import { formatInteger } from "../money";

/** Returns "52,140 km". */
export function formatKm(distanceKm: number): string {
  return `${formatInteger(distanceKm)} km`;
}

/** Returns "70%" or "68.4%". */
export function formatBusinessPercent(percent: number): string {
  return `${Math.round(percent * 10) / 10}%`;
}
