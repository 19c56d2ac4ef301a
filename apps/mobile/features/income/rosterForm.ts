import {
  addDays,
  countDaysBetween,
  countPatternDays,
  formatCentsForInput,
  incomeSourceSchema,
  isoDateSchema,
  listRosterBlocks,
  rosterBlockSchema,
  rosterPayFrequencySchema,
  type IncomeTerms,
  type IsoDate,
} from "@paytide/shared";
import { z } from "zod";

import { integerTextSchema, positiveAmountTextSchema } from "@/components/forms/formSchemas";

const blockValuesSchema = z.object({
  onDays: integerTextSchema.pipe(rosterBlockSchema.shape.onDays),
  offDays: integerTextSchema.pipe(rosterBlockSchema.shape.offDays),
  ratePerShift: positiveAmountTextSchema,
});
export type RosterBlockValues = z.input<typeof blockValuesSchema>;

/** An empty rate parses to null, which selects the first block's rate. */
const extraBlockValuesSchema = blockValuesSchema.extend({
  ratePerShift: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(positiveAmountTextSchema.nullable()),
});

export const rosterValuesSchema = z.object({
  firstBlock: blockValuesSchema,
  extraBlocks: z.array(extraBlockValuesSchema),
  startDate: z.string().nullable().pipe(isoDateSchema),
  savedStartDate: z.string().nullable(),
  firstShiftDate: isoDateSchema.nullable(),
  payFrequency: rosterPayFrequencySchema,
  payLagDays: integerTextSchema.pipe(incomeSourceSchema.shape.payLagDays.unwrap()),
});
export type RosterValues = z.input<typeof rosterValuesSchema>;
type ParsedRoster = z.output<typeof rosterValuesSchema>;

export const NEW_ROSTER_VALUES: RosterValues = {
  firstBlock: { onDays: "14", offDays: "7", ratePerShift: "" },
  extraBlocks: [],
  startDate: null,
  savedStartDate: null,
  firstShiftDate: null,
  payFrequency: "fortnightly",
  payLagDays: "1",
};

/** Shows the start of the cycle under way, so that a new pattern counts from a date the user knows. */
export function buildRosterValues(terms: IncomeTerms, today: IsoDate): RosterValues {
  const savedStartDate = terms.rosterStartDate ?? terms.anchorDate;
  const elapsedDayCount = Math.max(0, countDaysBetween(savedStartDate, today));
  const [firstBlock = NEW_ROSTER_VALUES.firstBlock, ...extraBlocks] = listRosterBlocks(terms).map(
    ({ onDays, offDays, ratePerShift }, index) => ({
      onDays: String(onDays),
      offDays: String(offDays),
      ratePerShift:
        index > 0 && ratePerShift === terms.ratePerShift ? "" : formatCentsForInput(ratePerShift),
    }),
  );
  return {
    firstBlock,
    extraBlocks,
    startDate: addDays(
      savedStartDate,
      elapsedDayCount - (elapsedDayCount % countPatternDays(terms)),
    ),
    savedStartDate,
    firstShiftDate: terms.firstShiftDate,
    payFrequency: terms.payFrequency,
    payLagDays: String(terms.payLagDays),
  };
}

/** Returns `terms` with the roster. The saved start date stays when it gives the same shifts. */
export function applyRoster(terms: IncomeTerms, roster: ParsedRoster): IncomeTerms {
  const { firstBlock, extraBlocks, startDate, savedStartDate, ...otherFields } = roster;
  const rosterTerms: IncomeTerms = {
    ...terms,
    ...otherFields,
    rosterOnDays: firstBlock.onDays,
    rosterOffDays: firstBlock.offDays,
    ratePerShift: firstBlock.ratePerShift,
    extraRosterBlocks: extraBlocks.map((block) => ({
      ...block,
      ratePerShift: block.ratePerShift ?? firstBlock.ratePerShift,
    })),
  };
  const hasSameShifts =
    savedStartDate !== null &&
    countDaysBetween(savedStartDate, startDate) % countPatternDays(rosterTerms) === 0;
  return { ...rosterTerms, rosterStartDate: hasSameShifts ? savedStartDate : startDate };
}
