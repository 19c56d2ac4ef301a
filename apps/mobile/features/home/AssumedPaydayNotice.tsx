import { formatDate, type IsoDate } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { Notice } from "@/components/ui";
import { useBudgetData } from "@/store";

import { preventDateWrap } from "./meterDisplay";

/** Says how long the amount has to last when no recurring pay is scheduled. */
export function AssumedPaydayNotice({ date }: { date: IsoDate }): ReactElement {
  const hasOneOffIncome = useBudgetData().incomeSources.some(
    ({ frequency }) => frequency === "once",
  );
  const dateText = preventDateWrap(formatDate(date));
  return hasOneOffIncome ? (
    <Notice
      message={`With no regular pay, this has to last until ${dateText}. One-off income adds to it once received.`}
    />
  ) : (
    <Notice
      message={`No pay is scheduled, so this assumes a payday on ${dateText}.`}
      action={{ label: "Add pay", onPress: () => router.navigate("/income/new") }}
    />
  );
}
