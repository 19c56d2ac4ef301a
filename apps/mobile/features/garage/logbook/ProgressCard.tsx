import {
  formatDateRange,
  formatInteger,
  type Logbook,
  type LogbookSummary,
  type LogbookWeek,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Card, Column, Divider, Icon, Row, SpacedRow } from "@/components/ui";

import { BusinessUseHeadline } from "./BusinessUseHeadline";
import { openLogbookSummary } from "./openLogbookSummary";
import { WeekBars } from "./WeekBars";

const LEGEND = [
  { label: "Business", field: "businessKm", icon: "circle", color: "accent" },
  { label: "Private", field: "privateKm", icon: "circle", color: "bills" },
  { label: "Unlogged", field: "unloggedKm", icon: "circle-o", color: "muted" },
] as const;

interface ProgressCardProps {
  logbook: Logbook;
  summary: LogbookSummary;
  weeks: readonly LogbookWeek[];
}

export function ProgressCard({ logbook, summary, weeks }: ProgressCardProps): ReactElement {
  return (
    <Card onPress={() => openLogbookSummary(logbook)}>
      <BusinessUseHeadline logbook={logbook} summary={summary} />
      <WeekBars weeks={weeks} />
      <SpacedRow>
        {LEGEND.map(({ label, field, icon, color }) => (
          <Row key={field} gap="xs">
            <Icon name={icon} size={9} color={color} />
            <AppText variant="caption" color="secondary">
              {label} {formatInteger(summary[field])}
            </AppText>
          </Row>
        ))}
      </SpacedRow>
      <Divider />
      <Row>
        <Column fill>
          <AppText variant="label" color="accent">
            Summary and export
          </AppText>
          <AppText variant="caption" color="muted">
            {formatDateRange(logbook)}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={12} color="muted" />
      </Row>
    </Card>
  );
}
