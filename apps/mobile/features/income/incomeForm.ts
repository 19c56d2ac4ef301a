import {
  buildScheduleFields,
  buildScheduleValues,
  EMPTY_SCHEDULE_VALUES,
  END_DATE_ISSUE,
  formatCentsForInput,
  getDayOfMonth,
  incomeFrequencySchema,
  incomeSourceSchema,
  LAST_DAY_OF_MONTH,
  LIMITS,
  nameSchema,
  restoreSavedAnchor,
  scheduleValuesSchema,
  type IncomeTerms,
  type IsoDate,
} from "@paytide/shared";
import { z } from "zod";

import { positiveAmountTextSchema } from "@/components/forms/formSchemas";

import {
  applyRoster,
  buildRosterValues,
  NEW_ROSTER_VALUES,
  rosterValuesSchema,
  type RosterValues,
} from "./rosterForm";

const MID_MONTH_DAY = 15;

const commonValuesSchema = scheduleValuesSchema.extend({ name: nameSchema });

const regularValuesSchema = commonValuesSchema.extend({
  amount: positiveAmountTextSchema,
  frequency: incomeFrequencySchema.exclude(["roster", "once"]),
  firstPayDay: z.number(),
  secondPayDay: z.number(),
});

/** Each type validates only the fields that it shows. */
const incomeValuesSchema = z.discriminatedUnion("incomeType", [
  regularValuesSchema
    .extend({ incomeType: z.literal("regular") })
    .refine(
      (values) => values.frequency !== "twiceMonthly" || values.firstPayDay !== values.secondPayDay,
      {
        path: ["secondPayDay"],
        message: "Choose two different days.",
      },
    ),
  commonValuesSchema.extend({ incomeType: z.literal("roster"), roster: rosterValuesSchema }),
  commonValuesSchema.extend({ incomeType: z.literal("once"), amount: positiveAmountTextSchema }),
]);
type ParsedIncome = z.output<typeof incomeValuesSchema>;

/** Holds the values of every type, so that switching type loses no input. */
export interface IncomeFormValues extends z.input<typeof regularValuesSchema> {
  incomeType: ParsedIncome["incomeType"];
  roster: RosterValues;
}
export type IncomeFormFields = Omit<IncomeTerms, "active">;

/** Parses the form's values into the fields of an income source record. */
export const incomeFormSchema = z
  .transform((values: IncomeFormValues): z.input<typeof incomeValuesSchema> => values)
  .pipe(incomeValuesSchema)
  .transform((values): IncomeFormFields => {
    const { active, ...fields } = restoreSavedAnchor(buildIncomeTerms(values), values);
    return fields;
  })
  // A roster's last shift can precede its first pay.
  .refine(
    ({ frequency, endDate, anchorDate }) =>
      frequency === "roster" || endDate === null || endDate >= anchorDate,
    END_DATE_ISSUE,
  )
  .refine(
    ({ firstShiftDate, endDate }) =>
      firstShiftDate === null || endDate === null || endDate >= firstShiftDate,
    { path: ["endDate"], message: "Choose a date on or after the job starts." },
  );

export function buildIncomeFormValues(
  source: IncomeTerms | undefined,
  today: IsoDate,
): IncomeFormValues {
  const values: IncomeFormValues = {
    ...(source ? buildScheduleValues(source, today) : EMPTY_SCHEDULE_VALUES),
    incomeType: "regular",
    name: source?.name ?? "",
    amount: source?.amount ? formatCentsForInput(source.amount) : "",
    frequency: "fortnightly",
    firstPayDay: source?.frequency === "twiceMonthly" ? getDayOfMonth(source) : MID_MONTH_DAY,
    secondPayDay: source?.secondDayOfMonth ?? LAST_DAY_OF_MONTH,
    roster: NEW_ROSTER_VALUES,
  };
  if (!source) {
    return values;
  }
  switch (source.frequency) {
    case "roster":
      return { ...values, incomeType: "roster", roster: buildRosterValues(source, today) };
    case "once":
      return { ...values, incomeType: "once" };
    default:
      return { ...values, frequency: source.frequency };
  }
}

/** Returns the type that a new income starts with: one-off for a budget that has mostly invoices. */
export function getDefaultIncomeType(
  sources: readonly IncomeTerms[],
): IncomeFormValues["incomeType"] {
  const oneOffCount = sources.filter(({ frequency }) => frequency === "once").length;
  return oneOffCount > sources.length / 2 ? "once" : "regular";
}

export function hasPayAmount({ incomeType, amount, roster }: IncomeFormValues): boolean {
  return (incomeType === "roster" ? roster.firstBlock.ratePerShift : amount) !== "";
}

/** Parses for a preview, which needs no name, amount or pay date yet. Returns null for invalid values. */
export function parseIncomeDraft(values: IncomeFormValues): IncomeFormFields | null {
  const { roster } = values;
  const firstBlock = { ...roster.firstBlock, ratePerShift: roster.firstBlock.ratePerShift || "1" };
  const result = incomeFormSchema.safeParse({
    ...values,
    name: "Draft",
    amount: values.amount || "1",
    nextDate: values.nextDate ?? LIMITS.maxDate,
    roster: { ...roster, firstBlock, payLagDays: roster.payLagDays || "0" },
  });
  return result.data ?? null;
}

function buildIncomeTerms(values: ParsedIncome): IncomeTerms {
  const { name } = values;
  if (values.incomeType === "roster") {
    const schedule = buildScheduleFields(values, values.roster.payFrequency);
    return applyRoster(
      incomeSourceSchema.parse({ name, frequency: "roster", ...schedule }),
      values.roster,
    );
  }
  const frequency = values.incomeType === "once" ? "once" : values.frequency;
  const schedule = buildScheduleFields(values, frequency);
  const terms = incomeSourceSchema.parse({ name, amount: values.amount, frequency, ...schedule });
  return values.incomeType === "regular" && frequency === "twiceMonthly"
    ? { ...terms, dayOfMonth: values.firstPayDay, secondDayOfMonth: values.secondPayDay }
    : terms;
}
