import type { Occurrence } from "@paytide/shared";
import { useState, type ReactElement } from "react";

import { RowGroup, Section } from "@/components/ui";

import { OccurrenceRow } from "./OccurrenceRow";

const COLLAPSED_ROW_COUNT = 4;
const EXPANDED_ROW_COUNT = 24;

interface OccurrenceSectionProps {
  title: string;
  occurrences: readonly Occurrence[];
  onSelect: (occurrenceId: string) => void;
}

export function OccurrenceSection({
  title,
  occurrences,
  onSelect,
}: OccurrenceSectionProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (occurrences.length === 0) {
    return null;
  }
  const toggleAction = {
    label: isExpanded ? "Show fewer" : "Show more",
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={title}
      action={occurrences.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    >
      <RowGroup>
        {occurrences
          .slice(0, isExpanded ? EXPANDED_ROW_COUNT : COLLAPSED_ROW_COUNT)
          .map((occurrence) => (
            <OccurrenceRow
              key={occurrence.id}
              occurrence={occurrence}
              onPress={() => onSelect(occurrence.id)}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
