import {
  formatBusinessPercent,
  formatInteger,
  formatKm,
  type Logbook,
  type LogbookSummary,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Badge, Column, SpacedRow } from "@/components/ui";
import { useToday } from "@/store";

import { getLogbookBadge } from "./logbookDisplay";

interface BusinessUseHeadlineProps {
  logbook: Logbook;
  summary: LogbookSummary;
}

export function BusinessUseHeadline({ logbook, summary }: BusinessUseHeadlineProps): ReactElement {
  const today = useToday();
  return (
    <Column>
      <SpacedRow>
        <AppText variant="captionStrong" color="secondary">
          {logbook.status === "active" ? "Business use so far" : "Business use"}
        </AppText>
        <Badge {...getLogbookBadge(logbook, today)} />
      </SpacedRow>
      <SpacedRow align="baseline">
        <AppText variant="hero" color="accent">
          {formatBusinessPercent(summary.businessPercent)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatInteger(summary.businessKm)} of {formatKm(summary.totalKm)}
        </AppText>
      </SpacedRow>
    </Column>
  );
}
