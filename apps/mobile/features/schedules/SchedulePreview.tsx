import type { Occurrence } from "@paytide/shared";
import type { ReactElement } from "react";

import { FieldFrame } from "@/components/forms";
import { Notice, RowGroup } from "@/components/ui";

import { OccurrenceRow } from "./OccurrenceRow";

interface SchedulePreviewProps {
  hint?: string;
  occurrences: readonly Occurrence[];
  /** False until the form has an amount. */
  showAmounts: boolean;
}

export function SchedulePreview({
  hint,
  occurrences,
  showAmounts,
}: SchedulePreviewProps): ReactElement {
  if (occurrences.length === 0) {
    return <Notice icon="calendar-o" message="Nothing is coming up on this schedule." />;
  }
  return (
    <FieldFrame label="Coming up" hint={hint}>
      <RowGroup>
        {occurrences.map((occurrence) => (
          <OccurrenceRow key={occurrence.id} occurrence={occurrence} showAmount={showAmounts} />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
