import type { z } from "zod";

import {
  clampSetAside,
  RECORD_SCHEMAS,
  type BudgetRecord,
  type RecordType,
  type SetAside,
} from "../model";
import type { FieldValues } from "./documents";

interface FieldParser {
  name: string;
  schema: z.ZodType;
  resultsByValue: Map<unknown, z.ZodSafeParseResult<unknown>>;
}

/** Validates `fields` and applies the defaults. Returns null when a field is invalid. */
export type RecordReader = (
  type: RecordType,
  id: string,
  fields: FieldValues,
) => BudgetRecord | null;

function createFieldParsers(type: RecordType): FieldParser[] {
  return Object.entries<z.ZodType>(RECORD_SCHEMAS[type].shape).map(([name, schema]) => ({
    name,
    schema,
    resultsByValue: new Map(),
  }));
}

/**
 * Returns a reader for one batch of records. Dates, categories and vendors repeat across records,
 * so it parses each distinct value of a field once.
 */
export function createRecordReader(): RecordReader {
  const parsersByType: Partial<Record<RecordType, FieldParser[]>> = {};

  return (type, id, fields) => {
    const parsers = (parsersByType[type] ??= createFieldParsers(type));
    const record: FieldValues = { id };
    for (const { name, schema, resultsByValue } of parsers) {
      const value = fields[name];
      let result = resultsByValue.get(value);
      if (!result) {
        result = schema.safeParse(value);
        resultsByValue.set(value, result);
      }
      if (!result.success) {
        return null;
      }
      record[name] = result.data;
    }
    return type === "setAside" ? clampSetAside(record as SetAside) : (record as BudgetRecord);
  };
}
