import isEqual from "fast-deep-equal";

/** Returns the entries of `fields` that are defined and differ from those of `record`. */
export function pickChangedFields<Fields extends object>(
  record: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== undefined && !isEqual(fields[name], record[name])) {
      changedFields[name] = fields[name];
    }
  }
  return changedFields;
}
