import type { DateRange, ReportOptions, ReportSection } from "@paytide/shared";
import { use } from "react";

import { CurrencySymbolContext } from "@/components/ui";
import { useCurrentUser, useToday } from "@/store";

export function useReportOptions(range: DateRange, sections: ReportSection[]): ReportOptions {
  return {
    ...range,
    sections,
    today: useToday(),
    currencySymbol: use(CurrencySymbolContext),
    authorEmail: useCurrentUser()?.email,
  };
}
