import type { Occurrence } from "@paytide/shared";
import type { ReactElement } from "react";

import { FieldFrame } from "@/components/forms";
import { Notice, RowGroup } from "@/components/ui";

import { OccurrenceRow } from "./OccurrenceRow";

interface SchedulePreviewProps {
  label: string;
  hint?: string;
  occurrences: readonly Occurrence[];
}

export function SchedulePreview({ occurrences, ...labels }: SchedulePreviewProps): ReactElement {
  if (occurrences.length === 0) {
    return <Notice icon="calendar-o" message="Nothing is coming up on this schedule." />;
  }
  return (
    <FieldFrame {...labels}>
      <RowGroup>
        {occurrences.map((occurrence) => (
          <OccurrenceRow key={occurrence.id} occurrence={occurrence} />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
