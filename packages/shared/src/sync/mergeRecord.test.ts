import fc from "fast-check";
import { expect, it } from "vitest";

import { createEmptyRecord } from "./documents";
import { mergeEdit } from "./mergeRecord";
import { formatTimestamp } from "./timestamps";

const EMPTY_RECORD = createEmptyRecord("bill", "rent");

it("gives the same record for any order and repetition of edits", () => {
  const fieldsArbitrary = fc.dictionary(
    fc.constantFrom("name", "amount", "isDeleted"),
    fc.integer(),
  );
  const editsArbitrary = fc
    .array(fieldsArbitrary)
    .map((writes) =>
      writes.map((fields, index) => ({ fields, timestamp: formatTimestamp(index, "a") })),
    );
  const ordersArbitrary = editsArbitrary.chain((edits) =>
    fc.tuple(
      fc.constant(edits),
      fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 }),
    ),
  );

  fc.assert(
    fc.property(ordersArbitrary, ([edits, shuffledEdits]) => {
      expect(shuffledEdits.reduce(mergeEdit, EMPTY_RECORD)).toEqual(
        edits.reduce(mergeEdit, EMPTY_RECORD),
      );
    }),
  );
});

it("breaks a tie by device id", () => {
  const edits = [
    { fields: { amount: 2 }, timestamp: formatTimestamp(5, "b") },
    { fields: { amount: 1 }, timestamp: formatTimestamp(5, "a") },
  ];

  const record = edits.reduce(mergeEdit, EMPTY_RECORD);

  expect(record.fields).toEqual({ amount: 2 });
});
