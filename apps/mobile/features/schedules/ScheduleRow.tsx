import type { SourceTerms } from "@paytide/shared";
import type { ReactElement } from "react";

import { ItemRow } from "@/components/ui";

import { describePaymentDays, describeScheduleOptions } from "./scheduleText";

export function ScheduleRow({ terms }: { terms: SourceTerms }): ReactElement {
  return (
    <ItemRow
      icon="calendar"
      title={describePaymentDays(terms)}
      caption={describeScheduleOptions(terms)}
    />
  );
}
