import type { SelectOption } from "@/components/ui";

const AUSTRALIAN_TIME_ZONES: SelectOption<string>[] = [
  { value: "Australia/Sydney", label: "Sydney", caption: "NSW and ACT" },
  { value: "Australia/Melbourne", label: "Melbourne", caption: "Victoria" },
  { value: "Australia/Brisbane", label: "Brisbane", caption: "Queensland" },
  { value: "Australia/Perth", label: "Perth", caption: "Western Australia" },
  { value: "Australia/Adelaide", label: "Adelaide", caption: "South Australia and Broken Hill" },
  { value: "Australia/Hobart", label: "Hobart", caption: "Tasmania" },
  { value: "Australia/Darwin", label: "Darwin", caption: "Northern Territory" },
];

/** "Pacific/Port_Moresby" gives "Port Moresby". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, "").replaceAll("_", " ");
}

/** Returns Australia's zones, followed by those of `extraTimeZones` that are not among them. */
export function listTimeZoneOptions(extraTimeZones: string[]): SelectOption<string>[] {
  const extraOptions = [...new Set(extraTimeZones)]
    .filter((timeZone) => !AUSTRALIAN_TIME_ZONES.some(({ value }) => value === timeZone))
    .map((timeZone) => ({ value: timeZone, label: formatTimeZone(timeZone) }));
  return [...AUSTRALIAN_TIME_ZONES, ...extraOptions];
}
