import { formatDateFromToday, type Occurrence } from "@paytide/shared";
import type { ReactElement, ReactNode } from "react";

import { AppText, Badge, Card, Column, SpacedRow } from "@/components/ui";
import { useToday } from "@/store";

import { describeOccurrence, getDisplayDate, getOccurrenceBadge } from "./occurrenceDisplay";
import { OccurrenceAmount } from "./OccurrenceRow";

interface NextOccurrenceCardProps {
  /** Precedes the date: "Due". */
  label: string;
  occurrence: Occurrence;
  /** The card's buttons. */
  children: ReactNode;
}

export function NextOccurrenceCard({
  label,
  occurrence,
  children,
}: NextOccurrenceCardProps): ReactElement {
  const today = useToday();
  const badge = getOccurrenceBadge(occurrence);
  return (
    <Card>
      <Column gap="xs">
        <SpacedRow>
          <AppText variant="label" color="secondary">
            {label} {formatDateFromToday(getDisplayDate(occurrence), today)}
          </AppText>
          {badge && <Badge {...badge} />}
        </SpacedRow>
        <OccurrenceAmount occurrence={occurrence} variant="figure" />
        <AppText variant="caption" color="muted">
          {describeOccurrence(occurrence, today)}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
