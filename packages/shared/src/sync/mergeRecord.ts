import type { Edit } from "./applyEditsContract";
import type { TimestampedFields } from "./documents";

/** Keeps the later write of each field. Returns `record` itself when `incoming` has none. */
export function mergeRecord<Target extends TimestampedFields>(
  record: Target,
  incoming: TimestampedFields,
): Target {
  const laterTimestamps = Object.entries(incoming.fieldTimestamps).filter(
    ([name, timestamp]) => timestamp > (record.fieldTimestamps[name] ?? ""),
  );
  if (laterTimestamps.length === 0) {
    return record;
  }
  const laterFields = laterTimestamps.map(([name]) => [name, incoming.fields[name]]);
  return {
    ...record,
    fields: { ...record.fields, ...Object.fromEntries(laterFields) },
    fieldTimestamps: { ...record.fieldTimestamps, ...Object.fromEntries(laterTimestamps) },
  };
}

export function mergeEdit<Target extends TimestampedFields>(
  record: Target,
  { fields, timestamp }: Pick<Edit, "fields" | "timestamp">,
): Target {
  const fieldTimestamps = Object.fromEntries(Object.keys(fields).map((name) => [name, timestamp]));
  return mergeRecord(record, { fields, fieldTimestamps });
}
