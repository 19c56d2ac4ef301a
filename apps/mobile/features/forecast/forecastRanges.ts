import { addDays, addMonths, getHorizonDate, type IsoDate } from "@paytide/shared";

export const RANGE_CHOICES = [
  { value: "fourWeeks", label: "4 weeks" },
  { value: "threeMonths", label: "3 months" },
  { value: "twelveMonths", label: "12 months" },
  { value: "fiveYears", label: "5 years" },
] as const;

export type RangeChoice = (typeof RANGE_CHOICES)[number]["value"];

export function getRangeEndDate(range: RangeChoice, today: IsoDate): IsoDate {
  switch (range) {
    case "fourWeeks":
      return addDays(today, 28);
    case "threeMonths":
      return addMonths(today, 3);
    case "twelveMonths":
      return addMonths(today, 12);
    case "fiveYears":
      return getHorizonDate(today);
  }
}
